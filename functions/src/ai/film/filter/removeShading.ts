import { clampValue, interpolateLinear } from '../../../../../common/sprite/interpolation';
import { blurPlane, mapPlanes, type LabImage } from '../labImage';

const STRENGTH = 0.85;
/** Shading is estimated on cells of this many pixels a side. */
const CELL_SIZE = 8;
/** A change per pixel below this is lighting; a stronger one is an edge or texture. */
const MAX_SHADING_GRADIENT = 0.006;
const RELAXATION_COUNT = 120;
const OVER_RELAXATION = 1.8;
/** Pulls the shading towards 0, so that the image keeps its overall brightness. */
const SCREENING = 0.004;

interface CellGradients {
  columnCount: number;
  /** From each cell to the next one on its right, and below it. */
  rightward: Float32Array;
  downward: Float32Array;
}

/** Returns a weight per pixel: near 1 where the image changes softly, near 0 at edges. */
function findSoftAreas({ width, planes }: LabImage): Float32Array {
  const magnitudes = new Float32Array(planes[0].length);
  for (const plane of planes) {
    for (let index = 0; index < plane.length - width; index++) {
      if (index % width === width - 1) continue;
      magnitudes[index] +=
        Math.abs(plane[index + 1] - plane[index]) + Math.abs(plane[index + width] - plane[index]);
    }
  }
  return blurPlane(magnitudes, width, 1.5).map((magnitude) => {
    const squaredRatio = (magnitude / MAX_SHADING_GRADIENT) ** 2;
    return 1 / (1 + squaredRatio * squaredRatio);
  });
}

function sumSoftGradients(
  plane: Float32Array,
  width: number,
  weights: Float32Array,
): CellGradients {
  const columnCount = width / CELL_SIZE;
  const rightward = new Float32Array(plane.length / CELL_SIZE ** 2);
  const downward = rightward.slice();
  const getCell = (x: number, y: number): number =>
    Math.floor(Math.max(y, 0) / CELL_SIZE) * columnCount + Math.floor(Math.max(x, 0) / CELL_SIZE);
  for (let y = 0; y < plane.length / width - 1; y++) {
    for (let x = 0, index = y * width; x < width - 1; x++, index++) {
      const weight = weights[index] / CELL_SIZE;
      rightward[getCell(x - CELL_SIZE / 2, y)] += (plane[index + 1] - plane[index]) * weight;
      downward[getCell(x, y - CELL_SIZE / 2)] += (plane[index + width] - plane[index]) * weight;
    }
  }
  return { columnCount, rightward, downward };
}

/** Solves the screened Poisson equation: returns the cell values that best have these gradients. */
function integrateGradients({ columnCount, rightward, downward }: CellGradients): Float32Array {
  const values = new Float32Array(rightward.length);
  for (let iteration = 0; iteration < RELAXATION_COUNT; iteration++) {
    for (let cell = 0; cell < values.length; cell++) {
      const [above, below] = [cell - columnCount, cell + columnCount];
      const hasLeft = cell % columnCount > 0;
      const hasRight = cell % columnCount < columnCount - 1;
      const sum =
        (hasLeft ? values[cell - 1] + rightward[cell - 1] : 0) +
        (hasRight ? values[cell + 1] - rightward[cell] : 0) +
        (above >= 0 ? values[above] + downward[above] : 0) +
        (below < values.length ? values[below] - downward[cell] : 0);
      const count = +hasLeft + +hasRight + +(above >= 0) + +(below < values.length);
      values[cell] += OVER_RELAXATION * (sum / (count + SCREENING) - values[cell]);
    }
  }
  return values;
}

function sampleCells(values: Float32Array, columnCount: number, x: number, y: number): number {
  const column = clampValue(x / CELL_SIZE - 0.5, 0, columnCount - 1.001);
  const row = clampValue(y / CELL_SIZE - 0.5, 0, values.length / columnCount - 1.001);
  const cell = Math.floor(row) * columnCount + Math.floor(column);
  const fraction = column - Math.floor(column);
  const upper = interpolateLinear(values[cell], values[cell + 1], fraction);
  const lower = interpolateLinear(
    values[cell + columnCount],
    values[cell + columnCount + 1],
    fraction,
  );
  return interpolateLinear(upper, lower, row - Math.floor(row));
}

/** Retinex: subtracts most of the soft gradients, so that an unevenly lit wall has one color. */
export function removeShading(image: LabImage): LabImage {
  const { width } = image;
  const blurredImage = mapPlanes(image, (plane) => blurPlane(plane, width, 1));
  const weights = findSoftAreas(blurredImage);
  return mapPlanes(image, (plane, channel) => {
    const gradients = sumSoftGradients(blurredImage.planes[channel], width, weights);
    const shading = integrateGradients(gradients);
    return plane.map(
      (value, index) =>
        value -
        STRENGTH *
          sampleCells(shading, gradients.columnCount, index % width, Math.floor(index / width)),
    );
  });
}
