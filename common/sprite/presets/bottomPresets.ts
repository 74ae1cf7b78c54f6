import type { BottomPreset, BottomSilhouette } from './presetTypes';

export const BOTTOM_PRESETS: Record<BottomSilhouette, BottomPreset> = {
  jeans: { hemLength: 'ankle', fit: 'slim', hasCuff: true, accentColor: '#c8b088' },
  slimTrousers: { hemLength: 'ankle', fit: 'slim', accentColor: '#c8b088' },
  wideTrousers: { hemLength: 'ankle', fit: 'wide', accentColor: '#c8b088' },
  dungarees: {
    hemLength: 'ankle',
    fit: 'slim',
    hasCuff: true,
    hasBib: true,
    accentColor: '#e8c060',
  },
  leggings: { hemLength: 'ankle', fit: 'skin' },
  shorts: { hemLength: 'mini', fit: 'wide', hasCuff: true, accentColor: '#c8b088' },
  skirt: { hemLength: 'mini', skirt: { topY: 56, flare: 4, foldCount: 7 } },
  straightSkirt: { hemLength: 'knee', skirt: { topY: 56, flare: 1, foldCount: 0 } },
};
