import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import type { Category } from '../../../../common/category';
import { nameGarment } from '../../../../common/garments/nameGarment';
import { createVisionModels } from '../models/visionModels';
import { describeGarment } from './describeGarment';

const models = createVisionModels({ modelsDirectory: 'functions/models' });

async function readGarmentName(fileName: string, category: Category) {
  const image = await readFile(`dev/demo/assets/garments/${fileName}.webp`);
  return nameGarment(category, await describeGarment(models, { category, image })).name;
}

it.each([
  ['striped-tee', 'top', 'Navy striped tee'],
  ['yellow-tee', 'top', 'Yellow tee'],
  ['graphic-tee', 'top', 'Black graphic tee'],
  ['white-shirt', 'top', 'White shirt'],
  ['denim-shirt', 'top', 'Blue shirt'],
  ['red-cable-knit', 'top', 'Red jumper'],
  ['lilac-hoodie', 'top', 'Lilac hoodie'],
  ['checked-skirt', 'bottom', 'Brown checked skirt'],
  ['blue-jeans', 'bottom', 'Blue jeans'],
  ['black-wide-trousers', 'bottom', 'Black wide-leg trousers'],
  ['beige-shorts', 'bottom', 'Beige shorts'],
  ['cherry-bomber', 'outer', 'Red jacket'],
  ['green-cardigan', 'outer', 'Green cardigan'],
  ['camel-coat', 'outer', 'Tan coat'],
  ['olive-tea-dress', 'dress', 'Olive printed midi dress'],
  ['navy-dotted-dress', 'dress', 'Navy polka-dot midi dress'],
  ['white-trainers', 'shoes', 'White trainers'],
  ['brown-boots', 'shoes', 'Brown boots'],
  ['black-loafers', 'shoes', 'Black shoes'],
  ['canvas-tote', 'bag', 'Cream tote bag'],
  ['blue-cap', 'accessory', 'Blue cap'],
] as const)('reads %s, in category %s, as "%s"', async (fileName, category, expectedName) => {
  expect(await readGarmentName(fileName, category)).toBe(expectedName);
});

// The network misreads these (docs/models.md, Limits). Each moves to the table above once it passes.
it.fails.each([
  ['gold-pleated-skirt', 'bottom', 'Yellow midi skirt'],
  ['tan-leather-bag', 'bag', 'Tan handbag'],
  ['red-beret', 'accessory', 'Red beret'],
] as const)('reads %s, in category %s, as "%s"', async (fileName, category, expectedName) => {
  expect(await readGarmentName(fileName, category)).toBe(expectedName);
});
