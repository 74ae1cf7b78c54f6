import { expect, it } from 'vitest';
import { classifyRepeat } from './repeatKind';
import type { TextureMetrics } from './textureMetrics';

const NO_REPEAT = { continuity: 0, period: 0, prominence: 0 };
const CREASES: TextureMetrics = {
  parallelism: 0.5,
  verticality: 0.1,
  crossContrast: 0.05,
  contrast: 0.2,
  chromaContrast: 0.003,
  coarseness: 0.6,
  horizontal: NO_REPEAT,
  vertical: NO_REPEAT,
};

it('reads creases of one colour as solid', () => {
  expect(classifyRepeat(CREASES)).toBeNull();
});

it('reads the same edges in several colours as a print', () => {
  expect(classifyRepeat({ ...CREASES, chromaContrast: 0.04 })).toBe('print');
});

it.each([
  [0.6, null],
  [0.3, 'verticalStripes'],
])('reads periodic vertical edges of coarseness %f as %s', (coarseness, expectedKind) => {
  const horizontal = { continuity: 0, period: 8, prominence: 0.6 };
  expect(classifyRepeat({ ...CREASES, verticality: 0.8, coarseness, horizontal })).toBe(
    expectedKind,
  );
});
