import { range } from 'd3-array';
import { getMean } from '../image/statistics';
import { THRESHOLDS } from './thresholds';

/** Fabric detail: three channels per pixel, with a local mean of zero. */
export interface DetailField {
  width: number;
  height: number;
  values: Float32Array;
  /** 1 where `values` is defined. */
  mask: Uint8Array;
}

export interface AxisRepeat {
  /** Near 1 when the detail continues along the axis, as it does along a stripe. */
  continuity: number;
  /** Period along the axis in pixels, or 0. */
  period: number;
  /** Height of the autocorrelation peak at `period` over the preceding minimum, 0 to 2. */
  prominence: number;
}

/** One pixel in this many is read, on a lattice that covers every row and column. */
const PIXEL_STRIDE = 5;
const MAX_PERIOD = 35;
const CONTINUITY_LAGS = [4, 7, 9, 12];

export function computeAutocorrelation(field: DetailField, lagX: number, lagY: number): number {
  const { width, height, values, mask } = field;
  const endX = Math.min(width, width - lagX);
  const endY = Math.min(height, height - lagY);
  let product = 0;
  let energy = Number.EPSILON;
  for (let y = Math.max(0, -lagY); y < endY; y++) {
    for (let x = Math.max(0, -lagX) + ((2 * y) % PIXEL_STRIDE); x < endX; x += PIXEL_STRIDE) {
      const index = y * width + x;
      const laggedIndex = index + lagY * width + lagX;
      if (!mask[index] || !mask[laggedIndex]) continue;
      for (let channel = 0; channel < 3; channel++) {
        const value = values[index * 3 + channel];
        const laggedValue = values[laggedIndex * 3 + channel];
        product += value * laggedValue;
        energy += (value * value + laggedValue * laggedValue) / 2;
      }
    }
  }
  return product / energy;
}

export function measureAxisRepeat(field: DetailField, axis: 'x' | 'y'): AxisRepeat {
  const correlateAt = (lag: number, slope: number): number =>
    axis === 'x'
      ? computeAutocorrelation(field, lag, Math.round(lag * slope))
      : computeAutocorrelation(field, Math.round(lag * slope), lag);
  const continuity = Math.max(
    ...THRESHOLDS.texture.axisSlopes.map((slope) =>
      getMean(CONTINUITY_LAGS.map((lag) => correlateAt(lag, slope))),
    ),
  );
  const correlations = range(MAX_PERIOD + 1).map((lag) => correlateAt(lag, 0));
  const { minPeakCorrelation, minPeakProminence, maxPeakDeficit } = THRESHOLDS.texture;
  for (let lag = 2; lag < MAX_PERIOD; lag++) {
    const correlation = correlations[lag];
    const prominence = correlation - Math.min(...correlations.slice(0, lag));
    const minCorrelation = Math.max(
      minPeakCorrelation,
      Math.max(...correlations.slice(lag)) - maxPeakDeficit,
    );
    if (
      correlation > minCorrelation &&
      prominence > minPeakProminence &&
      correlation >= correlations[lag + 1]
    ) {
      return { continuity, period: lag, prominence };
    }
  }
  return { continuity, period: 0, prominence: 0 };
}
