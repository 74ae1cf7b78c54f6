import { ITEM_COLORS } from '../../common/itemColors';
import type { Item } from '../../types/records';

export interface ColorCount {
  colorName: string;
  itemCount: number;
}

const SWATCHES_BY_NAME = new Map<string | null, string>(Object.entries(ITEM_COLORS));

export function findSwatch(colorName: string | null): string | undefined {
  return SWATCHES_BY_NAME.get(colorName);
}

/** Counts `items` by color, the most frequent first. Items without a color are omitted. */
export function countColors(items: Item[]): ColorCount[] {
  const itemCounts = new Map<string, number>();
  for (const { colour } of items) {
    if (colour !== null) itemCounts.set(colour, (itemCounts.get(colour) ?? 0) + 1);
  }
  return [...itemCounts.keys()]
    .sort()
    .map((colorName) => ({ colorName, itemCount: itemCounts.get(colorName) ?? 0 }))
    .sort((first, second) => second.itemCount - first.itemCount);
}
