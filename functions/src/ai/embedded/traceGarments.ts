import { mean, range } from 'd3-array';
import { interpolateLinear } from '../../../../common/sprite/interpolation';
import {
  createMask,
  dropFragments,
  findComponents,
  joinRegions,
  openMask,
  readMask,
  type Mask,
  type Region,
} from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { createSmoother, type SmoothingOptions } from '../image/createSmoother';
import { normalizeValue } from '../image/statistics';
import type { CellGrid } from '../models/runGarmentNetwork';
import { refineForeground } from './refineForeground';

/** Lets the border between two garments settle on a colour edge. */
const OWNERSHIP_SMOOTHING: SmoothingOptions = { spatialScale: 16, colorScale: 60 };
/** Between these shares of a garment's cells, U2-Netp goes from having missed it to having seen it. */
const SALIENT_COVERAGE = { missed: 0.5, seen: 0.9 };
/** The weight of U2-Netp, whose edges are finer than the decoder's, for a garment that it saw. */
const SALIENCY_WEIGHT = 0.6;
const MIN_PIECE_RATIO = 0.1;

function enlargeCells(image: RgbImage, cells: Mask): Promise<Mask> {
  return readMask(
    openMask(cells).resize(image.width, image.height, { fit: 'fill', kernel: 'linear' }),
  );
}

/** Returns, per pixel of `image`, the index of the nearest of `garmentMasks`. */
function assignPixels(image: RgbImage, garmentMasks: Mask[]): Uint8Array {
  const owners = new Uint8Array(image.width * image.height);
  if (garmentMasks.length === 1) return owners;
  const bestScores = new Float32Array(owners.length);
  const smoothValues = createSmoother(image, OWNERSHIP_SMOOTHING);
  garmentMasks.forEach(({ data }, garmentIndex) => {
    const scores = new Float32Array(data);
    smoothValues(scores);
    for (let index = 0; index < scores.length; index++) {
      if (scores[index] <= bestScores[index]) continue;
      bestScores[index] = scores[index];
      owners[index] = garmentIndex;
    }
  });
  return owners;
}

function getSaliencyWeight(saliency: Mask, { data }: Mask): number {
  const interior = range(0, data.length, 7).filter((index) => data[index] > 127);
  const coverage = mean(interior, (index) => Number(saliency.data[index] > 127)) ?? 0;
  return SALIENCY_WEIGHT * normalizeValue(coverage, SALIENT_COVERAGE.missed, SALIENT_COVERAGE.seen);
}

/**
 * Resolves to the pixels of each of `cellGroups`. The decoder says where a garment is, and
 * `saliency` and the colours of `image` say where it ends. A region can be empty.
 */
export async function traceGarments(
  image: RgbImage,
  saliency: Mask,
  grid: CellGrid,
  cellGroups: Region[],
): Promise<Region[]> {
  const foreground = await enlargeCells(image, {
    ...grid,
    data: Uint8Array.from(grid.foreground, (probability) => 255 * probability),
  });
  const garmentMasks = await Promise.all(
    cellGroups.map((cells) => enlargeCells(image, createMask(grid, cells))),
  );
  const owners = assignPixels(image, garmentMasks);
  const regions: Region[] = [];
  for (const [garmentIndex, garmentMask] of garmentMasks.entries()) {
    const weight = getSaliencyWeight(saliency, garmentMask);
    const data = new Uint8Array(owners.length);
    for (let index = 0; index < data.length; index++) {
      if (owners[index] !== garmentIndex) continue;
      data[index] = interpolateLinear(foreground.data[index], saliency.data[index], weight);
    }
    const mask = await refineForeground(image, { ...foreground, data });
    const pieces = findComponents(
      image,
      (index) => mask.data[index] > 0 && owners[index] === garmentIndex,
    ).filter((piece) => piece.some((index) => garmentMask.data[index] > 127));
    regions.push(joinRegions(dropFragments(pieces, MIN_PIECE_RATIO)));
  }
  return regions;
}
