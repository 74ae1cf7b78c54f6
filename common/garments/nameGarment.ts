import type { Category } from '../category';
import type { ItemColorName } from '../itemColors';
import { adaptAppearance } from '../sprite/appearanceOptions';
import type { GarmentAppearance, HemLength, Pattern, Silhouette } from '../sprite/schemas';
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
export function nameMainColor({ baseColor, pattern }: GarmentAppearance): ItemColorName {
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

/** Suggests the name of an item of `colour`, such as "Navy striped tee". */
export function suggestItemName(
  category: Category,
  appearance: GarmentAppearance,
  colour: string | null,
): string {
  const words = [colour, namePattern(appearance), nameCut(adaptAppearance(appearance, category))];
  const name = words.filter(Boolean).join(' ');
  return name[0].toUpperCase() + name.slice(1);
}

/** Suggests an item's name and colour. */
export function nameGarment(category: Category, appearance: GarmentAppearance): GarmentName {
  const colour = nameMainColor(appearance);
  return { name: suggestItemName(category, appearance, colour), colour };
}
