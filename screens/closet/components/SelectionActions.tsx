import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useSetArchived } from '../../../hooks/closet/useItemActions';
import type { ItemSelection } from '../../../hooks/closet/useItemSelection';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Item } from '../../../types/records';
import { DeleteItemsSheet } from './DeleteItemsSheet';

interface SelectionActionsProps {
  selection: ItemSelection;
  /** Offers Restore instead of Archive. */
  isArchive?: boolean;
}

export const SelectionActions: React.FC<SelectionActionsProps> = ({
  selection,
  isArchive = false,
}) => {
  const navigation = useAppNavigation();
  const { selectedItems, endSelection } = selection;
  const setArchived = useSetArchived(endSelection);
  // A copy, because the selection shrinks while its items are being deleted.
  const [itemsToDelete, setItemsToDelete] = useState<Item[] | null>(null);
  const isEmpty = selectedItems.length === 0;

  return (
    <>
      <ButtonRow>
        <Button
          label="Edit"
          variant="secondary"
          size="small"
          isDisabled={isEmpty}
          onPress={() =>
            navigation.navigate('EditItems', { itemIds: selectedItems.map(({ id }) => id) })
          }
        />
        <Button
          label={isArchive ? 'Restore' : 'Archive'}
          variant="secondary"
          size="small"
          isBusy={setArchived.isRunning}
          isDisabled={isEmpty}
          onPress={() => setArchived.runAction(selectedItems, !isArchive)}
        />
        <Button
          label="Delete"
          variant="destructive"
          size="small"
          isDisabled={isEmpty || setArchived.isRunning}
          onPress={() => setItemsToDelete(selectedItems)}
        />
      </ButtonRow>
      {itemsToDelete && (
        <DeleteItemsSheet
          items={itemsToDelete}
          onDeleted={endSelection}
          onCancel={() => setItemsToDelete(null)}
        />
      )}
    </>
  );
};
