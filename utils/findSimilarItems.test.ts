import type { GarmentAppearance } from '../common/sprite/schemas';
import { buildItem } from '../tests/support/app/builders';
import type { Item } from '../types/records';
import { findSimilarItems } from './findSimilarItems';

const RED_TEE: GarmentAppearance = { silhouette: 'tee', baseColor: '#c0303a' };

function rankIds(items: Item[]): string[] {
  return findSimilarItems({ category: 'top', appearance: RED_TEE }, items).map(
    ({ item }) => item.id,
  );
}

describe('findSimilarItems', () => {
  it('ranks a similar color above the same silhouette', () => {
    const items = [
      buildItem({ id: 'blueTee', appearance: { silhouette: 'tee', baseColor: '#3050c0' } }),
      buildItem({ id: 'redShirt', appearance: { silhouette: 'shirt', baseColor: '#a82830' } }),
    ];

    expect(rankIds(items)).toEqual(['redShirt', 'blueTee']);
  });

  it('ranks a plain item above a striped one of the same color', () => {
    const pattern = { kind: 'stripes' as const, colors: ['#ffffff'] };
    const items = [
      buildItem({ id: 'striped', appearance: { ...RED_TEE, pattern } }),
      buildItem({ id: 'plain', appearance: RED_TEE }),
    ];

    expect(rankIds(items)).toEqual(['plain', 'striped']);
  });

  it('uses the color name of an item without an appearance', () => {
    const items = [
      buildItem({ id: 'green', appearance: null, colour: 'Green' }),
      buildItem({ id: 'red', appearance: null, colour: 'Red' }),
    ];

    expect(rankIds(items)).toEqual(['red', 'green']);
  });

  it('skips archived items and other categories', () => {
    const items = [buildItem({ isArchived: true }), buildItem({ category: 'outer' })];

    expect(rankIds(items)).toEqual([]);
  });
});
