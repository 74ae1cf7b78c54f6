import { buildItem } from '../../tests/support/app/builders';
import { suggestOutfitName } from './suggestOutfitName';

const SUNDAY_MS = new Date(2027, 0, 10, 12).getTime();

describe('suggestOutfitName', () => {
  it('prefers the outer layer to the top', () => {
    const items = [buildItem(), buildItem({ name: 'Cherry bomber', category: 'outer' })];

    expect(suggestOutfitName(items, SUNDAY_MS, [])).toBe('Cherry bomber look');
  });

  it('uses the weekday when the item name is too long', () => {
    expect(suggestOutfitName([buildItem({ name: 'x'.repeat(40) })], SUNDAY_MS, [])).toBe(
      'Sunday look',
    );
  });

  it('numbers a name that is taken', () => {
    expect(suggestOutfitName([], SUNDAY_MS, ['Sunday look', 'Sunday look 2'])).toBe(
      'Sunday look 3',
    );
  });
});
