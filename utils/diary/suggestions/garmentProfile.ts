import type { ItemColorName } from '../../../common/itemColors';
import { parseOklch, type Oklch } from '../../../common/scenes/oklch';
import { getDefaultLengths, supportsPattern } from '../../../common/sprite/appearanceOptions';
import type { Pattern, Silhouette, SleeveLength } from '../../../common/sprite/schemas';
import type { Item } from '../../../types/records';
import { getPixelLook } from '../../dressUp/pixelLook';
import { identifyType } from '../../identifyType';

/** The traits of an item that decide what it goes with. */
export interface GarmentProfile {
  item: Item;
  silhouette: Silhouette;
  lightness: number;
  /** False when the main color is a neutral. */
  isColorful: boolean;
  /** The main color and those of any pattern except a graphic, without the neutrals. */
  accentColors: Oklch[];
  pattern: 'none' | 'subtle' | 'bold';
  /** Null for a category without sleeves. */
  sleeveLength: SleeveLength | null;
  style: 'sporty' | 'casual' | 'smart';
  warmth: 'light' | 'medium' | 'warm';
}

const NEUTRAL_COLOR_NAMES: (string | null)[] = [
  'Black',
  'Grey',
  'White',
  'Cream',
  'Beige',
  'Tan',
  'Brown',
  'Navy',
  'Olive',
] satisfies ItemColorName[];
const BLUE_COLOR_NAMES: (string | null)[] = ['Blue', 'Navy'] satisfies ItemColorName[];
/** The Oklch hues of denim. A blue below them leans to teal, and one above them to violet. */
const INDIGO_HUE_RANGE = { min: 240, max: 278 };
/** Below this Oklch chroma, a blue is so grey that its hue does not show. */
const MIN_VISIBLE_HUE_CHROMA = 0.045;
/** Plain indigo below this Oklch chroma looks like denim or chambray, which go with anything. */
const MAX_DENIM_CHROMA = 0.085;
const DENIM_NAME_PATTERN = /\b(denim|chambray)\b/i;
/** From this Oklch chroma, a color that is named like a neutral is vivid, as royal blue is. */
const MIN_VIVID_CHROMA = 0.115;
/** A color of a pattern below this Oklch chroma is a neutral. */
const MIN_ACCENT_CHROMA = 0.07;

const BOLD_PATTERN_KINDS: Pattern['kind'][] = ['stripes', 'checks', 'print'];
const SPORTY_SILHOUETTES: Silhouette[] = [
  'hoodie',
  'leggings',
  'cap',
  'shorts',
  'bucketHat',
  'backpack',
];
const SMART_SILHOUETTES: Silhouette[] = [
  'blazer',
  'heel',
  'loafer',
  'maryJane',
  'handbag',
  'tie',
  'bowTie',
];
const LIGHT_SILHOUETTES: Silhouette[] = ['shorts', 'sandal', 'cropTop', 'sleevelessTop'];
const WARM_SILHOUETTES: Silhouette[] = [
  'knit',
  'turtleneck',
  'coat',
  'puffer',
  'boot',
  'kneeBoot',
  'beanie',
  'scarf',
];

function getPatternStrength(pattern: Pattern | undefined): GarmentProfile['pattern'] {
  if (!pattern) return 'none';
  return BOLD_PATTERN_KINDS.includes(pattern.kind) ? 'bold' : 'subtle';
}

function getStyle(silhouette: Silhouette): GarmentProfile['style'] {
  if (SPORTY_SILHOUETTES.includes(silhouette)) return 'sporty';
  return SMART_SILHOUETTES.includes(silhouette) ? 'smart' : 'casual';
}

function getWarmth(silhouette: Silhouette): GarmentProfile['warmth'] {
  if (LIGHT_SILHOUETTES.includes(silhouette)) return 'light';
  return WARM_SILHOUETTES.includes(silhouette) ? 'warm' : 'medium';
}

function isTealTinted({ c, h }: Oklch): boolean {
  return c >= MIN_VISIBLE_HUE_CHROMA && h < INDIGO_HUE_RANGE.min;
}

function isDenimBlue(item: Item, silhouette: Silhouette, color: Oklch, isPlain: boolean): boolean {
  if (!BLUE_COLOR_NAMES.includes(item.colour)) return false;
  if (DENIM_NAME_PATTERN.test(item.name)) return true;
  const isVioletTinted = color.c >= MIN_VISIBLE_HUE_CHROMA && color.h > INDIGO_HUE_RANGE.max;
  if (isTealTinted(color) || isVioletTinted) return false;
  return silhouette === 'jeans' || (isPlain && color.c < MAX_DENIM_CHROMA);
}

/** The name decides, except that "Navy" also covers petrol, which is no neutral. */
function isNeutral({ colour }: Item, color: Oklch): boolean {
  if (colour === null) return color.c < MIN_ACCENT_CHROMA;
  return NEUTRAL_COLOR_NAMES.includes(colour) && !(colour === 'Navy' && isTealTinted(color));
}

export function createGarmentProfile(item: Item): GarmentProfile {
  const { appearance, hiddenPattern } = getPixelLook(item);
  const silhouette = identifyType(item) ?? appearance.silhouette;
  // A pattern that is hidden on the avatar is still on the real garment.
  const pattern = supportsPattern(item.category)
    ? (appearance.pattern ?? hiddenPattern)
    : undefined;
  const mainColor = parseOklch(appearance.baseColor);
  const isDenim = isDenimBlue(item, silhouette, mainColor, !pattern);
  const isColorful = !isDenim && !isNeutral(item, mainColor);
  const patternColors = pattern && pattern.kind !== 'graphic' ? pattern.colors.map(parseOklch) : [];

  return {
    item,
    silhouette,
    lightness: mainColor.l,
    isColorful,
    accentColors: [
      ...(isColorful || (!isDenim && mainColor.c >= MIN_VIVID_CHROMA) ? [mainColor] : []),
      ...patternColors.filter(({ c }) => c >= MIN_ACCENT_CHROMA),
    ],
    pattern: getPatternStrength(pattern),
    sleeveLength: appearance.sleeveLength ?? getDefaultLengths(silhouette).sleeveLength ?? null,
    style: getStyle(silhouette),
    warmth: getWarmth(silhouette),
  };
}
