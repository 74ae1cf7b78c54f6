import { describe, expect, it } from 'vitest';
import { findComponents, getBoundingRectangle } from '../image/masks';
import { removeHangerHook } from './removeHangerHook';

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
