import type { SilhouetteOf, UpperPreset } from './presetTypes';

export const DRESS_PRESETS: Record<SilhouetteOf<'dress'>, UpperPreset> = {
  dress: {
    hemLength: 'knee',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.7,
    collar: 'scoop',
    details: [],
    skirt: { topY: 54, flare: 5, foldCount: 5 },
  },
  straightDress: {
    hemLength: 'knee',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'crew',
    details: [],
    skirt: { topY: 54, flare: 1, foldCount: 0 },
  },
  jumpsuit: {
    hemLength: 'ankle',
    sleeveLength: 'short',
    ease: 0,
    sleeveEase: 0.6,
    collar: 'vNeck',
    details: [],
    fit: 'wide',
    accentColor: '#c8b088',
  },
};
