import { deleteFailedEntry } from '../../stores/addItem/editBatch';
import { addPhotoItem } from '../../stores/addItem/itemPhotos';
import type { ItemDetails } from '../../utils/itemDetails';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

/** Saves a photo as an item without AI, in place of the batch's entry `batchEntryId` if given. */
export function useAddPhotoItem(
  batchEntryId: string | undefined,
  onSaved: () => void,
): AsyncAction<[photoUri: string, details: ItemDetails]> {
  const session = useSession();
  return useAsyncAction(async (photoUri: string, details: ItemDetails) => {
    await addPhotoItem(session, photoUri, details);
    if (batchEntryId) await deleteFailedEntry(session, batchEntryId);
    onSaved();
  }, 'inline');
}
