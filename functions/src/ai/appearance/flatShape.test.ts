import { expect, it } from 'vitest';
import { PLAIN_TEE_TRAITS } from '../../../../tests/support/server/garmentTraits';
import type { GarmentTraits } from '../models/garmentClasses';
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

it.each([
  [{ type: 'tee', neckline: 'v' }, 'vNeckTee'],
  [{ type: 'sweater', neckline: 'roll' }, 'turtleneck'],
  [{ type: 'trousers', cut: 'flared' }, 'wideTrousers'],
  [{ type: 'hoodie', neckline: 'roll' }, 'hoodie'],
] as const)('draws %o as %s', async (traits, expectedSilhouette) => {
  expect((await selectShape(traits)).silhouette).toBe(expectedSilhouette);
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
