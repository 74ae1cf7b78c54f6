import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../../../../common/category';
import {
  garmentAppearanceSchema,
  SILHOUETTES_BY_CATEGORY,
} from '../../../../common/sprite/schemas';
import type { GarmentTraits } from '../models/garmentClasses';
import { createGarmentSample } from './garmentSample';
import { PLAIN_TEE_TRAITS } from '../../../../tests/support/server/garmentTraits';
import { measureAppearance } from './measureAppearance';
import { measureFabric } from './measureFabric';
import { nameColor } from '../../../../common/garments/nameColor';

const WHITE = [240, 240, 240];
const NAVY = [35, 45, 90];
const RED = [190, 35, 50];

/** `getColor` returns RGB, or null for a transparent pixel. */
function createImage(
  width: number,
  height: number,
  getColor: (x: number, y: number) => number[] | null,
) {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    if (color) data.set([...color, 255], index * 4);
  }
  return { width, height, data };
}

/** The body panel spans columns 30 to 129. */
function createTee(getColor: (x: number, y: number) => number[]) {
  return createImage(160, 160, (x, y) => (y < 55 || (x >= 30 && x < 130) ? getColor(x, y) : null));
}

/** Without traits, the texture's measurements choose the pattern. */
function measureTee(getColor: (x: number, y: number) => number[]) {
  return measureAppearance({ image: createTee(getColor), category: 'top' });
}

/** The column and the row of each cell of `panel` that is not the base colour. */
function listInkCells(panel: string[]) {
  const cells = panel.flatMap((row, y) =>
    [...row].flatMap((digit, x) => (digit === '0' ? [] : { x, y })),
  );
  return { columns: cells.map(({ x }) => x), rows: cells.map(({ y }) => y) };
}

describe('fabric', () => {
  it('reads one colour as solid', async () => {
    const { baseColor, pattern } = await measureTee(() => RED);
    expect(nameColor(baseColor)).toBe('Red');
    expect(pattern).toBeUndefined();
  });

  it('reads shaded folds as solid', async () => {
    const getShade = (x: number, y: number) => 0.85 + 0.15 * Math.sin(x / 4 + 3 * Math.sin(y / 17));
    const { pattern } = await measureTee((x, y) => RED.map((value) => value * getShade(x, y)));
    expect(pattern).toBeUndefined();
  });

  it.each([
    ['underexposed white', [200, 200, 202], 'White'],
    ['mid grey', [150, 150, 152], 'Grey'],
  ])('names %s correctly', async (_, color, expectedName) => {
    expect(nameColor((await measureTee(() => color)).baseColor)).toBe(expectedName);
  });

  it('reads horizontal stripes as one digit per row', async () => {
    const { baseColor, pattern } = await measureTee((_, y) => (y % 12 < 4 ? NAVY : WHITE));
    expect(pattern).toMatchObject({ kind: 'stripes', rows: ['0', '0', '1'] });
    expect([baseColor, ...pattern!.colors].map(nameColor)).toEqual(['White', 'Navy']);
  });

  it('reads vertical stripes as one row', async () => {
    const { pattern } = await measureTee((x) => (x % 12 < 4 ? NAVY : WHITE));
    expect(pattern).toMatchObject({ kind: 'stripes', rows: ['001'] });
  });

  it('reads crossing bands as checks', async () => {
    const levels = [WHITE, [215, 135, 145], RED];
    const { pattern } = await measureTee((x, y) => levels[Number(x % 12 < 6) + Number(y % 12 < 6)]);
    expect(pattern?.kind).toBe('checks');
  });

  it('reads a patch on the chest as a graphic', async () => {
    const { pattern } = await measureTee((x, y) => (Math.hypot(x - 80, y - 65) < 20 ? RED : WHITE));
    expect(pattern).toMatchObject({ kind: 'graphic' });
    expect(nameColor(pattern!.colors[0])).toBe('Red');
  });

  it('keeps a low graphic low and on its side', async () => {
    const { pattern } = await measureAppearance({
      image: createTee((x, y) => (Math.hypot(x - 60, y - 115) < 12 ? RED : WHITE)),
      category: 'top',
      traits: { ...PLAIN_TEE_TRAITS, pattern: 'graphic' },
    });

    const { columns, rows } = listInkCells(pattern!.panel!);

    expect(Math.max(...columns)).toBeLessThan(8);
    expect(Math.min(...rows)).toBeGreaterThan(9);
  });

  it('keeps a floral band at the hem of a printed garment', async () => {
    const isPetal = (x: number, y: number) => y > 110 && Math.sin(x / 3) * Math.sin(y / 3) > 0.2;
    const sample = await createGarmentSample(
      createImage(100, 160, (x, y) => (isPetal(x, y) ? RED : WHITE)),
    );
    const skirt = { category: 'bottom', silhouette: 'skirt', hemLength: 'knee' } as const;

    const { pattern } = measureFabric(sample!, { ...skirt, isWorn: false, patternKind: 'print' });

    const { rows } = listInkCells(pattern!.panel!);
    expect(rows.length).toBeGreaterThan(20);
    expect(Math.min(...rows)).toBeGreaterThan(11);
  });

  it('draws a large check larger than a small one', async () => {
    const levels = [WHITE, [215, 135, 145], RED];
    const measureTileSize = async (period: number) => {
      const getBand = (position: number) => Number(position % period < period / 2);
      const sample = await createGarmentSample(
        createImage(100, 160, (x, y) => levels[getBand(x) + getBand(y)]),
      );
      const shirt = { category: 'top', silhouette: 'shirt', isWorn: false } as const;
      return measureFabric(sample!, { ...shirt, patternKind: 'checks' }).pattern?.rows?.length;
    };

    expect([await measureTileSize(12), await measureTileSize(26)]).toEqual([3, 6]);
  });

  it('reads a busy picture with a plain margin as a graphic', async () => {
    const { baseColor, pattern } = await measureTee((x, y) => {
      const isInPicture = x >= 42 && x < 118 && y >= 14 && y < 146;
      return isInPicture && Math.sin(x / 2 + y / 3) * Math.sin(y / 2 - x / 3) > -0.2 ? RED : WHITE;
    });
    expect([nameColor(baseColor), pattern?.kind]).toEqual(['White', 'graphic']);
  });

  it('reads large panels as blocks', async () => {
    const { pattern } = await measureTee((_, y) => (y < 100 ? NAVY : WHITE));
    expect(pattern?.kind).toBe('blocks');
    expect([pattern?.panel?.[0], pattern?.panel?.at(-1)]).toEqual(['0'.repeat(16), '1'.repeat(16)]);
  });
});

