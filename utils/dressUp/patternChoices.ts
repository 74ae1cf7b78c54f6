import { convertToOklch } from '../../common/garments/convertToOklch';
import {
  getSecondColor,
  hasLayout,
  recolorPattern,
  TRIM_LAYOUT,
  type PatternLayout,
} from '../../common/garments/garmentColors';
import { ITEM_COLORS } from '../../common/itemColors';
import type { Pattern } from '../../common/sprite/schemas';
import type { PixelLook } from './pixelLook';

const LAYOUTS = {
  trim: TRIM_LAYOUT,
  stripes: { kind: 'stripes', texture: 'stripes' },
  wideStripes: { kind: 'stripes', texture: 'wideStripes' },
  pinstripes: { kind: 'stripes', rows: ['001'] },
  gingham: { kind: 'checks', texture: 'gingham' },
  plaid: { kind: 'checks', texture: 'plaid' },
  dots: { kind: 'print', texture: 'dots' },
  floral: { kind: 'print', texture: 'floral' },
} satisfies Record<string, PatternLayout>;

type LayoutName = keyof typeof LAYOUTS;
const LAYOUT_NAMES = Object.keys(LAYOUTS) as LayoutName[];

/** `original` is the pattern that was read from the photo. */
export type PatternChoice = 'plain' | 'original' | LayoutName;

export const PATTERN_LABELS: Record<PatternChoice, string> = {
  plain: 'Plain',
  original: 'From photo',
  trim: 'Trim',
  stripes: 'Stripes',
  wideStripes: 'Wide stripes',
  pinstripes: 'Pinstripes',
  gingham: 'Gingham',
  plaid: 'Plaid',
  dots: 'Dots',
  floral: 'Floral',
};

const MAX_DARK_LIGHTNESS = 0.68;

export function getPatternChoice({ appearance: { pattern } }: PixelLook): PatternChoice {
  if (!pattern) return 'plain';
  return LAYOUT_NAMES.find((name) => hasLayout(pattern, LAYOUTS[name])) ?? 'original';
}

function findOriginalPattern(look: PixelLook): Pattern | undefined {
  return getPatternChoice(look) === 'original' ? look.appearance.pattern : look.hiddenPattern;
}

export function listPatternChoices(look: PixelLook): PatternChoice[] {
  return findOriginalPattern(look)
    ? ['original', 'plain', ...LAYOUT_NAMES]
    : ['plain', ...LAYOUT_NAMES];
}

/** A new pattern keeps the second colour. The photo's pattern waits in `hiddenPattern`. */
export function choosePattern(look: PixelLook, choice: PatternChoice): PixelLook {
  const { appearance } = look;
  const hiddenPattern = findOriginalPattern(look);
  if (choice === 'original') {
    return { appearance: { ...appearance, pattern: hiddenPattern }, hiddenPattern: undefined };
  }
  if (choice === 'plain') {
    return { appearance: { ...appearance, pattern: undefined }, hiddenPattern };
  }
  const { baseColor } = appearance;
  const isDark = convertToOklch(baseColor).lightness < MAX_DARK_LIGHTNESS;
  const color =
    getSecondColor({ category: 'top', appearance }) ??
    (isDark ? ITEM_COLORS.White : ITEM_COLORS.Navy);
  // A flower's centre is the pattern's second colour.
  const colors = choice === 'floral' ? [color, ITEM_COLORS.Yellow] : [];
  const pattern = recolorPattern({ ...LAYOUTS[choice], colors }, baseColor, color);
  return { appearance: { ...appearance, pattern }, hiddenPattern };
}
