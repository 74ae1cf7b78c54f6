import type { Region } from '../image/masks';
import type { RgbImage } from '../image/rgbImage';
import { createColorHistogram } from './colorHistogram';

export const EVIDENCE_BITS_PER_CHANNEL = 4;
/** Added to each bin's share, so that a rare colour is evidence for neither side. */
const HISTOGRAM_SMOOTHING = 0.0002;
/** The floor beside the garment is darker or brighter than the floor at the photo's border. */
const ILLUMINATION_GAINS = [0.8, 1, 1.25];
const INTERIOR_WEIGHT = 0.3;
/** The assumed share of floor among the foreground samples. */
const CONTAMINATION_FRACTION = 0.15;

export interface ColorSamples {
  foreground: Region;
  /** Background near the edges of the photo. */
  border: Region;
  /** The remaining background. */
  interior: Region;
}

function isGreyBin(bin: number): boolean {
  const levelCount = 1 << EVIDENCE_BITS_PER_CHANNEL;
  return bin % (levelCount ** 2 + levelCount + 1) === 0;
}

/** Returns, per bin of `getColorBin`, the log likelihood ratio of foreground to background. */
export function computeColorEvidence(image: RgbImage, samples: ColorSamples): Float32Array {
  const createHistogram = (region: Region, gains?: number[]): Float32Array =>
    createColorHistogram(image, region, EVIDENCE_BITS_PER_CHANNEL, gains);
  const border = createHistogram(samples.border, ILLUMINATION_GAINS);
  const interior = createHistogram(samples.interior);
  const interiorWeight = samples.interior.length > 0 ? INTERIOR_WEIGHT : 0;
  return createHistogram(samples.foreground).map((share, bin) => {
    // A stripe often shares a grey with the floor by chance, and seldom a hue.
    const floorShare = isGreyBin(bin) ? 0 : CONTAMINATION_FRACTION * border[bin];
    const foregroundShare = Math.max(0, share - floorShare);
    const backgroundShare = border[bin] + interiorWeight * (interior[bin] - border[bin]);
    return Math.log(
      (foregroundShare + HISTOGRAM_SMOOTHING) / (backgroundShare + HISTOGRAM_SMOOTHING),
    );
  });
}
