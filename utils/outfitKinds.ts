import type { Figure } from '../common/sprite/schemas';
import type { GeneratedOutfit, Outfit } from '../types/records';

export type Posture = Pick<Figure, 'pose' | 'expression'>;

export const DEFAULT_POSTURE: Posture = { pose: 'stand', expression: 'smile' };

/** False for a free combination, which has no picture. */
export function isGenerated(outfit: Outfit): outfit is GeneratedOutfit {
  return outfit.spriteConfig !== null && outfit.renderPath !== null;
}

export function getPosture(outfit: Outfit): Posture {
  const { pose, expression } = outfit.spriteConfig ?? outfit.posture ?? DEFAULT_POSTURE;
  return { pose, expression };
}

export function hasSameItems(outfit: Outfit, itemIds: string[]): boolean {
  return (
    outfit.itemIds.length === itemIds.length && itemIds.every((id) => outfit.itemIds.includes(id))
  );
}
