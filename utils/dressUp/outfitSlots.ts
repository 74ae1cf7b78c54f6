import { getLayer, type Layer } from '../../common/sprite/layers';
import type { WornGarment } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import { getPixelLook } from './pixelLook';

/** From head to toe. The undershirt precedes the top, which is how a list of items marks it. */
export const SLOTS = [
  'hat',
  'glasses',
  'scarf',
  'neckwear',
  'outer',
  'undershirt',
  'top',
  'dress',
  'belt',
  'bottom',
  'tights',
  'bag',
  'shoes',
] as const satisfies Layer[];
export type ItemsBySlot = Partial<Record<Layer, Item>>;

const SLOTS_UNDER_DRESS: Layer[] = ['undershirt', 'top', 'bottom'];

export function convertToGarment(item: Item): WornGarment {
  return { category: item.category, appearance: getPixelLook(item).appearance };
}

export function getSlot(item: Item): Layer {
  return getLayer(convertToGarment(item));
}

/** True if one item cannot be worn with the other: they share a slot, or a dress covers it. */
export function areSlotsExclusive(first: Layer, second: Layer): boolean {
  return (
    first === second ||
    (first === 'dress' && SLOTS_UNDER_DRESS.includes(second)) ||
    (second === 'dress' && SLOTS_UNDER_DRESS.includes(first))
  );
}

/** Returns the ID of the first of two or more tops. */
export function findUndershirtId(items: Item[]): string | null {
  const tops = items.filter(({ category }) => category === 'top');
  return tops.length > 1 ? tops[0].id : null;
}

/** Puts each item in its slot. A later item removes the earlier ones that it excludes. */
export function assignSlots(items: Item[], undershirtId = findUndershirtId(items)): ItemsBySlot {
  const itemsBySlot: ItemsBySlot = {};
  for (const item of items) {
    const slot = item.id === undershirtId && item.category === 'top' ? 'undershirt' : getSlot(item);
    for (const otherSlot of SLOTS) {
      if (areSlotsExclusive(slot, otherSlot)) delete itemsBySlot[otherSlot];
    }
    itemsBySlot[slot] = item;
  }
  return itemsBySlot;
}

/** Returns the IDs that the slots hold after being filled with `items`. */
export function listWearableIds(items: Item[]): string[] {
  return listSlotItems(assignSlots(items.filter((item) => !item.isArchived))).map(({ id }) => id);
}

/** Returns the items in the order of `SLOTS`. */
export function listSlotItems(itemsBySlot: ItemsBySlot): Item[] {
  return SLOTS.flatMap((slot) => itemsBySlot[slot] ?? []);
}
