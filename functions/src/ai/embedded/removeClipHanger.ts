import { max, median, min, range } from 'd3-array';
import type { Rectangle } from '../image/geometry';
import { createMask, getBoundingRectangle, type Mask, type Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { createColorHistogram, getColorBin } from './colorHistogram';

// Lengths, as fractions of the garment's width.
const MAX_CLIP_RADIUS = 0.06;
const WAIST_SMOOTHING_RADIUS = 0.2;
/** A taller bump is a strap, as on dungarees. */
const CLIP_HEIGHT = { min: 0.04, max: 0.18 };
const MAX_CLIP_OFFSET = 0.05;
const MAX_BAR_HEIGHT = 0.08;
/** Longer than a bar is thick, since a dark bar has the colour of dark fabric. */
const FABRIC_RUN_LENGTH = 0.07;

/** The share of the columns that the clips and the hook's socket cover at least. */
const MIN_CLIP_COLUMN_FRACTION = 0.05;
/** Share of the garment's height, from its top, that can hold a hanger. */
const MAX_HANGER_HEIGHT = 0.25;
const BITS_PER_CHANNEL = 4;
const MIN_FABRIC_RUN_FRACTION = 0.7;
const MIN_FABRIC_BIN_SHARE = 0.006;

/** Applies `reduceWindow` to the values within `radius` of each. */
function filterValues(
  values: number[],
  radius: number,
  reduceWindow: (window: number[]) => number | undefined,
): number[] {
  return values.map(
    (value, index) =>
      reduceWindow(values.slice(Math.max(0, index - radius), index + radius + 1)) ?? value,
  );
}

/** Returns the first row of `mask` in each column of `bounds`. */
function findTopRows(mask: Mask, { left, top, width, height }: Rectangle): number[] {
  const rows = range(top, top + height);
  return range(left, left + width).map(
    (x) => rows.find((y) => mask.data[y * mask.width + x] > 0) ?? top + height,
  );
}

/** Moves each of `startRows` down to the first run of the fabric's colours, at most past a bar. */
function findFabricRows(
  image: RgbImage,
  region: Region,
  bounds: Rectangle,
  startRows: number[],
): number[] {
  const barHeight = Math.round(MAX_BAR_HEIGHT * bounds.width);
  const fabric = region.filter((index) => index / image.width > bounds.top + 2 * barHeight);
  const histogram = createColorHistogram(image, fabric, BITS_PER_CHANNEL);
  const runOffsets = range(Math.ceil(FABRIC_RUN_LENGTH * bounds.width));
  const isFabric = (x: number, y: number): boolean =>
    histogram[getColorBin(image, y * image.width + x, BITS_PER_CHANNEL)] > MIN_FABRIC_BIN_SHARE;
  const startsRun = (x: number, y: number): boolean =>
    isFabric(x, y) &&
    runOffsets.filter((offset) => isFabric(x, y + offset)).length >=
      MIN_FABRIC_RUN_FRACTION * runOffsets.length;
  return startRows.map(
    (startRow, column) =>
      range(startRow, startRow + barHeight).find((y) => startsRun(bounds.left + column, y)) ??
      startRow + barHeight,
  );
}

/**
 * Returns `region`, a skirt or trousers, without the part of a clip hanger above its waistband. A
 * waistband is smooth, so narrow bumps in the upper outline reveal a hanger.
 */
export function removeClipHanger(image: RgbImage, region: Region): Region {
  const bounds = getBoundingRectangle(image, region);
  const radius = Math.round(MAX_CLIP_RADIUS * bounds.width);
  const topRows = findTopRows(createMask(image, region), bounds);
  // A morphological opening of the outline.
  const smoothRows = filterValues(filterValues(topRows, radius, max), radius, min);
  const clipColumnCount = topRows.filter((row, column) => {
    const offset = (row - bounds.top) / bounds.width;
    const height = (smoothRows[column] - row) / bounds.width;
    return offset < MAX_CLIP_OFFSET && height > CLIP_HEIGHT.min && height < CLIP_HEIGHT.max;
  }).length;
  if (clipColumnCount < MIN_CLIP_COLUMN_FRACTION * bounds.width) return region;

  // The median bridges the clips that overlap the fabric, which would otherwise leave notches.
  const waistRows = filterValues(
    findFabricRows(image, region, bounds, smoothRows),
    Math.round(WAIST_SMOOTHING_RADIUS * bounds.width),
    median,
  );
  const lowestRow = bounds.top + MAX_HANGER_HEIGHT * bounds.height;
  return region.filter(
    (index) =>
      index / image.width >= Math.min(lowestRow, waistRows[(index % image.width) - bounds.left]),
  );
}
