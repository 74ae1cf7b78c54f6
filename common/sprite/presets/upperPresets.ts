import { DRESS_PRESETS } from './dressPresets';
import { OUTER_PRESETS } from './outerPresets';
import type { UpperPreset, UpperSilhouette } from './presetTypes';
import { TOP_PRESETS } from './topPresets';

export const UPPER_PRESETS: Record<UpperSilhouette, UpperPreset> = {
  ...TOP_PRESETS,
  ...OUTER_PRESETS,
  ...DRESS_PRESETS,
};
