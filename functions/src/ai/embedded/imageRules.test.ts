import { describe, expect, it } from 'vitest';
import { SKIN_COLORS } from '../../../../common/sprite/palettes';
import { selectHairColor, selectSkinColor } from './faceColors';
import { joinSplitDress, joinSplitJacket } from './findWornGarments';
import { findComponents, type Region } from './masks';
import { PARSER_LABELS } from './modelClasses';
import type { PersonParts } from './parsePerson';
import { refineForeground } from './refineForeground';
import type { RgbImage } from './rgbImage';

function createImage(
  width: number,
  height: number,
  getColor: (x: number, y: number) => string,
): RgbImage {
  const pixels = Array.from({ length: width * height }, (_, index) =>
    Buffer.from(getColor(index % width, Math.floor(index / width)).slice(1), 'hex'),
  );
  return { width, height, data: Buffer.concat(pixels) };
}

describe('findComponents', () => {
  it('does not connect the end of a row to the start of the next', () => {
    const pixels = [0, 0, 1, 1, 0, 1];

    expect(findComponents({ width: 3, height: 2 }, (index) => pixels[index] === 1)).toEqual([
      [2, 5],
      [3],
    ]);
  });
});

describe('face colours', () => {
  it.each(SKIN_COLORS)('keeps evenly lit $name skin', ({ color }) => {
    expect(
      selectSkinColor(
        createImage(1, 1, () => color),
        [0],
      ),
    ).toBe(color);
  });

  it('takes the darker palette colour for skin between two', () => {
    expect(
      selectSkinColor(
        createImage(1, 1, () => '#ac724a'),
        [0],
      ),
    ).toBe('#965f40');
  });

  it('ignores highlights on dark skin', () => {
    const image = createImage(10, 1, (x) => (x < 3 ? '#e0c0a8' : '#663f2e'));

    expect(selectSkinColor(image, [...Array(10).keys()])).toBe('#663f2e');
  });

  it('reads shaded grey hair as grey', () => {
    expect(
      selectHairColor(
        createImage(1, 1, () => '#77746f'),
        [0],
      ),
    ).toBe('#b8b6ba');
  });
});

describe('split garments', () => {
  const emptyParts = Object.fromEntries(
    PARSER_LABELS.map((label): [string, Region] => [label, []]),
  );
  const parts = { ...emptyParts, top: [0], skirt: [1] } as PersonParts;

  it('joins a top and a skirt of one colour', () => {
    const image = createImage(1, 2, () => '#aa2233');

    expect(joinSplitDress(image, parts)).toMatchObject({ top: [], skirt: [], dress: [0, 1] });
  });

  it('joins a jacket and a top of one colour', () => {
    const image = createImage(1, 2, () => '#c8b48c');

    expect(joinSplitJacket(image, { ...parts, skirt: [], outer: [1] })).toMatchObject({
      top: [],
      outer: [1, 0],
    });
  });

  it('keeps a top and a skirt of different colours', () => {
    const image = createImage(1, 2, (_, y) => (y === 0 ? '#ffffff' : '#aa2233'));

    expect(joinSplitDress(image, parts)).toMatchObject({ top: [0], skirt: [1], dress: [] });
  });
});

describe('refineForeground', () => {
  const isInSquare = (x: number, y: number) => x >= 20 && x < 180 && y >= 20 && y < 180;
  const foreground = {
    width: 200,
    height: 200,
    data: new Uint8Array(200 * 200).map((_, index) =>
      isInSquare(index % 200, Math.floor(index / 200)) ? 255 : 0,
    ),
  };

  /** Draws a navy square on white, with a white band 10 px wide from `top` to `bottom`. */
  function drawGarment(top: number, bottom: number) {
    return createImage(200, 200, (x, y) => {
      const isInBand = x >= 95 && x < 105 && y >= top && y < bottom;
      return isInSquare(x, y) && !isInBand ? '#223355' : '#ffffff';
    });
  }

  it('removes the background between two legs', async () => {
    const { data } = await refineForeground(drawGarment(100, 200), foreground);

    expect([data[140 * 200 + 100], data[140 * 200 + 60]]).toEqual([0, 255]);
  });

  it("keeps an enclosed print in the background's colour", async () => {
    const { data } = await refineForeground(drawGarment(100, 160), foreground);

    expect(data[140 * 200 + 100]).toBe(255);
  });
});
