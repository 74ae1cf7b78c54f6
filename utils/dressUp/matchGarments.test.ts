import type { WornGarment } from '../../common/sprite/schemas';
import { buildItem } from '../../tests/support/app/builders';
import { matchGarments, toggleLink } from './matchGarments';

const SHIRT: WornGarment = {
  category: 'top',
  appearance: { silhouette: 'shirt', baseColor: '#ffffff' },
  isUnderlayer: true,
};
const KNIT: WornGarment = {
  category: 'top',
  appearance: { silhouette: 'knit', baseColor: '#b03038' },
};
const shirt = buildItem({ id: 'shirt', appearance: SHIRT.appearance });
const knit = buildItem({ id: 'knit', appearance: KNIT.appearance });

describe('matchGarments', () => {
  it('gives a linked top to the layer that it resembles', () => {
    const matches = matchGarments([KNIT, SHIRT], [shirt, knit], [knit]);

    expect(matches.map(({ linkedItem }) => linkedItem?.id)).toEqual([undefined, 'knit']);
  });

  it('offers no scarf for a hat', () => {
    const appearance = { silhouette: 'cap', baseColor: '#b03038' } as const;
    const scarf = buildItem({
      category: 'accessory',
      appearance: { ...appearance, silhouette: 'scarf' },
    });

    expect(matchGarments([{ category: 'accessory', appearance }], [scarf], [])).toEqual([]);
  });
});

describe('toggleLink', () => {
  it('puts the undershirt first and keeps an item that matches no garment', () => {
    const matches = matchGarments([KNIT, SHIRT], [shirt, knit], [knit]);

    expect(toggleLink(['knit', 'bag'], matches, matches[0], shirt)).toEqual([
      'shirt',
      'knit',
      'bag',
    ]);
  });

  it('unlinks the linked item', () => {
    const matches = matchGarments([KNIT], [shirt, knit], [knit]);

    expect(toggleLink(['knit'], matches, matches[0], knit)).toEqual([]);
  });
});
