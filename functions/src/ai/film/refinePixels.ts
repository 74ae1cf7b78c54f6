import { findNearestColorIndex, getSquaredDistance } from '../image/yiqImage';
import type { IndexedImage } from './indexedImage';
import { listNeighborhood } from './listNeighborhood';

/** A pixel whose color fills fewer cells of its 3x3 window, itself included, is noise. */
const MIN_CLUSTER_SIZE = 3;
const OUTLINE_LUMA_STEP = 38;
const OUTLINE_DARKENING = 34;
const MAX_DITHER_DISTANCE = 32;

/** Replaces each isolated pixel with the most frequent color of its 3x3 window. */
export function removeIsolatedPixels(image: IndexedImage): IndexedImage {
  const { width, height, indices } = image;
  const cleanedIndices = indices.map((colorIndex, pixelIndex) => {
    const window = listNeighborhood(
      pixelIndex % width,
      Math.floor(pixelIndex / width),
      width,
      height,
    );
    const countMatches = (candidate: number): number =>
      window.reduce((count, index) => count + Number(indices[index] === candidate), 0);
    if (countMatches(colorIndex) >= MIN_CLUSTER_SIZE) return colorIndex;
    const matchCounts = window.map((index) => countMatches(indices[index]));
    return indices[window[matchCounts.indexOf(Math.max(...matchCounts))]];
  });
  return { ...image, indices: cleanedIndices };
}

/** Darkens the darker side of each strong edge, with an existing palette entry. */
export function drawOutlines(image: IndexedImage): IndexedImage {
  const { width, indices, palette } = image;
  const darkerIndices = palette.map(([luma, i, q]) =>
    findNearestColorIndex(palette, [luma - OUTLINE_DARKENING, i, q]),
  );
  const getLuma = (pixelIndex: number): number => palette[indices[pixelIndex]][0];
  const outlinedIndices = indices.map((colorIndex, pixelIndex) => {
    const x = pixelIndex % width;
    const brightestLuma = Math.max(
      x > 0 ? getLuma(pixelIndex - 1) : 0,
      x < width - 1 ? getLuma(pixelIndex + 1) : 0,
      pixelIndex >= width ? getLuma(pixelIndex - width) : 0,
      pixelIndex + width < indices.length ? getLuma(pixelIndex + width) : 0,
    );
    const isOutline = brightestLuma - getLuma(pixelIndex) > OUTLINE_LUMA_STEP;
    return isOutline ? darkerIndices[colorIndex] : colorIndex;
  });
  return { ...image, indices: outlinedIndices };
}

/** Adds two checkerboard rows where two tall bands of similar color meet. */
export function ditherBands(image: IndexedImage): IndexedImage {
  const { width, indices, palette } = image;
  const ditheredIndices = indices.map((upperColor, pixelIndex) => {
    const x = pixelIndex % width;
    const y = Math.floor(pixelIndex / width);
    if ((x + y) % 2 === 0 || y < 3 || y + 5 >= image.height) return upperColor;
    const getColor = (rowOffset: number): number => indices[pixelIndex + rowOffset * width];
    const lowerColor = getColor(2);
    const isSoftBoundary =
      getColor(-3) === upperColor &&
      getColor(-1) === upperColor &&
      getColor(3) === lowerColor &&
      getColor(5) === lowerColor &&
      getSquaredDistance(palette[upperColor], palette[lowerColor]) < MAX_DITHER_DISTANCE ** 2;
    return isSoftBoundary ? lowerColor : upperColor;
  });
  return { ...image, indices: ditheredIndices };
}
