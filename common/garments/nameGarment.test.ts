import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../category';
import { ITEM_COLORS } from '../itemColors';
import { SILHOUETTES_BY_CATEGORY } from '../sprite/schemas';
import { nameColor } from './nameColor';
import { nameGarment } from './nameGarment';

describe('nameColor', () => {
  it.each(Object.entries(ITEM_COLORS))('names the swatch of %s', (name, hexColor) => {
    expect(nameColor(hexColor)).toBe(name);
  });

  it.each([
    ['#bcd3ec', 'Blue'],
    ['#1c2438', 'Navy'],
    ['#173a2b', 'Green'],
    ['#e8338a', 'Pink'],
    ['#f6d9de', 'Pink'],
    ['#c9a227', 'Yellow'],
    ['#c4c6c9', 'Grey'],
    ['#799c1e', 'Green'],
    ['#a3a6d4', 'Lilac'],
    ['#704760', 'Purple'],
    ['#dbd2bb', 'Cream'],
    ['#000000', 'Black'],
  ])('names %s, which is far from its swatch, %s', (hexColor, name) => {
    expect(nameColor(hexColor)).toBe(name);
  });
});

describe('nameGarment', () => {
  it('joins the colour and the cut', () => {
    expect(nameGarment('shoes', { silhouette: 'boot', baseColor: '#151518' })).toEqual({
      name: 'Black boots',
      colour: 'Black',
    });
  });

  it('names stripes on white by the colour of the stripes', () => {
    const garmentName = nameGarment('top', {
      silhouette: 'tee',
      baseColor: '#f5f5f5',
      pattern: { kind: 'stripes', colors: ['#26325c'], texture: 'stripes' },
    });
    expect(garmentName).toEqual({ name: 'Navy striped tee', colour: 'Navy' });
  });

  it('includes the length of a skirt', () => {
    const { name } = nameGarment('bottom', {
      silhouette: 'skirt',
      hemLength: 'ankle',
      baseColor: '#3b8a55',
    });
    expect(name).toBe('Green maxi skirt');
  });

  it('follows the category when the silhouette contradicts it', () => {
    expect(nameGarment('outer', { silhouette: 'tee', baseColor: '#c4283c' }).name).toBe(
      'Red jacket',
    );
  });

  it.each(CATEGORIES)('keeps every name of %s within 40 characters', (category) => {
    for (const silhouette of SILHOUETTES_BY_CATEGORY[category]) {
      const { name } = nameGarment(category, {
        silhouette,
        hemLength: 'ankle',
        baseColor: ITEM_COLORS.Burgundy,
        pattern: { kind: 'print', colors: ['#ffffff'], texture: 'dots' },
      });
      expect(name.length).toBeLessThanOrEqual(40);
    }
  });
});
