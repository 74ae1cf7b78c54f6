import { AppError } from '../../common/errors';
import { addPhotoItem } from '../../stores/addItem/itemPhotos';
import type { ItemDetails } from '../../utils/itemDetails';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { usePendingPhotoUri } from './usePendingPhotos';

/** Saves the pending photo `id` as an item, without AI. */
export function useAddPhotoItem(
  id: string,
  onSaved: () => void,
): { photoUri: string | undefined; save: AsyncAction<[ItemDetails]> } {
  const session = useSession();
  const photoUri = usePendingPhotoUri(id);
  const save = useAsyncAction(async (details: ItemDetails) => {
    if (!photoUri) throw new AppError('unsupportedImage', `Photo ${id} has no file`);
    await addPhotoItem(session, { id, uri: photoUri }, details);
    onSaved();
  }, 'inline');
  return { photoUri, save };
}
