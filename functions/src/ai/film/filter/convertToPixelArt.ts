import { range } from 'd3-array';
import { clusterColors, findNearestIndex, mergeClusters } from '../../appearance/colorClusters';
import { getColorDistance, type Oklab } from '../../image/oklab';
import { blurPlane, createLabImage, getColor, setColor, type LabImage } from '../labImage';
import { mergeRegions } from './mergeRegions';
import { shiftTone } from './shiftTone';
import { straightenBorders } from './straightenBorders';

const MAX_COLOR_COUNT = 36;
const SAMPLE_STRIDE = 11;
const MIN_COLOR_DISTANCE = 0.033;
const STRAIGHTENING_PASS_COUNT = 2;
/** An outline needs both a step in the palette and a steep change in the photo's lightness. */
const MIN_OUTLINE_STEP = 0.04;
const MIN_OUTLINE_CONTRAST = 0.1;
const OUTLINE_TONE = -0.13;
const MAX_DITHER_DISTANCE = 0.063;
const MAX_DITHER_CONTRAST = 0.02;

interface IndexedImage {
  palette: Oklab[];
  indexes: Uint8Array;
}

function quantizeImage(image: LabImage): IndexedImage {
  const pixelCount = image.width * image.height;
  const samples = range(0, pixelCount, SAMPLE_STRIDE).map((index) => getColor(image, index));
  const palette = mergeClusters(
    clusterColors(samples, MAX_COLOR_COUNT),
    (first, second) => getColorDistance(first, second) < MIN_COLOR_DISTANCE,
  ).map(({ center }) => center);

  // A region has one color, so its lightness serves as its key.
  const indexesByLightness = new Map<number, number>();
  const indexes = new Uint8Array(pixelCount).map((_, index) => {
    const lightness = image.planes[0][index];
    const paletteIndex =
      indexesByLightness.get(lightness) ?? findNearestIndex(palette, getColor(image, index));
    indexesByLightness.set(lightness, paletteIndex);
    return paletteIndex;
  });
  return { palette, indexes };
}

/** Quantises `image` to flat regions, outlines the dark side of strong edges and dithers soft ones. */
export function convertToPixelArt(image: LabImage): LabImage {
  const { width, height } = image;
  const { palette, indexes } = quantizeImage(mergeRegions(image));
  for (let pass = 0; pass < STRAIGHTENING_PASS_COUNT; pass++) straightenBorders(indexes, width);
  const lightness = blurPlane(image.planes[0], width, 0.7);
  const neighborSteps = [1, -1, width, -width];

  function refineColor(index: number, canDither: boolean): Oklab {
    const color = palette[indexes[index]];
    const isOutline = neighborSteps.some(
      (step) =>
        palette[indexes[index + step]][0] - color[0] > MIN_OUTLINE_STEP &&
        lightness[index + 2 * step] - lightness[index - step] > MIN_OUTLINE_CONTRAST,
    );
    if (isOutline) return shiftTone(color, OUTLINE_TONE);
    if (!canDither) return color;
    const ditherStep = neighborSteps.find(
      (step) =>
        indexes[index + 2 * step] > indexes[index] &&
        getColorDistance(palette[indexes[index + 2 * step]], color) < MAX_DITHER_DISTANCE &&
        Math.abs(lightness[index + 2 * step] - lightness[index - 2 * step]) < MAX_DITHER_CONTRAST,
    );
    return ditherStep ? palette[indexes[index + 2 * ditherStep]] : color;
  }

  const result = createLabImage(image);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const isInner = Math.min(x, y, width - 1 - x, height - 1 - y) >= 2;
      const color = isInner ? refineColor(index, (x + y) % 2 === 0) : palette[indexes[index]];
      setColor(result, index, color);
    }
  }
  return result;
}
