import { describe, expect, it } from 'vitest';
import { findComponents } from './masks';

describe('findComponents', () => {
  it('does not connect the end of a row to the start of the next', () => {
    const pixels = [0, 0, 1, 1, 0, 1];

    expect(findComponents({ width: 3, height: 2 }, (index) => pixels[index] === 1)).toEqual([
      [2, 5],
      [3],
    ]);
  });
});
