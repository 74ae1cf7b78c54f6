import { useState } from 'react';
import type { Figure } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import {
  assignSlots,
  findUndershirtId,
  listSlotItems,
  type ItemsBySlot,
} from '../../utils/dressUp/outfitSlots';
import { DEFAULT_POSTURE, type Posture } from '../../utils/outfitKinds';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useItemLookup } from '../useRecords';

interface WearOptions {
  isLocked?: boolean;
  /** Puts a top under the other top. */
  isUndershirt?: boolean;
}

export interface OutfitSlots {
  itemsBySlot: ItemsBySlot;
  /** The worn items, in slot order. */
  items: Item[];
  itemIds: string[];
  /** The worn items that Shuffle keeps. */
  lockedItems: Item[];
  posture: Posture;
  /** The current avatar with `posture`. */
  figure: Figure;
  wearItem: (item: Item, options?: WearOptions) => void;
  /** Replaces the contents of every slot. The first of two tops goes under the second. */
  wearItems: (items: Item[]) => void;
  removeItems: (items: Item[]) => void;
  toggleLock: (item: Item) => void;
  setPosture: (posture: Posture) => void;
}

interface SlotState {
  itemIds: string[];
  lockedIds: string[];
  undershirtId: string | null;
}

const EMPTY_STATE: SlotState = { itemIds: [], lockedIds: [], undershirtId: null };

/**
 * The state of an `OutfitComposer`. It follows the closet: a deleted or archived item leaves its
 * slot, and an item whose category changes moves to its new slot.
 */
export function useOutfitSlots(): OutfitSlots {
  const findItems = useItemLookup();
  const { avatarTraits, bodyShape } = useCurrentAvatar();
  const [state, setState] = useState(EMPTY_STATE);
  const [posture, setPosture] = useState(DEFAULT_POSTURE);

  const itemsBySlot = assignSlots(
    findItems(state.itemIds).filter((item) => !item.isArchived),
    state.undershirtId,
  );
  const items = listSlotItems(itemsBySlot);

  const fillSlots = (
    wornItems: Item[],
    undershirtId: string | null,
    lockedIds = state.lockedIds,
  ): void => {
    const itemIds = listSlotItems(assignSlots(wornItems, undershirtId)).map(({ id }) => id);
    setState({ itemIds, undershirtId, lockedIds: lockedIds.filter((id) => itemIds.includes(id)) });
  };

  const wearItem = (item: Item, { isLocked, isUndershirt }: WearOptions = {}): void => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    const keptUndershirtId = state.undershirtId === item.id ? null : state.undershirtId;
    fillSlots(
      [...otherItems.filter(({ id }) => !isUndershirt || id !== keptUndershirtId), item],
      isUndershirt ? item.id : keptUndershirtId,
      isLocked ? [...state.lockedIds, item.id] : state.lockedIds,
    );
  };

  const toggleLock = ({ id }: Item): void => {
    const { lockedIds } = state;
    setState({
      ...state,
      lockedIds: lockedIds.includes(id)
        ? lockedIds.filter((other) => other !== id)
        : [...lockedIds, id],
    });
  };

  return {
    itemsBySlot,
    items,
    itemIds: items.map(({ id }) => id),
    lockedItems: items.filter(({ id }) => state.lockedIds.includes(id)),
    posture,
    figure: { avatarTraits, bodyShape, ...posture },
    wearItem,
    wearItems: (wornItems) => fillSlots(wornItems, findUndershirtId(wornItems)),
    removeItems: (removedItems) =>
      fillSlots(
        items.filter((item) => !removedItems.includes(item)),
        state.undershirtId,
      ),
    toggleLock,
    setPosture,
  };
}
