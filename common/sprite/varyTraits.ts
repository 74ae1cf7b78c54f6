import { renderSprite } from './renderSprite';
import type { AvatarTraits, BodyShape } from './schemas';
import { listTraitVariations } from './traitVariations';

/** Two sprites differ visibly when this many pixels differ by `MIN_CHANNEL_DIFFERENCE` or more. */
const MIN_DIFFERING_PIXEL_COUNT = 24;
const MIN_CHANNEL_DIFFERENCE = 20;

function isVisiblyDifferent(first: Uint8Array, second: Uint8Array): boolean {
  let differingPixelCount = 0;
  for (let offset = 0; offset < first.length; offset++) {
    if (Math.abs(first[offset] - second[offset]) < MIN_CHANNEL_DIFFERENCE) continue;
    if (++differingPixelCount === MIN_DIFFERING_PIXEL_COUNT) return true;
    // Skips the remaining channels of this pixel.
    offset |= 3;
  }
  return false;
}

/**
 * Returns `traits`, or else its nearest variation, whose sprite differs visibly from the sprite of
 * every entry of `rejectedTraits`. Skin colour, facial hair and glasses never change.
 */
export function varyTraits(
  traits: AvatarTraits,
  bodyShape: BodyShape,
  rejectedTraits: readonly AvatarTraits[],
): AvatarTraits {
  const renderPixels = (avatarTraits: AvatarTraits): Uint8Array =>
    renderSprite({ avatarTraits, bodyShape, pose: 'stand', expression: 'smile', garments: [] })
      .data;
  const rejectedSprites = rejectedTraits.map(renderPixels);
  const isDistinct = (candidate: AvatarTraits): boolean => {
    const sprite = renderPixels(candidate);
    return rejectedSprites.every((rejected) => isVisiblyDifferent(sprite, rejected));
  };
  const variation = isDistinct(traits) ? traits : listTraitVariations(traits).find(isDistinct);
  if (!variation) {
    throw new RangeError(
      `No variation of traits differs from all ${rejectedTraits.length} rejectedTraits`,
    );
  }
  return variation;
}
