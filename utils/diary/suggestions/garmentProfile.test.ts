import type { ItemColorName } from '../../../common/itemColors';
import type { Silhouette } from '../../../common/sprite/schemas';
import { buildItem } from '../../../tests/support/app/builders';
import { createGarmentProfile } from './garmentProfile';

function isColorful(colour: ItemColorName, silhouette: Silhouette, baseColor: string) {
  const appearance = { silhouette, baseColor };
  const item = buildItem({ name: 'Garment', category: 'bottom', colour, appearance });
  return createGarmentProfile(item).isColorful;
}

it.each([
  ['a teal skirt', 'Blue', 'skirt', '#6091a3'],
  ['turquoise jeans', 'Blue', 'jeans', '#1aa3cc'],
  ['petrol shorts', 'Navy', 'shorts', '#06374f'],
  ['a periwinkle skirt', 'Blue', 'skirt', '#9090be'],
  ['a royal blue skirt', 'Blue', 'skirt', '#2a5fd0'],
] as const)('counts %s as colorful', (_description, colour, silhouette, baseColor) => {
  expect(isColorful(colour, silhouette, baseColor)).toBe(true);
});

it.each([
  ['vivid blue jeans', 'Blue', 'jeans', '#4a7dc4'],
  ['faded jeans', 'Blue', 'jeans', '#9db3bf'],
  ['denim shorts', 'Blue', 'shorts', '#6386b2'],
  ['navy trousers', 'Navy', 'slimTrousers', '#26325c'],
] as const)('counts %s as neutral', (_description, colour, silhouette, baseColor) => {
  expect(isColorful(colour, silhouette, baseColor)).toBe(false);
});

it.each([
  ['Denim jacket', 'Blue', false],
  ['Rain jacket', 'Blue', true],
  ['Denim jacket', 'Pink', true],
] as const)('reads "%s" in %s, added without AI', (name, colour, expectedIsColorful) => {
  const item = buildItem({ name, category: 'outer', colour, appearance: null });

  expect(createGarmentProfile(item).isColorful).toBe(expectedIsColorful);
});