describe('with traits', () => {
  const measureWithTraits = (
    traits: Partial<GarmentTraits>,
    getColor: (x: number, y: number) => number[],
  ) =>
    measureAppearance({
      image: createTee(getColor),
      category: 'top',
      traits: { ...PLAIN_TEE_TRAITS, ...traits },
    });

  it('reads bold horizontal stripes that the pattern head calls checks', async () => {
    const { pattern } = await measureWithTraits({ pattern: 'checks' }, (_, y) =>
      y % 12 < 4 ? NAVY : WHITE,
    );

    expect(pattern?.kind).toBe('stripes');
  });

  it('draws ribbing that the pattern head calls stripes as solid', async () => {
    const { pattern } = await measureWithTraits({ pattern: 'stripes' }, (x) =>
      x % 6 < 3 ? RED : RED.map((value) => value * 0.95),
    );

    expect(pattern).toBeUndefined();
  });

  it('keeps the colour of a motif out of the stripes', async () => {
    const { pattern } = await measureWithTraits({ pattern: 'stripes' }, (x, y) => {
      if (Math.hypot(x - 80, y - 100) < 12) return RED;
      return y % 12 < 4 ? NAVY : WHITE;
    });

    expect(pattern?.colors.map(nameColor)).toEqual(['Navy']);
  });

  it('draws a chest graphic that the pattern head misses', async () => {
    const { pattern } = await measureWithTraits({ pattern: 'solid' }, (x, y) =>
      Math.hypot(x - 80, y - 65) < 12 ? NAVY : WHITE,
    );

    expect(pattern?.kind).toBe('graphic');
  });

  it('draws a tone-on-tone graphic that the pattern head finds', async () => {
    const { pattern } = await measureWithTraits({ pattern: 'graphic' }, (x, y) =>
      Math.hypot(x - 80, y - 65) < 20 ? [160, 160, 160] : WHITE,
    );

    expect(pattern?.kind).toBe('graphic');
  });

  it('whitens light grey that the shade head does not call grey', async () => {
    const { baseColor } = await measureWithTraits({}, () => [190, 190, 192]);

    expect(nameColor(baseColor)).toBe('White');
  });

  it('keeps light grey that the shade head calls grey', async () => {
    const image = createImage(40, 60, () => [190, 190, 192]);

    const { baseColor } = await measureAppearance({
      image,
      category: 'top',
      traits: { ...PLAIN_TEE_TRAITS, shade: 'grey' },
    });

    expect(nameColor(baseColor)).toBe('Grey');
  });
});

describe('unusual input', () => {
  const getNoise = (x: number, y: number) => [
    (x * x * 37 + y * 91) % 256,
    (x * y * 53) % 256,
    (y * y * 29) % 256,
  ];

  it.each([
    ['one pixel', createImage(1, 1, () => RED)],
    ['one row', createImage(900, 1, getNoise)],
    ['one column', createImage(1, 900, getNoise)],
    ['opaque noise', createImage(70, 70, getNoise)],
    ['pure black', createImage(40, 40, () => [0, 0, 0])],
    ['no opaque pixel', createImage(20, 20, () => null)],
    ['a thin diagonal', createImage(500, 500, (x, y) => (x === y ? RED : null))],
  ])('gives a valid appearance in every category for %s', async (_, image) => {
    for (const category of CATEGORIES) {
      const appearance = await measureAppearance({ image, category });
      expect(garmentAppearanceSchema.parse(appearance)).toEqual(appearance);
      expect(SILHOUETTES_BY_CATEGORY[category]).toContain(appearance.silhouette);
    }
  });

  it.each(CATEGORIES)('keeps category %s when the type contradicts it', async (category) => {
    const type = category === 'bottom' ? 'shirt' : 'trousers';
    const { silhouette } = await measureAppearance({
      image: createImage(40, 60, () => RED),
      category,
      traits: { ...PLAIN_TEE_TRAITS, type },
    });
    expect(SILHOUETTES_BY_CATEGORY[category]).toContain(silhouette);
  });
});
