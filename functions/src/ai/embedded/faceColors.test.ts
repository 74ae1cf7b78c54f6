import { describe, expect, it } from 'vitest';
import { SKIN_COLORS } from '../../../../common/sprite/palettes';
import { createTestImage } from '../../../../tests/support/server/createTestImage';
import { selectHairColor, selectSkinColor } from './faceColors';

describe('face colours', () => {
  it.each(SKIN_COLORS)('keeps evenly lit $name skin', ({ color }) => {
    expect(
      selectSkinColor(
        createTestImage(1, 1, () => color),
        [0],
      ),
    ).toBe(color);
  });

  it('takes the darker palette colour for skin between two', () => {
    expect(
      selectSkinColor(
        createTestImage(1, 1, () => '#ac724a'),
        [0],
      ),
    ).toBe('#965f40');
  });

  it('ignores highlights on dark skin', () => {
    const image = createTestImage(10, 1, (x) => (x < 3 ? '#e0c0a8' : '#663f2e'));

    expect(selectSkinColor(image, [...Array(10).keys()])).toBe('#663f2e');
  });

  it('reads shaded grey hair as grey', () => {
    expect(
      selectHairColor(
        createTestImage(1, 1, () => '#77746f'),
        [0],
      ),
    ).toBe('#b8b6ba');
  });
});
