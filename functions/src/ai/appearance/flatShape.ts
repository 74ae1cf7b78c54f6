import type { HemLength, Silhouette } from '../../../../common/sprite/schemas';
import { classifyValue } from '../image/statistics';
import type { GarmentTraits, GarmentType } from '../models/garmentClasses';
import type { GarmentSample } from './garmentSample';
import type { GarmentShape } from './garmentShape';
import { createWidthProfile, type WidthProfile } from './widthProfile';

/** A type's usual silhouette, and those that other traits select instead: the first that matches. */
type SilhouetteOptions = { usual: Silhouette } & Partial<
  Record<GarmentTraits['neckline' | 'cut' | 'fit' | 'knit'], Silhouette>
>;

export const SILHOUETTES_BY_TYPE: Record<GarmentType, SilhouetteOptions> = {
  tee: { usual: 'tee', cropped: 'cropTop', v: 'vNeckTee', loose: 'looseTee' },
  polo: { usual: 'polo' },
  sleevelessTop: { usual: 'sleevelessTop', cropped: 'cropTop' },
  shirt: { usual: 'shirt' },
  sweater: { usual: 'sweater', v: 'vNeckSweater', textured: 'knit', roll: 'turtleneck' },
  hoodie: { usual: 'hoodie' },
  jeans: { usual: 'jeans', flared: 'wideTrousers' },
  trousers: { usual: 'slimTrousers', flared: 'wideTrousers' },
  leggings: { usual: 'leggings' },
  shorts: { usual: 'shorts' },
  skirt: { usual: 'skirt', straight: 'straightSkirt' },
  dungarees: { usual: 'dungarees' },
  cardigan: { usual: 'cardigan' },
  zipTop: { usual: 'zipJacket' },
  jacket: { usual: 'jacket' },
  bomber: { usual: 'bomber' },
  puffer: { usual: 'puffer' },
  coat: { usual: 'coat' },
  vest: { usual: 'gilet' },
  blazer: { usual: 'blazer' },
  dress: { usual: 'dress', straight: 'straightDress' },
  jumpsuit: { usual: 'jumpsuit' },
  sneaker: { usual: 'sneaker' },
  boot: { usual: 'boot' },
  kneeBoot: { usual: 'kneeBoot' },
  loafer: { usual: 'loafer' },
  flat: { usual: 'maryJane' },
  sandal: { usual: 'sandal' },
  heel: { usual: 'heel' },
  backpack: { usual: 'backpack' },
  tote: { usual: 'tote' },
  handbag: { usual: 'handbag' },
  crossbody: { usual: 'crossbody' },
  cap: { usual: 'cap' },
  beanie: { usual: 'beanie' },
  brimmedHat: { usual: 'brimmedHat' },
  bucketHat: { usual: 'bucketHat' },
  beret: { usual: 'beret' },
  scarf: { usual: 'scarf' },
  belt: { usual: 'belt' },
  glasses: { usual: 'roundGlasses' },
  sunglasses: { usual: 'sunglasses' },
  tie: { usual: 'tie' },
  bowTie: { usual: 'bowTie' },
  necklace: { usual: 'necklace' },
  beads: { usual: 'beadNecklace' },
  // The avatar cannot wear these two, so they take the nearest silhouette.
  gloves: { usual: 'scarf' },
  jewellery: { usual: 'necklace' },
};

const SILHOUETTES_WITH_ANY_SLEEVES: Silhouette[] = [
  'cropTop',
  'polo',
  'shirt',
  'dress',
  'straightDress',
  'jumpsuit',
];
/** These are drawn tucked in unless a hem is given. */
const TUCKED_SILHOUETTES: Silhouette[] = ['tee', 'vNeckTee', 'sleevelessTop', 'shirt'];

/** A photo has no scale, so a hem follows from a garment's height over the width of its waist. */
interface HemScale {
  /** The rows of the waist, as fractions of the height, and the quantile of their widths. */
  waist: [start: number, end: number, quantile: number];
  upperLimits: [HemLength, number][];
  longest: HemLength;
}

const HEM_SCALES: Partial<Record<GarmentType, HemScale>> = {
  shorts: { waist: [0.15, 0.3, 0.5], upperLimits: [['mini', 1.1]], longest: 'knee' },
  skirt: {
    waist: [0.06, 0.16, 0.5],
    upperLimits: [
      ['mini', 1.45],
      ['knee', 1.9],
      ['midi', 2.5],
    ],
    longest: 'ankle',
  },
  dress: {
    waist: [0.15, 0.55, 0.1],
    upperLimits: [
      ['mini', 1.9],
      ['knee', 3.1],
      ['midi', 4.2],
    ],
    longest: 'ankle',
  },
};

function measureHem({ height, getWidth }: WidthProfile, scale: HemScale): HemLength {
  return classifyValue(height / getWidth(...scale.waist), scale.upperLimits, scale.longest);
}

function selectSilhouette({ type, neckline, cut, fit, knit }: GarmentTraits): Silhouette {
  const options = SILHOUETTES_BY_TYPE[type];
  const labels: string[] = [neckline, cut, fit, knit];
  return Object.entries(options).find(([label]) => labels.includes(label))?.[1] ?? options.usual;
}

/** Returns the cut of an upright garment that lies flat or hangs. */
export function selectFlatShape(sample: GarmentSample, traits: GarmentTraits): GarmentShape {
  const silhouette = selectSilhouette(traits);
  const hemScale = HEM_SCALES[traits.type];
  return {
    silhouette,
    ...(SILHOUETTES_WITH_ANY_SLEEVES.includes(silhouette) && { sleeveLength: traits.sleeves }),
    ...(TUCKED_SILHOUETTES.includes(silhouette) && { hemLength: 'hip' }),
    ...(hemScale && { hemLength: measureHem(createWidthProfile(sample.pixels), hemScale) }),
  };
}
