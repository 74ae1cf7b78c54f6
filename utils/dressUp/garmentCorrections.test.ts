import { createGarment } from '../../common/sprite/testing/spriteFixtures';
import type { CorrectedGarment } from '../../types/aiJobRecords';
import { changeCategory, listWornGarments, replaceGarment } from './garmentCorrections';

const listSilhouettes = (garments: CorrectedGarment[]) =>
  listWornGarments(garments).map(({ appearance }) => appearance.silhouette);

it('takes off the top when a coat turns out to be a jumper', () => {
  const garments = [createGarment('coat'), createGarment('tee'), createGarment('jeans')];

  const corrected = replaceGarment(garments, 0, createGarment('sweater'));

  expect(listSilhouettes(corrected)).toEqual(['sweater', 'jeans']);
});

it('takes off the skirt when a top turns out to be a dress', () => {
  const garments = [createGarment('tee'), createGarment('skirt')];

  expect(listSilhouettes(replaceGarment(garments, 0, createGarment('dress')))).toEqual(['dress']);
});

it('leaves a skirt when a dress turns out to be a top', () => {
  const corrected = replaceGarment([createGarment('dress')], 0, createGarment('tee'));

  expect(listSilhouettes(corrected)).toEqual(['tee', 'skirt']);
});

it('restores the shape when the category is changed back', () => {
  const coat = createGarment('coat', { hemLength: 'midi' });

  expect(changeCategory(changeCategory(coat, 'bag', coat), 'outer', coat)).toEqual(coat);
});
