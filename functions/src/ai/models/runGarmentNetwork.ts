import { range } from 'd3-array';
import type { Sharp } from 'sharp';
import type { Size } from '../image/geometry';
import { openRgbImage, type RgbImage } from '../image/rgbImage';
import { createPrediction, TYPES_BY_CATEGORY, type Prediction } from './garmentClasses';
import { convertToPlanar, runLetterboxed } from './runModels';
import type { VisionModels } from './visionModels';

export const VIEW_SIZE: Size = { width: 160, height: 160 };
const SCENE_SIZE: Size = { width: 192, height: 256 };
const CELL_GRID_SIZE: Size = { width: 48, height: 64 };
/** The garment categories, then person, other and several. They only guide the training. */
const CATEGORY_PLANE_COUNT = Object.keys(TYPES_BY_CATEGORY).length + 3;
const VECTOR_LENGTH = 8;

/** The instance decoder's result: a grid of cells over the whole image. */
export interface CellGrid extends Size {
  /** The probability that a cell shows a garment. */
  foreground: number[];
  /** The probability that two garments meet in a cell. */
  boundary: number[];
  /** Two cells of one garment have a squared distance below 1. */
  vectors: number[][];
}

export async function classifyView(models: VisionModels, view: Sharp): Promise<Prediction> {
  const output = await runLetterboxed(models.classifier, view, VIEW_SIZE);
  let index = 0;
  return createPrediction(() => output[index++]);
}

/** The decoder reads portrait images, so a landscape one is transposed, and its cells back. */
export async function predictCells(models: VisionModels, image: RgbImage): Promise<CellGrid> {
  const isLandscape = image.width > image.height;
  const view = isLandscape ? openRgbImage(image).flip().rotate(90) : openRgbImage(image);
  const pixels = await view
    .resize({ ...SCENE_SIZE, fit: 'fill' })
    .raw()
    .toBuffer();
  const input = convertToPlanar(pixels, (value) => value / 127.5 - 1);
  const planes = await models.instanceDecoder(input, SCENE_SIZE);

  const { width, height } = CELL_GRID_SIZE;
  const offsets = range(width * height).map((cell) =>
    isLandscape ? (cell % height) * width + Math.floor(cell / height) : cell,
  );
  const readValue = (planeIndex: number, offset: number): number =>
    planes[planeIndex * offsets.length + offset];
  return {
    ...(isLandscape ? { width: height, height: width } : CELL_GRID_SIZE),
    foreground: offsets.map((offset) => readValue(0, offset)),
    boundary: offsets.map((offset) => readValue(1, offset)),
    vectors: offsets.map((offset) =>
      range(VECTOR_LENGTH).map((axis) => readValue(2 + CATEGORY_PLANE_COUNT + axis, offset)),
    ),
  };
}
