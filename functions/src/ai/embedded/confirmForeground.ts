import { mean, sum } from 'd3-array';
import { interpolateLinear } from '../../../../common/sprite/interpolation';
import { openMask, readMask, type Mask, type Region } from '../image/masks';
import { openRgbImage, readRgbImage, type RgbImage } from '../image/rgbImage';
import { predictForeground } from '../models/runModels';
import type { VisionModels } from '../models/visionModels';
import { createColorHistogram } from './colorHistogram';
import { findForegroundRegions } from './findSubjects';

/** Probabilities (0 to 255) in this range are undecided. */
const UNDECIDED_RANGE = { min: 12, max: 243 };
/** The outline of a clear mask amounts to about half of this. */
const MAX_UNCERTAINTY = 0.16;
/** Background in the garment's colours, above this share of its area, suggests a missed sleeve. */
const MAX_STRAY_FABRIC_RATIO = 0.055;
/** A colour of the garment is this many times as frequent in it as in the background. */
const MIN_FABRIC_FREQUENCY_RATIO = 3;
const BITS_PER_CHANNEL = 3;
const SAMPLE_STRIDE = 7;
/** Added to each side, as a fraction of the image's size. */
const PADDING_FRACTION = 0.2;
/** The padded view replaces the first when its uncertainty is below this share of the first's. */
const DECISIVE_UNCERTAINTY_RATIO = 0.7;
const PADDED_VIEW_WEIGHT = 1 / 3;
/** A padded view that covers less of a subject of the first view has overlooked that subject. */
const MIN_SUBJECT_COVERAGE = 0.5;

/** Returns the undecided share of the pixels that are not clearly background. */
function measureUncertainty({ data }: Mask): number {
  let candidateCount = 0;
  let undecidedCount = 0;
  for (let index = 0; index < data.length; index++) {
    if (data[index] <= UNDECIDED_RANGE.min) continue;
    candidateCount++;
    if (data[index] < UNDECIDED_RANGE.max) undecidedCount++;
  }
  return candidateCount === 0 ? 1 : undecidedCount / candidateCount;
}

function hasStrayFabric(image: RgbImage, { data }: Mask): boolean {
  const inside: Region = [];
  const outside: Region = [];
  for (let index = 0; index < data.length; index += SAMPLE_STRIDE) {
    if (data[index] > 127) inside.push(index);
    else if (data[index] <= UNDECIDED_RANGE.min) outside.push(index);
  }
  const insideHistogram = createColorHistogram(image, inside, BITS_PER_CHANNEL);
  const fabricShare = sum(createColorHistogram(image, outside, BITS_PER_CHANNEL), (share, bin) =>
    insideHistogram[bin] > MIN_FABRIC_FREQUENCY_RATIO * share ? share : 0,
  );
  return fabricShare * outside.length > MAX_STRAY_FABRIC_RATIO * inside.length;
}

async function predictPaddedForeground(models: VisionModels, image: RgbImage): Promise<Mask> {
  const { width, height } = image;
  const left = Math.round(width * PADDING_FRACTION);
  const top = Math.round(height * PADDING_FRACTION);
  const paddedImage = await readRgbImage(
    openRgbImage(image).extend({ left, right: left, top, bottom: top, extendWith: 'copy' }),
  );
  const foreground = await predictForeground(models, paddedImage);
  return readMask(openMask(foreground).extract({ left, top, width, height }));
}

function coversSubjects({ data }: Mask, foreground: Mask): boolean {
  return findForegroundRegions(foreground).every(
    (region) => (mean(region, (index) => Number(data[index] > 127)) ?? 0) >= MIN_SUBJECT_COVERAGE,
  );
}

/**
 * Resolves to `foreground` when it is clear and complete. Otherwise runs the model again on a
 * padded `image`, since it often misses the parts of a garment that are near the frame. A padded
 * view that loses a garment is discarded.
 */
export async function confirmForeground(
  models: VisionModels,
  image: RgbImage,
  foreground: Mask,
): Promise<Mask> {
  const uncertainty = measureUncertainty(foreground);
  if (uncertainty <= MAX_UNCERTAINTY && !hasStrayFabric(image, foreground)) return foreground;
  const paddedView = await predictPaddedForeground(models, image);
  if (!coversSubjects(paddedView, foreground)) return foreground;
  if (measureUncertainty(paddedView) < DECISIVE_UNCERTAINTY_RATIO * uncertainty) return paddedView;
  const data = foreground.data.map((value, index) =>
    interpolateLinear(value, paddedView.data[index], PADDED_VIEW_WEIGHT),
  );
  return { ...foreground, data };
}
