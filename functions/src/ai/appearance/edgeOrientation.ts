import { getQuantile } from '../image/statistics';
import type { GarmentSample, SamplePixel } from './garmentSample';
import { THRESHOLDS } from './thresholds';

/** Medians over the tiles of a garment, so that a pattern may bend with the fabric. */
export interface EdgeOrientation {
  /** Near 1 when edges are parallel, as those of stripes and folds are. */
  parallelism: number;
  /** From -1 for horizontal edges to 1 for vertical edges. */
  verticality: number;
  /** Gradient strength in the weakest direction. Motifs have it and folds do not. */
  crossContrast: number;
}

/** Averages the doubled angle of the Scharr gradient, weighted by its energy. */
function measureTile(sample: GarmentSample, tile: SamplePixel[]): EdgeOrientation {
  const getLightness = (x: number, y: number): number => sample.getPixel(x, y)?.color[0] ?? 0;
  let [energy, cosineSum, sineSum] = [Number.EPSILON, 0, 0];
  for (const { x, y } of tile) {
    const falling = getLightness(x + 1, y + 1) - getLightness(x - 1, y - 1);
    const rising = getLightness(x + 1, y - 1) - getLightness(x - 1, y + 1);
    const horizontal = getLightness(x + 1, y) - getLightness(x - 1, y);
    const vertical = getLightness(x, y + 1) - getLightness(x, y - 1);
    const gradientX = (10 * horizontal + 3 * (falling + rising)) / 16;
    const gradientY = (10 * vertical + 3 * (falling - rising)) / 16;
    energy += gradientX ** 2 + gradientY ** 2;
    cosineSum += gradientX ** 2 - gradientY ** 2;
    sineSum += 2 * gradientX * gradientY;
  }
  const parallelism = Math.hypot(cosineSum, sineSum) / energy;
  return {
    parallelism,
    verticality: cosineSum / energy,
    crossContrast: Math.sqrt((Math.max(0, 1 - parallelism) * energy) / tile.length),
  };
}

export function measureEdgeOrientation(
  sample: GarmentSample,
  tiles: SamplePixel[][],
): EdgeOrientation {
  const orientations = tiles.map((tile) => measureTile(sample, tile));
  const getTileQuantile = (key: keyof EdgeOrientation, fraction = 0.5): number =>
    getQuantile(
      orientations.map((orientation) => orientation[key]),
      fraction,
    );
  return {
    parallelism: getTileQuantile('parallelism'),
    verticality: getTileQuantile('verticality'),
    crossContrast: getTileQuantile('crossContrast', THRESHOLDS.texture.crossContrastQuantile),
  };
}
