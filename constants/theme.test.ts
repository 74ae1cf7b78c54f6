import { wcagContrast } from 'culori';
import { DETECTION_BOX_COLORS, THEMES, TILE_COLORS, type ColorToken } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const NEUTRAL_BACKGROUNDS: ColorToken[] = ['background', 'surface', 'surfaceMuted'];
const TINTS: ColorToken[] = ['primaryTint', 'aiTint', 'successTint', 'warningTint', 'errorTint'];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorToken, readonly ColorToken[]][] = [
  ['text', [...NEUTRAL_BACKGROUNDS, ...TINTS]],
  ['textSecondary', [...NEUTRAL_BACKGROUNDS, ...TINTS, 'border']],
  ['primaryText', [...NEUTRAL_BACKGROUNDS, ...TINTS]],
  ['aiText', [...NEUTRAL_BACKGROUNDS, 'aiTint']],
  ['success', [...NEUTRAL_BACKGROUNDS, 'successTint']],
  ['warning', [...NEUTRAL_BACKGROUNDS, 'warningTint']],
  ['error', [...NEUTRAL_BACKGROUNDS, 'errorTint']],
  ['onFill', ['primary', 'ai', 'destructive']],
  ['onTile', TILE_COLORS],
];

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors }) => {
  it.each(BACKGROUNDS_BY_TEXT_COLOR)(
    'gives %s a contrast of 4.5 on its backgrounds',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => wcagContrast(colors[textColor], colors[background]) < MIN_TEXT_CONTRAST,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );
});

it.each(DETECTION_BOX_COLORS)('gives white text a contrast of 4.5 on detection box %s', (color) => {
  expect(wcagContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
