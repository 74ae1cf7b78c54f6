import { describe, expect, it } from 'vitest';
import { SKIN_COLORS } from '../../../../common/sprite/palettes';
import { selectHairColor, selectSkinColor } from './faceColors';
import { joinDressLayers, joinSplitDress, joinSplitJacket } from './findWornGarments';
import { findComponents, getBoundingRectangle, type Region } from './masks';
import { PARSER_LABELS } from './modelClasses';
import type { PersonParts } from './parsePerson';
import { refineForeground } from './refineForeground';
import { removeHangerHook } from './removeHangerHook';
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

  it('joins a small outer layer to a top of the same colour', () => {
    const image = createImage(1, 3, () => '#c8b48c');

    const joinedParts = joinSplitJacket(image, { ...parts, top: [0, 1], skirt: [], outer: [2] });

    expect(joinedParts).toMatchObject({ top: [2, 0, 1], outer: [] });
  });

  it.each([
    ['the same', '#aa2233', []],
    ['another', '#ffffff', [0]],
  ])('resolves an outer layer of %s colour over a dress', (_, outerColor, expectedOuter) => {
    const image = createImage(1, 2, (_, y) => (y === 0 ? outerColor : '#aa2233'));

    const { outer } = joinDressLayers(image, { ...parts, outer: [0], dress: [1] });

    expect(outer).toEqual(expectedOuter);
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
  function drawGarment(top: number, bottom: number, left = 95) {
    return createImage(200, 200, (x, y) => {
      const isInBand = x >= left && x < left + 10 && y >= top && y < bottom;
      return isInSquare(x, y) && !isInBand ? '#223355' : '#ffffff';
    });
  }

  it('removes the background between two legs', async () => {
    const { data } = await refineForeground(drawGarment(100, 200), foreground);

    expect([data[140 * 200 + 100], data[140 * 200 + 60]]).toEqual([0, 255]);
  });

  it('removes the enclosed background between a sleeve and the body', async () => {
    const { data } = await refineForeground(drawGarment(100, 160, 40), foreground);

    expect(data[140 * 200 + 45]).toBe(0);
  });

  it("keeps an enclosed print in the background's colour", async () => {
    const { data } = await refineForeground(drawGarment(100, 160), foreground);

    expect(data[140 * 200 + 100]).toBe(255);
  });
});

describe('removeHangerHook', () => {
  const size = { width: 100, height: 100 };

  it.each([
    ['removes a hook', (x: number) => x >= 48 && x < 52, 15],
    ['keeps a roll neck', (x: number) => x >= 40 && x < 60, 0],
    ['keeps two straps', (x: number) => x === 25 || x === 75, 0],
  ])('%s', (_, isInUpperPart, expectedTop) => {
    const [region] = findComponents(
      size,
      (index) => index >= 15 * 100 || isInUpperPart(index % 100),
    );

    expect(getBoundingRectangle(size, removeHangerHook(size, region)).top).toBe(expectedTop);
  });
});
