import type { Figure, SpriteConfig, WornGarment } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { assignSlots, listSlotItems } from './outfitSlots';
import { getPixelLook } from './pixelLook';

export function convertToGarment(item: Item): WornGarment {
  return { category: item.category, appearance: getPixelLook(item).appearance };
}

/** Dresses `figure` in those of `items` that can be worn together. Draw it with `renderSketch`. */
export function createSketchConfig(figure: Figure, items: Item[]): SpriteConfig {
  return { ...figure, garments: listSlotItems(assignSlots(items)).map(convertToGarment) };
}
