import { useState } from 'react';
import { AppError } from '../../common/errors';
import { addPhotoItem } from '../../stores/addItem/itemPhotos';
import type { ItemDetails } from '../../utils/itemDetails';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { usePendingPhotoLookup } from './usePendingPhotos';

export interface PhotoItemDraft extends ItemDetails {
  id: string;
  photoUri: string | undefined;
}

interface PhotoItemForm {
  /** The photos that are neither saved nor skipped. */
  drafts: PhotoItemDraft[];
  updateDrafts: (ids: string[], changes: Partial<ItemDetails>) => void;
  /** The photo stays where it waits. */
  skipDraft: (id: string) => void;
  /** Saves each draft as an item. After a failure, `drafts` holds the ones that are not saved. */
  save: AsyncAction<[]>;
}

/** The form that adds the pending photos `photoIds` without AI. */
export function usePhotoItemForm(
  photoIds: string[],
  onSaved: (itemCount: number) => void,
): PhotoItemForm {
  const session = useSession();
  const findPhotoUri = usePendingPhotoLookup();
  const [drafts, setDrafts] = useState(() =>
    photoIds.map((id): PhotoItemDraft => ({
      id,
      photoUri: findPhotoUri(id),
      name: '',
      category: 'top',
      colour: null,
    })),
  );
  const [earlierSavedCount, setEarlierSavedCount] = useState(0);

  const save = useAsyncAction(async () => {
    let savedCount = 0;
    try {
      for (const { id, photoUri, ...details } of drafts) {
        const uri = findPhotoUri(id) ?? photoUri;
        if (!uri) throw new AppError('unsupportedImage', `Photo ${id} has no file`);
        await addPhotoItem(session, { id, uri }, details);
        savedCount += 1;
      }
    } catch (error) {
      setDrafts(drafts.slice(savedCount));
      setEarlierSavedCount(earlierSavedCount + savedCount);
      throw error;
    }
    onSaved(earlierSavedCount + savedCount);
  }, 'inline');

  return {
    drafts: drafts.map((draft) => ({
      ...draft,
      photoUri: findPhotoUri(draft.id) ?? draft.photoUri,
    })),
    updateDrafts: (ids, changes) =>
      setDrafts((current) =>
        current.map((draft) => (ids.includes(draft.id) ? { ...draft, ...changes } : draft)),
      ),
    skipDraft: (id) => setDrafts((current) => current.filter((draft) => draft.id !== id)),
    save,
  };
}
