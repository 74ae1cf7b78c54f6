import type { ItemColorName } from '../../../common/itemColors';
import { parseOklch, type Oklch } from '../../../common/scenes/oklch';
import { supportsPattern } from '../../../common/sprite/appearanceOptions';
import type { Pattern, Silhouette } from '../../../common/sprite/schemas';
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
/** Blue below this Oklch chroma is denim or chambray, which goes with anything. */
const MAX_DENIM_CHROMA = 0.075;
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

export function createGarmentProfile(item: Item): GarmentProfile {
  const { appearance, hiddenPattern } = getPixelLook(item);
  const silhouette = identifyType(item) ?? appearance.silhouette;
  // A pattern that is hidden on the avatar is still on the real garment.
  const pattern = supportsPattern(item.category)
    ? (appearance.pattern ?? hiddenPattern)
    : undefined;
  const mainColor = parseOklch(appearance.baseColor);
  const isDenim =
    item.colour === 'Blue' &&
    (silhouette === 'jeans' || (!pattern && mainColor.c < MAX_DENIM_CHROMA));
  const isColorful =
    item.colour === null
      ? mainColor.c >= MIN_ACCENT_CHROMA
      : !isDenim && !NEUTRAL_COLOR_NAMES.includes(item.colour);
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
    style: getStyle(silhouette),
    warmth: getWarmth(silhouette),
  };
}
