import type { HemLength, SleeveLength } from '../schemas';

/** The last reference row of a garment. */
export const HEM_ROWS: Record<HemLength, number> = {
  crop: 51,
  waist: 55,
  hip: 59,
  thigh: 63,
  mini: 68,
  knee: 74,
  midi: 80,
  ankle: 85,
};

/** Sleeve length in pixels along the arm. */
export const SLEEVE_ARC_LENGTHS: Record<SleeveLength, number> = {
  none: 0,
  short: 5,
  elbow: 9.5,
  long: Infinity,
};
