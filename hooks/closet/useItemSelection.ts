import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Item } from '../../types/records';
import { useBackButton } from './useBackButton';

export interface ItemSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectedItems: Item[];
  /** Enters selection mode with exactly `items` selected. */
  selectItems: (items: Item[]) => void;
  /** Enters selection mode if necessary. */
  toggleItem: (itemId: string) => void;
  endSelection: () => void;
}

/** Multiple selection among `items`. Android's back button and leaving the screen end it. */
export function useItemSelection(items: Item[]): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(itemId)) nextIds.add(itemId);
      return nextIds;
    });
  }, []);

  useFocusEffect(useCallback(() => endSelection, [endSelection]));
  useBackButton(selectedIds ? endSelection : null);

  return {
    selectedIds,
    selectedItems: selectedIds ? items.filter((item) => selectedIds.has(item.id)) : [],
    selectItems: (newItems) => setSelectedIds(new Set(newItems.map((item) => item.id))),
    toggleItem,
    endSelection,
  };
}
