import { expect, it } from 'vitest';
import { classifyRepeat } from './repeatKind';
import type { TextureMetrics } from './textureMetrics';

const NO_REPEAT = { continuity: 0, period: 0, prominence: 0 };
const TWEED: TextureMetrics = {
  parallelism: 0.3,
  verticality: 0.1,
  crossContrast: 0.07,
  contrast: 0.2,
  chromaContrast: 0.003,
  coarseness: 0.25,
  horizontal: NO_REPEAT,
  vertical: NO_REPEAT,
};
const WORN = { canBePleated: false, isWorn: true };
const FLAT = { canBePleated: false, isWorn: false };

it('reads the faint texture of one fabric color on a wearer as solid', () => {
  expect(classifyRepeat(TWEED, WORN)).toBeNull();
});

it('reads the same texture in several fabric colors as a print', () => {
  expect(classifyRepeat({ ...TWEED, chromaContrast: 0.04 }, WORN)).toBe('print');
});

it('reads motifs in closely spaced columns as a draped check', () => {
  const horizontal = { continuity: 0, period: 6, prominence: 0.6 };
  expect(classifyRepeat({ ...TWEED, verticality: 0.4, horizontal }, FLAT)).toBe('checks');
});

it('reads fine horizontal edges without a period as stripes', () => {
  expect(classifyRepeat({ ...TWEED, verticality: -0.8, contrast: 0.07 }, FLAT)).toBe(
    'horizontalStripes',
  );
});
