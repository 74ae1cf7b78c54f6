import { describe, expect, it } from 'vitest';
import { createTestImage } from '../../../../tests/support/server/createTestImage';
import { findComponents, getBoundingRectangle } from '../image/masks';
import { removeClipHanger } from './removeClipHanger';

describe('removeClipHanger', () => {
  // Blue from row 15, and black above it.
  const image = createTestImage(100, 150, (_, y) => (y >= 15 ? '#4a7dc4' : '#000000'));
  const isInBand = (index: number) => index >= 10 * 100;
  const isInClip = (index: number) => Math.abs((index % 50) - 25) < 4;

  it('removes a bar with two clips', () => {
    const [region] = findComponents(image, (index) => isInBand(index) || isInClip(index));

    expect(getBoundingRectangle(image, removeClipHanger(image, region)).top).toBe(15);
  });

  it('keeps a smooth waistband of another colour', () => {
    const [region] = findComponents(image, isInBand);

    expect(removeClipHanger(image, region)).toEqual(region);
  });
});
