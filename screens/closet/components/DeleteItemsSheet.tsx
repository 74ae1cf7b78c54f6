import React, { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useDeleteItems } from '../../../hooks/closet/useItemActions';
import { useOutfits } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';
import { listOutfitsWithItems } from '../../../utils/closet/closetQuery';
import { describeItems } from '../../../utils/closet/closetTexts';
import { isGenerated } from '../../../utils/outfitKinds';
import { OutfitTileGrid } from './RecordTileGrids';

/** Further outfits are listed by name only. */
const MAX_TILE_COUNT = 6;

interface DeleteItemsSheetProps {
  items: Item[];
  onDeleted: () => void;
  onCancel: () => void;
}

/** Visible while mounted. It lists the outfits that were affected when it opened. */
export const DeleteItemsSheet: React.FC<DeleteItemsSheetProps> = ({
  items,
  onDeleted,
  onCancel,
}) => {
  const { records: outfits } = useOutfits();
  const [affectedOutfits] = useState(() =>
    listOutfitsWithItems(
      outfits,
      items.map((item) => item.id),
    ),
  );
  const deleteItems = useDeleteItems(onDeleted);
  const isSingleItem = items.length === 1;
  const outfitPhrase =
    affectedOutfits.length === 1 ? 'this outfit' : `these ${affectedOutfits.length} outfits`;
  const pictureNote = affectedOutfits.some(isGenerated)
    ? ` Generated pictures still show ${isSingleItem ? 'it' : 'them'}.`
    : '';
  const consequence =
    affectedOutfits.length > 0
      ? `${isSingleItem ? 'It' : 'They'} will come out of ${outfitPhrase}.${pictureNote}`
      : 'Your snaps stay as they are.';
  const remainingNames = affectedOutfits.slice(MAX_TILE_COUNT).map((outfit) => outfit.name);

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={`Delete ${describeItems(items)}?`}
      message={`${consequence}\nYou can’t undo this.`}
      confirmLabel={isSingleItem ? 'Delete item' : 'Delete items'}
      cancelLabel={isSingleItem ? 'Keep it' : 'Keep them'}
      isBusy={deleteItems.isRunning}
      error={deleteItems.errorMessage}
      onConfirm={() => deleteItems.runAction(items)}
      onCancel={onCancel}
    >
      {affectedOutfits.length > 0 && (
        <OutfitTileGrid isCentered outfits={affectedOutfits.slice(0, MAX_TILE_COUNT)} />
      )}
      {remainingNames.length > 0 && (
        <AppText variant="footnote" color="textSecondary" align="center">
          Also {remainingNames.join(', ')}
        </AppText>
      )}
    </ConfirmationSheet>
  );
};
