import { expect, it } from 'vitest';
import type { Category } from '../../../../common/category';
import type { GarmentAppearance, WornGarment } from '../../../../common/sprite/schemas';
import { selectOutfit } from './selectOutfit';

function createGarment(category: Category, appearance: GarmentAppearance): WornGarment {
  return { category, appearance };
}

const COAT = createGarment('outer', {
  silhouette: 'coat',
  baseColor: '#aa7744',
  hemLength: 'knee',
});
const JEANS = createGarment('bottom', { silhouette: 'jeans', baseColor: '#334466' });
const TEE = createGarment('top', { silhouette: 'tee', baseColor: '#cc2233' });

it("fills the opening of a closed coat with a top of the coat's colour", () => {
  expect(selectOutfit([COAT, JEANS]).at(-1)).toMatchObject({
    category: 'top',
    appearance: { baseColor: '#aa7744' },
  });
});

it('fills it down to the hem when the coat also hides the bottom', () => {
  expect(selectOutfit([COAT]).at(-1)).toMatchObject({
    category: 'dress',
    appearance: { baseColor: '#aa7744', hemLength: 'knee' },
  });
});

it('adds nothing under an open coat', () => {
  expect(selectOutfit([COAT, TEE]).map(({ category }) => category)).toEqual(['outer', 'top']);
});
