import type { Figure, WornGarment } from '../../common/sprite/schemas';
import { hasSameTraits } from '../../common/traitCorrections';
import type { Item, Outfit } from '../../types/records';
import { hasSameItems, isGenerated } from '../outfitKinds';
import { hasSameBodyShape } from './hasSameBodyShape';
import { convertToGarment } from './outfitSlots';

/** Omits the layering flags, which follow from the order. */
function serializeGarments(garments: WornGarment[]): string {
  return JSON.stringify(garments.map(({ category, appearance }) => [category, appearance]));
}

/** Returns the outfit of `items` whose picture equals the one that Generate would charge for. */
export function findOutfitOfPicture(
  outfits: Outfit[],
  figure: Figure,
  items: Item[],
): Outfit | undefined {
  if (items.length === 0) return undefined;
  const itemIds = items.map(({ id }) => id);
  const serializedGarments = serializeGarments(items.map(convertToGarment));
  return outfits
    .filter(isGenerated)
    .filter((outfit) => hasSameItems(outfit, itemIds))
    .find(
      ({ spriteConfig }) =>
        spriteConfig.pose === figure.pose &&
        spriteConfig.expression === figure.expression &&
        hasSameTraits(spriteConfig.avatarTraits, figure.avatarTraits) &&
        hasSameBodyShape(spriteConfig.bodyShape, figure.bodyShape) &&
        serializeGarments(spriteConfig.garments) === serializedGarments,
    );
}
