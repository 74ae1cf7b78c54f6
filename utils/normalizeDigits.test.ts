import { parsePrice } from './closet/prices';
import { HEIGHT, WEIGHT } from './dressUp/measurements';
import { normalizeDigits } from './normalizeDigits';

it.each([
  ['۱۷۰', '170'],
  ['٥٨٫٥', '58.5'],
  ['١٬٢٥٠', '1250'],
  ['१९०', '190'],
  ['๕๙', '59'],
  ['１７０ cm', '170 cm'],
])('rewrites %s as %s', (text, expectedText) => {
  expect(normalizeDigits(text)).toBe(expectedText);
});

it('lets a height be typed in Persian digits', () => {
  expect(HEIGHT.parseText('۱۷۰', 'metric')).toBe(170);
});

it('lets a weight be typed in Arabic digits', () => {
  expect(WEIGHT.parseText('٥٨٫٥', 'metric')).toBe(58.5);
});

it('lets a price be typed in Arabic digits', () => {
  expect(parsePrice('١٬٢٥٠٫٥')).toEqual({ price: 1250.5 });
});
