import type { Category } from '../../../../common/category';
import type { ItemColorName } from '../../../../common/itemColors';
import { adaptAppearance } from '../../../../common/sprite/appearanceOptions';
import type {
  GarmentAppearance,
  HemLength,
  Pattern,
  Silhouette,
} from '../../../../common/sprite/schemas';
import { isDenimColor } from './denim';
import { nameColor } from './nameColor';

export interface GarmentName {
  name: string;
  colour: ItemColorName;
}

const NOUNS: Record<Silhouette, string> = {
  tee: 'tee',
  looseTee: 'loose tee',
  cropTop: 'crop top',
  sleevelessTop: 'sleeveless top',
  shirt: 'shirt',
  sweater: 'long-sleeve top',
  knit: 'jumper',
  hoodie: 'hoodie',
  slimTrousers: 'trousers',
  jeans: 'jeans',
  wideTrousers: 'wide-leg trousers',
  leggings: 'leggings',
  shorts: 'shorts',
  skirt: 'skirt',
  straightSkirt: 'skirt',
  jacket: 'jacket',
  bomber: 'bomber jacket',
  zipJacket: 'jacket',
  cardigan: 'cardigan',
  // Any hip-length jacket on a person is drawn as a blazer.
  blazer: 'jacket',
  puffer: 'puffer jacket',
  coat: 'coat',
  dress: 'dress',
  straightDress: 'dress',
  sneaker: 'trainers',
  boot: 'boots',
  loafer: 'shoes',
  maryJane: 'Mary Janes',
  sandal: 'sandals',
  heel: 'heels',
  handbag: 'handbag',
  tote: 'tote bag',
  crossbody: 'crossbody bag',
  cap: 'cap',
  beret: 'beret',
  beanie: 'hat',
  scarf: 'scarf',
  roundGlasses: 'glasses',
  sunglasses: 'sunglasses',
  vNeckTee: 'V-neck tee',
  vNeckSweater: 'V-neck jumper',
  turtleneck: 'turtleneck',
  polo: 'polo shirt',
  dungarees: 'dungarees',
  gilet: 'gilet',
  jumpsuit: 'jumpsuit',
  kneeBoot: 'knee boots',
  backpack: 'backpack',
  brimmedHat: 'brimmed hat',
  bucketHat: 'bucket hat',
  belt: 'belt',
  necklace: 'necklace',
  beadNecklace: 'beads',
  tie: 'tie',
  bowTie: 'bow tie',
};

const PATTERN_ADJECTIVES: Record<Pattern['kind'], string | undefined> = {
  stripes: 'striped',
  checks: 'checked',
  print: 'printed',
  graphic: 'graphic',
  blocks: 'two-tone',
};

const HEM_ADJECTIVES: Partial<Record<HemLength, string>> = {
  mini: 'mini',
  midi: 'midi',
  ankle: 'maxi',
};

const NEUTRAL_COLORS: ItemColorName[] = ['Cream', 'White', 'Grey', 'Black'];

/** Ranks how much a colour stands out; every hue outranks the neutral colours. */
function getSalience(colour: ItemColorName): number {
  return NEUTRAL_COLORS.includes(colour) ? NEUTRAL_COLORS.indexOf(colour) : NEUTRAL_COLORS.length;
}

/** Stripes, checks and dense prints go by the stronger of their two main colours. */
function nameMainColor({ baseColor, pattern }: GarmentAppearance): ItemColorName {
  const baseName = nameColor(baseColor);
  const isEvenlyMixed =
    pattern?.kind === 'stripes' ||
    pattern?.kind === 'checks' ||
    pattern?.texture?.endsWith('Dense');
  if (!pattern || !isEvenlyMixed) return baseName;
  const patternName = nameColor(pattern.colors[0]);
  return getSalience(patternName) > getSalience(baseName) ? patternName : baseName;
}

function namePattern({ pattern }: GarmentAppearance): string | undefined {
  if (pattern?.texture === 'dots') return 'polka-dot';
  if (pattern?.texture === 'floral') return 'floral';
  return pattern && PATTERN_ADJECTIVES[pattern.kind];
}

function nameCut({ silhouette, sleeveLength, hemLength, baseColor }: GarmentAppearance): string {
  if (silhouette === 'wideTrousers' && isDenimColor(baseColor)) return 'wide-leg jeans';
  const noun = NOUNS[silhouette];
  if (noun === 'tee' && sleeveLength === 'long') return NOUNS.sweater;
  const hemAdjective = hemLength && HEM_ADJECTIVES[hemLength];
  return hemAdjective && (noun === 'skirt' || noun === 'dress') ? `${hemAdjective} ${noun}` : noun;
}

/** Suggests an item's name and colour, such as "Navy striped tee". */
export function nameGarment(category: Category, appearance: GarmentAppearance): GarmentName {
  const colour = nameMainColor(appearance);
  const words = [colour, namePattern(appearance), nameCut(adaptAppearance(appearance, category))];
  return { name: words.filter(Boolean).join(' '), colour };
}
