import type { Item } from '../../types/records';

export interface ColorCount {
  colorName: string;
  itemCount: number;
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
