import type { Season } from '../types/records';

export const SEASON_DETAILS = {
  spring: { label: 'Spring', icon: 'flower-outline' },
  summer: { label: 'Summer', icon: 'sunny-outline' },
  autumn: { label: 'Autumn', icon: 'leaf-outline' },
  winter: { label: 'Winter', icon: 'snow-outline' },
} as const satisfies Record<Season, unknown>;
