import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { nameGarment } from '../../../../common/garments/nameGarment';
import { createVisionModels } from '../models/visionModels';
import { describeGarment } from './describeGarment';

const models = createVisionModels({ modelsDirectory: 'functions/models' });

it.each([
  ['striped-tee', 'top', 'Navy striped tee'],
  ['yellow-tee', 'top', 'Yellow tee'],
  ['graphic-tee', 'top', 'Black graphic tee'],
  ['white-shirt', 'top', 'White shirt'],
  ['denim-shirt', 'top', 'Blue shirt'],
  ['red-cable-knit', 'top', 'Red long-sleeve top'],
  ['lilac-hoodie', 'top', 'Lilac hoodie'],
  ['checked-skirt', 'bottom', 'Brown checked skirt'],
  ['blue-jeans', 'bottom', 'Blue jeans'],
  ['black-wide-trousers', 'bottom', 'Black wide-leg trousers'],
  ['beige-shorts', 'bottom', 'Beige shorts'],
  ['cherry-bomber', 'outer', 'Red jacket'],
  ['camel-coat', 'outer', 'Tan coat'],
  ['olive-tea-dress', 'dress', 'Olive printed midi dress'],
  ['navy-dotted-dress', 'dress', 'Navy polka-dot midi dress'],
  ['white-trainers', 'shoes', 'White trainers'],
  ['brown-boots', 'shoes', 'Brown boots'],
  ['black-loafers', 'shoes', 'Black shoes'],
  ['blue-cap', 'accessory', 'Blue cap'],
] as const)('reads %s, in category %s, as "%s"', async (fileName, category, expectedName) => {
  const image = await readFile(`dev/demo/assets/garments/${fileName}.webp`);

  const appearance = await describeGarment(models, { category, image });

  expect(nameGarment(category, appearance).name).toBe(expectedName);
});
