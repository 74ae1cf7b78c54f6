import { range } from 'd3-array';
import { expect, it } from 'vitest';
import type { Category } from '../../../../common/category';
import { assessDoubt } from './assessDoubt';

const SIZE = { width: 100, height: 100 };

function createGarment(category: Category, width: number, height: number) {
  const region = range(height).flatMap((y) => range(width).map((x) => y * SIZE.width + x));
  return { category, region };
}

it('doubts nothing about a whole garment', () => {
  const top = createGarment('top', 50, 60);

  expect(assessDoubt(SIZE, top, [top])).toBeUndefined();
});

it('reports a worn top that an outer garment mostly covers', () => {
  const top = { ...createGarment('top', 15, 40), worn: {} };

  expect(assessDoubt(SIZE, top, [createGarment('outer', 50, 60), top])).toBe('mostlyHidden');
});

it('accepts a small top that lies beside a coat', () => {
  const top = createGarment('top', 25, 30);

  expect(assessDoubt(SIZE, top, [createGarment('outer', 50, 60), top])).toBeUndefined();
});

it('reports a strip of a dress', () => {
  const dress = createGarment('dress', 8, 90);

  expect(assessDoubt(SIZE, dress, [dress])).toBe('sliver');
});

it('reports a small piece of a leg', () => {
  const leg = createGarment('bottom', 12, 20);

  expect(assessDoubt(SIZE, leg, [createGarment('dress', 50, 90), leg])).toBe('sliver');
});

it('reports the corner of a worn bag', () => {
  const bag = { ...createGarment('bag', 10, 15), worn: {} };

  expect(assessDoubt(SIZE, bag, [createGarment('dress', 50, 90), bag])).toBe('sliver');
});

it('reports a worn jacket that shows only its two sides', () => {
  const { region: side } = createGarment('outer', 8, 60);
  const region = side.concat(side.map((index) => index + 42));
  const jacket = { category: 'outer' as const, region, worn: {} };

  expect(assessDoubt(SIZE, jacket, [jacket])).toBe('sliver');
});

it('accepts a belt, which is thin by nature', () => {
  const belt = createGarment('accessory', 4, 90);

  expect(assessDoubt(SIZE, belt, [belt])).toBeUndefined();
});

it('reports an item whose category is unclear', () => {
  const bag = { ...createGarment('bag', 40, 40), confidence: 0.3 };

  expect(assessDoubt(SIZE, bag, [bag])).toBe('uncertain');
});

it('reports an item that may be no clothing', () => {
  const bag = { ...createGarment('bag', 40, 40), otherProbability: 0.35 };

  expect(assessDoubt(SIZE, bag, [bag])).toBe('uncertain');
});
