import type { GarmentTraits } from '../../../functions/src/ai/models/garmentClasses';

export const PLAIN_TEE_TRAITS: GarmentTraits = {
  type: 'tee',
  pattern: 'solid',
  sleeves: 'short',
  neckline: 'round',
  cut: 'straight',
  shade: 'tinted',
  fit: 'regular',
  knit: 'smooth',
};
