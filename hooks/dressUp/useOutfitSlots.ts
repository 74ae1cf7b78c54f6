import { useState } from 'react';
import type { Expression, Figure, Pose } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import {
  assignSlots,
  listSlotItems,
  type ItemsBySlot,
  type Slot,
} from '../../utils/dressUp/outfitSlots';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useItemLookup } from '../useRecords';

export interface OutfitSlots {
  itemsBySlot: ItemsBySlot;
  /** The worn items, in slot order. */
  items: Item[];
  itemIds: string[];
  /** The worn items that Shuffle keeps. */
  lockedItems: Item[];
  /** The current avatar with the chosen pose and expression. */
  figure: Figure;
  wearItem: (item: Item, options?: { isLocked: boolean }) => void;
  /** Replaces the contents of every slot. */
  wearItems: (items: Item[]) => void;
  clearSlot: (slot: Slot) => void;
  toggleLock: (item: Item) => void;
  setPose: (pose: Pose) => void;
  setExpression: (expression: Expression) => void;
}

interface SlotEntry {
  itemId: string;
  isLocked: boolean;
}

/**
 * The state of an `OutfitComposer`. It follows the closet: a deleted or archived item leaves its
 * slot, and an item whose category changes moves to its new slot.
 */
export function useOutfitSlots(): OutfitSlots {
  const findItems = useItemLookup();
  const { avatarTraits, bodyShape } = useCurrentAvatar();
  const [entries, setEntries] = useState<SlotEntry[]>([]);
  const [pose, setPose] = useState<Pose>('stand');
  const [expression, setExpression] = useState<Expression>('smile');

  const isItemLocked = (item: Item): boolean =>
    entries.some(({ itemId, isLocked }) => isLocked && itemId === item.id);
  const itemsBySlot = assignSlots(
    findItems(entries.map(({ itemId }) => itemId)).filter((item) => !item.isArchived),
  );
  const items = listSlotItems(itemsBySlot);

  const wearItems = (wornItems: Item[], isLocked = isItemLocked): void =>
    setEntries(
      listSlotItems(assignSlots(wornItems)).map((item) => ({
        itemId: item.id,
        isLocked: isLocked(item),
      })),
    );
  const wearWithLock = (item: Item, isLocked: boolean): void =>
    wearItems([...items, item], (other) => (other.id === item.id ? isLocked : isItemLocked(other)));

  return {
    itemsBySlot,
    items,
    itemIds: items.map(({ id }) => id),
    lockedItems: items.filter(isItemLocked),
    figure: { avatarTraits, bodyShape, pose, expression },
    wearItem: (item, options) => wearWithLock(item, options?.isLocked ?? isItemLocked(item)),
    wearItems: (wornItems) => wearItems(wornItems),
    clearSlot: (slot) => wearItems(items.filter((item) => item !== itemsBySlot[slot])),
    toggleLock: (item) => wearWithLock(item, !isItemLocked(item)),
    setPose,
    setExpression,
  };
}
