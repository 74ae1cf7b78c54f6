import { expect, it } from 'vitest';
import { CATEGORIES } from '../../../../common/category';
import { SILHOUETTES_BY_CATEGORY } from '../../../../common/sprite/schemas';
import { PLAIN_TEE_TRAITS } from '../../../../tests/support/server/garmentTraits';
import { CLASSES_BY_HEAD, TYPES_BY_CATEGORY, type GarmentTraits } from '../models/garmentClasses';
import { selectFlatShape } from './flatShape';
import { createGarmentSample } from './garmentSample';

async function selectShape(traits: Partial<GarmentTraits>, height = 60) {
  const sample = await createGarmentSample({
    width: 50,
    height,
    data: new Uint8Array(200 * height).fill(255),
  });
  return selectFlatShape(sample!, { ...PLAIN_TEE_TRAITS, ...traits });
}

it.each(CATEGORIES)('selects every silhouette of %s, and no other', async (category) => {
  const variants = (['neckline', 'cut', 'fit', 'knit'] as const).flatMap((head) =>
    CLASSES_BY_HEAD[head].map((label) => ({ [head]: label })),
  );

  const shapes = await Promise.all(
    TYPES_BY_CATEGORY[category].flatMap((type) =>
      variants.map((variant) => selectShape({ type, ...variant })),
    ),
  );

  expect(new Set(shapes.map(({ silhouette }) => silhouette))).toEqual(
    new Set(SILHOUETTES_BY_CATEGORY[category]),
  );
});

it.each([
  [{ type: 'tee', neckline: 'v', fit: 'cropped' }, 'cropTop'],
  [{ type: 'sweater', neckline: 'v', knit: 'textured' }, 'vNeckSweater'],
  [{ type: 'sweater', neckline: 'roll', knit: 'textured' }, 'knit'],
  [{ type: 'tee', neckline: 'v' }, 'vNeckTee'],
  [{ type: 'sweater', neckline: 'roll' }, 'turtleneck'],
  [{ type: 'trousers', cut: 'flared' }, 'wideTrousers'],
  [{ type: 'hoodie', neckline: 'roll' }, 'hoodie'],
] as const)('draws %o as %s', async (traits, expectedSilhouette) => {
  expect((await selectShape(traits)).silhouette).toBe(expectedSilhouette);
});

it('keeps a cropped sleeveless top sleeveless and above the hip', async () => {
  const shape = await selectShape({ type: 'sleevelessTop', fit: 'cropped', sleeves: 'none' });

  expect(shape).toEqual({ silhouette: 'cropTop', sleeveLength: 'none' });
});

it("takes a dress's sleeves from the sleeves head", async () => {
  expect((await selectShape({ type: 'dress', sleeves: 'long' })).sleeveLength).toBe('long');
});

it.each([
  [60, 'mini'],
  [150, 'ankle'],
])('gives a skirt of 50 by %i px the hem %s', async (height, expectedHem) => {
  expect((await selectShape({ type: 'skirt' }, height)).hemLength).toBe(expectedHem);
});
