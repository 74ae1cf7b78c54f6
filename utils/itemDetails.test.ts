import { buildItem } from '../tests/support/app/builders';
import { adoptAppearance } from './itemDetails';

describe('adoptAppearance', () => {
  const beigeTee = { silhouette: 'tee', baseColor: '#d2bd9c' } as const;

  it('keeps the measured shade of the colour that the item names', () => {
    const item = buildItem({ colour: 'Beige', appearance: null });

    expect(adoptAppearance(item, beigeTee).appearance).toEqual(beigeTee);
  });

  it('follows a colour that the user corrected before keeping the item', () => {
    const item = buildItem({ name: 'Beige tee', colour: 'Red', appearance: null });

    expect(adoptAppearance(item, beigeTee)).toMatchObject({
      name: 'Red tee',
      appearance: { baseColor: '#C4283C' },
    });
  });
});
