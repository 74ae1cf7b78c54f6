import { nameGarment } from '../../common/garments/nameGarment';
import { getLayer } from '../../common/sprite/layers';
import type { HemLength, Silhouette, SleeveLength, WornGarment } from '../../common/sprite/schemas';

export const SILHOUETTE_LABELS: Record<Silhouette, string> = {
  tee: 'Tee',
  looseTee: 'Loose tee',
  cropTop: 'Crop top',
  sleevelessTop: 'Vest',
  shirt: 'Shirt',
  sweater: 'Sweater',
  knit: 'Knit',
  hoodie: 'Hoodie',
  slimTrousers: 'Slim',
  jeans: 'Jeans',
  wideTrousers: 'Wide leg',
  leggings: 'Leggings',
  shorts: 'Shorts',
  skirt: 'Skirt',
  straightSkirt: 'Pencil skirt',
  jacket: 'Jacket',
  bomber: 'Bomber',
  zipJacket: 'Zip-up',
  cardigan: 'Cardigan',
  blazer: 'Blazer',
  puffer: 'Puffer',
  coat: 'Coat',
  dress: 'Flared',
  straightDress: 'Straight',
  sneaker: 'Trainers',
  boot: 'Boots',
  loafer: 'Loafers',
  maryJane: 'Mary Janes',
  sandal: 'Sandals',
  heel: 'Heels',
  handbag: 'Handbag',
  tote: 'Tote',
  crossbody: 'Crossbody',
  cap: 'Cap',
  beret: 'Beret',
  beanie: 'Beanie',
  scarf: 'Scarf',
  roundGlasses: 'Glasses',
  sunglasses: 'Sunglasses',
  vNeckTee: 'V-neck tee',
  vNeckSweater: 'V-neck jumper',
  turtleneck: 'Turtleneck',
  polo: 'Polo shirt',
  dungarees: 'Dungarees',
  gilet: 'Gilet',
  jumpsuit: 'Jumpsuit',
  kneeBoot: 'Knee boots',
  backpack: 'Backpack',
  brimmedHat: 'Brimmed hat',
  bucketHat: 'Bucket hat',
  belt: 'Belt',
  necklace: 'Necklace',
  beadNecklace: 'Beads',
  tie: 'Tie',
  bowTie: 'Bow tie',
};

export const SLEEVE_LENGTH_LABELS: Record<SleeveLength, string> = {
  none: 'None',
  short: 'Short',
  elbow: 'Elbow',
  long: 'Long',
};

export const HEM_LENGTH_LABELS: Record<HemLength, string> = {
  crop: 'Cropped',
  waist: 'Waist',
  hip: 'Hip',
  thigh: 'Thigh',
  mini: 'Mini',
  knee: 'Knee',
  midi: 'Midi',
  ankle: 'Ankle',
};

/** Returns a name such as "Navy striped tee". */
export function describeGarment(garment: WornGarment): string {
  const { name, colour } = nameGarment(garment.category, garment.appearance);
  return getLayer(garment) === 'tights' ? `${colour} tights` : name;
}
