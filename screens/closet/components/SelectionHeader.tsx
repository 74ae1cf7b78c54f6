import React from 'react';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import type { ItemSelection } from '../../../hooks/closet/useItemSelection';
import type { Item } from '../../../types/records';

interface SelectionHeaderProps {
  selection: ItemSelection;
  /** The items that "Select all" selects. */
  visibleItems: Item[];
}

export const SelectionHeader: React.FC<SelectionHeaderProps> = ({ selection, visibleItems }) => {
  const { selectedIds, selectedItems, selectItems, endSelection } = selection;
  const isAllSelected = visibleItems.every((item) => selectedIds?.has(item.id));
  return (
    <Header
      title={selectedItems.length > 0 ? `${selectedItems.length} selected` : 'Select items'}
      onClose={endSelection}
    >
      <Button
        variant="text"
        label={isAllSelected ? 'None' : 'All'}
        accessibilityLabel={isAllSelected ? 'Select none' : 'Select all'}
        onPress={() => selectItems(isAllSelected ? [] : [...selectedItems, ...visibleItems])}
      />
    </Header>
  );
};
