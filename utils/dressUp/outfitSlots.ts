import type { Category } from '../../common/category';
import type { Item } from '../../types/records';

export const SLOTS = ['top', 'bottom', 'shoes', 'outer', 'bag', 'accessory'] as const;
export type Slot = (typeof SLOTS)[number];
export type ItemsBySlot = Partial<Record<Slot, Item>>;

export function getSlot(category: Category): Slot {
  return category === 'dress' ? 'top' : category;
}

export function hasDress(itemsBySlot: ItemsBySlot): boolean {
  return itemsBySlot.top?.category === 'dress';
}

/** Puts each item in its slot; the last one wins. A dress and a bottom remove each other. */
export function assignSlots(items: Item[]): ItemsBySlot {
  const itemsBySlot: ItemsBySlot = {};
  for (const item of items) {
    if (item.category === 'dress') delete itemsBySlot.bottom;
    if (item.category === 'bottom' && hasDress(itemsBySlot)) delete itemsBySlot.top;
    itemsBySlot[getSlot(item.category)] = item;
  }
  return itemsBySlot;
}

/** Returns the items in the order of `SLOTS`. */
export function listSlotItems(itemsBySlot: ItemsBySlot): Item[] {
  return SLOTS.flatMap((slot) => itemsBySlot[slot] ?? []);
}
