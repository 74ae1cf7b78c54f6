import path from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { CATEGORY_BY_LABEL } from '../models/modelClasses';
import { measureAppearance } from './measureAppearance';
import { nameGarment } from '../../../../common/garments/nameGarment';

const GARMENT_DIRECTORY = path.resolve('dev/demo/assets/garments');

it.each([
  ['striped-tee', 't-shirt', 'Navy striped tee'],
  ['yellow-tee', 't-shirt', 'Yellow tee'],
  ['graphic-tee', 't-shirt', 'Black graphic tee'],
  ['white-shirt', 'shirt', 'White shirt'],
  ['denim-shirt', 'shirt', 'Blue shirt'],
  ['red-cable-knit', 'longsleeve', 'Red long-sleeve top'],
  ['lilac-hoodie', 'longsleeve', 'Lilac hoodie'],
  ['gold-pleated-skirt', 'skirt', 'Yellow midi skirt'],
  ['checked-skirt', 'skirt', 'Brown checked skirt'],
  ['blue-jeans', 'pants', 'Blue jeans'],
  ['black-wide-trousers', 'pants', 'Black wide-leg trousers'],
  ['beige-shorts', 'shorts', 'Beige shorts'],
  ['cherry-bomber', 'outwear', 'Red jacket'],
  ['green-cardigan', 'outwear', 'Green jacket'],
  ['camel-coat', 'outwear', 'Tan coat'],
  ['olive-tea-dress', 'dress', 'Olive printed midi dress'],
  ['navy-dotted-dress', 'dress', 'Navy polka-dot midi dress'],
  ['white-trainers', 'shoes', 'White trainers'],
  ['brown-boots', 'shoes', 'Brown boots'],
  ['black-loafers', 'shoes', 'Black shoes'],
  ['tan-leather-bag', 'bag', 'Tan handbag'],
  ['canvas-tote', 'bag', 'Cream tote bag'],
  ['red-beret', 'hat', 'Red beret'],
  ['blue-cap', 'hat', 'Blue cap'],
] as const)('reads %s, labelled %s, as "%s"', async (fileName, typeLabel, expectedName) => {
  const { data, info } = await sharp(path.join(GARMENT_DIRECTORY, `${fileName}.webp`))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = { data, width: info.width, height: info.height };
  const category = CATEGORY_BY_LABEL[typeLabel];
  const appearance = await measureAppearance({ image, category, typeLabel });
  expect(nameGarment(category, appearance).name).toBe(expectedName);
});
