import { describe, expect, it } from 'vitest';
import { CATEGORY_BY_LABEL, PARSER_LABELS, type ParserLabel } from '../models/modelClasses';
import { measureAppearance } from './measureAppearance';
import { measureWornGarment } from './wornMeasurements';

/** A band centred on the figure, whose crown is row 0 and whose soles are row 200. */
type Band = [label: ParserLabel, top: number, bottom: number, width: number];

const IMAGE_WIDTH = 100;
const HALF_BODY_HEIGHT = 116;
const BODY: Band[] = [
  ['hair', 0, 8, 20],
  ['face', 8, 26, 18],
  ['skin', 34, 100, 52],
  ['skin', 100, 190, 24],
  ['shoes', 190, 200, 26],
];
const RED_PIXEL = { width: 1, height: 1, data: new Uint8Array([190, 35, 50, 255]) };

/** Later bands cover earlier ones. */
function createLabels(bands: Band[], height: number) {
  const labels = new Uint8Array(IMAGE_WIDTH * height);
  for (const [bandLabel, top, bottom, width] of [...BODY, ...bands]) {
    for (let y = top; y < bottom; y++) {
      const start = y * IMAGE_WIDTH + (IMAGE_WIDTH - width) / 2;
      labels.fill(PARSER_LABELS.indexOf(bandLabel), start, start + width);
    }
  }
  return labels;
}

function measureShape(
  label: ParserLabel & keyof typeof CATEGORY_BY_LABEL,
  bands: Band[],
  height = 200,
) {
  const labels = createLabels(bands, height);
  const worn = measureWornGarment({ width: IMAGE_WIDTH, height, labels }, label);
  return measureAppearance({
    image: RED_PIXEL,
    category: CATEGORY_BY_LABEL[label],
    typeLabel: label,
    worn: { ...worn, sleeveLength: 'long' },
  });
}

describe('hems', () => {
  it.each([
    [122, 'mini'],
    [144, 'knee'],
    [162, 'midi'],
    [186, 'ankle'],
  ])('reads a skirt that ends at row %i as %s', async (bottom, hemLength) => {
    expect(await measureShape('skirt', [['skirt', 90, bottom, 50]])).toMatchObject({
      silhouette: 'skirt',
      hemLength,
    });
  });

  it('reads pants above bare legs as shorts', async () => {
    expect(await measureShape('pants', [['pants', 90, 124, 36]])).toMatchObject({
      silhouette: 'shorts',
    });
  });

  it('reads pants that the photo crops as trousers', async () => {
    expect(await measureShape('pants', [['pants', 90, 190, 36]], HALF_BODY_HEIGHT)).toMatchObject({
      silhouette: 'slimTrousers',
    });
  });

  it('extends trousers that are tucked into boots to the ankle', async () => {
    expect(
      await measureShape('pants', [
        ['pants', 90, 142, 26],
        ['shoes', 142, 200, 26],
      ]),
    ).toMatchObject({ silhouette: 'slimTrousers', hemLength: 'ankle' });
  });

  it('reads an outer garment to the knee as a coat', async () => {
    expect(await measureShape('outer', [['outer', 34, 144, 52]])).toMatchObject({
      silhouette: 'coat',
      hemLength: 'knee',
    });
  });

  it('reads shoes that cover the calf as knee boots', async () => {
    expect(await measureShape('shoes', [['shoes', 160, 200, 26]])).toMatchObject({
      silhouette: 'kneeBoot',
    });
  });
});

it('returns finite measurements when nothing is labelled', () => {
  const worn = measureWornGarment({ width: 4, height: 4, labels: new Uint8Array(16) }, 'top');
  const numbers = Object.values(worn).filter((value) => typeof value === 'number');
  expect(numbers.every(Number.isFinite)).toBe(true);
});
