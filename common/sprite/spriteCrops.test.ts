import { describe, expect, it } from 'vitest';
import { DEFAULT_BODY_SHAPE } from './defaultAvatar';
import { cropImage, getCropRectangle } from './spriteCrops';
import { listDifferingPixels, renderAvatar } from './testing/spriteFixtures';

describe('getCropRectangle', () => {
  it.each([
    ['full', 64, 96],
    ['bust', 56, 64],
    ['head', 48, 48],
  ] as const)('keeps crop %s at %i×%i at every height', (crop, width, height) => {
    for (const heightCm of [100, 165, 220]) {
      const rectangle = getCropRectangle(crop, { ...DEFAULT_BODY_SHAPE, heightCm });
      expect(rectangle).toMatchObject({ width, height });
    }
  });

  it.each(['bust', 'head'] as const)('keeps the head in position in crop %s', (crop) => {
    const [shortHead, tallHead] = [100, 220].map((heightCm) => {
      const bodyShape = { ...DEFAULT_BODY_SHAPE, heightCm };
      const rectangle = { ...getCropRectangle(crop, bodyShape), height: 38 };
      return cropImage(renderAvatar({ bodyShape }), rectangle);
    });
    expect(listDifferingPixels(shortHead, tallHead)).toEqual([]);
  });
});

describe('cropImage', () => {
  const createImage = (width: number, values: number[]) => ({
    width,
    height: values.length / width,
    data: Uint8Array.from(values.flatMap((value) => [value, value, value, value])),
  });
  const image = createImage(2, [1, 2, 3, 4]);

  it.each([
    ['inside', { x: 1, y: 0, width: 1, height: 2 }, [2, 4]],
    ['across the top left of', { x: -1, y: -1, width: 2, height: 2 }, [0, 0, 0, 1]],
    ['across the bottom right of', { x: 1, y: 1, width: 2, height: 2 }, [4, 0, 0, 0]],
    ['outside', { x: -5, y: 0, width: 2, height: 1 }, [0, 0]],
  ])('copies a rectangle %s the source', (_, rectangle, expected) => {
    expect(cropImage(image, rectangle)).toEqual(createImage(rectangle.width, expected));
  });
});
