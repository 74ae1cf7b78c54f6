import { expect, it } from 'vitest';
import { convertToOklab, parseRgb } from './colorRamps';
import {
  ACCESSORY_COLORS,
  EYE_COLORS,
  HAIR_COLORS,
  LIPSTICK_COLORS,
  SKIN_COLORS,
} from './palettes';

it('orders skin colours from lightest to darkest', () => {
  const lightnesses = SKIN_COLORS.map(({ color }) => convertToOklab(parseRgb(color)).l);
  expect(lightnesses).toEqual([...lightnesses].sort((first, second) => second - first));
});

it.each(
  Object.entries({ SKIN_COLORS, HAIR_COLORS, EYE_COLORS, ACCESSORY_COLORS, LIPSTICK_COLORS }),
)('repeats no name or colour in %s', (_, palette) => {
  const values = palette.flatMap(({ name, color }) => [name, color]);
  expect(new Set(values).size).toBe(values.length);
});
