import { buildItem, buildOutfit, FIGURE } from '../../tests/support/app/builders';
import { findOutfitOfPicture } from './findOutfitOfPicture';
import { convertToGarment } from './outfitSlots';

const TEE = buildItem({ id: 'tee' });
const OUTFIT = buildOutfit({
  itemIds: ['tee'],
  spriteConfig: { ...FIGURE, garments: [convertToGarment(TEE)] },
});

it('finds the outfit of the same figure and garments', () => {
  expect(findOutfitOfPicture([OUTFIT], FIGURE, [TEE])).toBe(OUTFIT);
});

it('finds none for another pose', () => {
  expect(findOutfitOfPicture([OUTFIT], { ...FIGURE, pose: 'wave' }, [TEE])).toBeUndefined();
});

it('finds none after a change of an item’s Pixel look', () => {
  const redTee = buildItem({ id: 'tee', appearance: { silhouette: 'tee', baseColor: '#c03030' } });

  expect(findOutfitOfPicture([OUTFIT], FIGURE, [redTee])).toBeUndefined();
});
