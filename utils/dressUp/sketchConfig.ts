import { arrangeLayers } from '../../common/sprite/layers';
import { simplifyGarment } from '../../common/sprite/renderSketch';
import type { Figure, SpriteConfig } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { assignSlots, convertToGarment, listSlotItems } from './outfitSlots';

/** Dresses `figure` in those of `items` that can be worn together. Draw it with `renderSketch`. */
export function createSketchConfig(figure: Figure, items: Item[]): SpriteConfig {
  const garments = listSlotItems(assignSlots(items)).map(convertToGarment).map(simplifyGarment);
  return { ...figure, garments: arrangeLayers(garments) };
}
