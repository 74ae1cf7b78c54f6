import type { Category } from '../../common/category';
import type { Item } from '../../types/records';
import { listSlotItems, type ItemsBySlot } from './outfitSlots';

/** A page of the garment rail. 'undershirt' offers the tops again, to go under the other top. */
export type RailSection = Category | 'undershirt';

export const RAIL_SECTIONS: RailSection[] = [
  'top',
  'undershirt',
  'outer',
  'bottom',
  'dress',
  'shoes',
  'bag',
  'accessory',
];

export function getSectionCategory(section: RailSection): Category {
  return section === 'undershirt' ? 'top' : section;
}

/** Returns the section that shows the worn `item` as selected. */
export function getItemSection(item: Item, itemsBySlot: ItemsBySlot): RailSection {
  return item === itemsBySlot.undershirt ? 'undershirt' : item.category;
}

export function listWornItems(section: RailSection, itemsBySlot: ItemsBySlot): Item[] {
  return listSlotItems(itemsBySlot).filter((item) => getItemSection(item, itemsBySlot) === section);
}
