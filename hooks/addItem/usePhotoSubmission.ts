import {
  discardUnsentPhotos,
  queueUnsentPhotos,
  readUnsentPhotos,
  sendUnsentPhoto,
  storeUnsentPhotos,
} from '../../stores/addItem/unsentPhotos';
import type { Photo } from '../../types/media';
import { useAiGate } from '../aiJobs/useAiGate';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

interface SubmissionCallbacks {
  /** Called just before the screen is replaced. */
  allowLeave: () => void;
  /** Called once the new photos are in the app's storage. */
  onStored: () => void;
}

interface PhotoSubmission {
  /** Stores `newPhotos` beside the unsent ones, then sends all to AI or to Add without AI. */
  submit: AsyncAction<[newPhotos: Photo[], destination: 'ai' | 'withoutAi']>;
  discard: AsyncAction<[onDiscarded: () => void]>;
}

/** What Add Item does with its photos. While the AI gate blocks them, they stay unsent. */
export function usePhotoSubmission({ allowLeave, onStored }: SubmissionCallbacks): PhotoSubmission {
  const session = useSession();
  const navigation = useAppNavigation();
  const checkAiAction = useAiGate();

  const sendToAi = async (): Promise<void> => {
    if (!(await checkAiAction('cutout'))) return;
    const photos = await readUnsentPhotos(session);
    const isSinglePhoto = photos.length === 1;
    await (isSinglePhoto ? sendUnsentPhoto(session, photos[0]) : queueUnsentPhotos(session));
    // The user may have opened another screen meanwhile.
    if (!navigation.isFocused()) return;
    allowLeave();
    if (isSinglePhoto) navigation.replace('CutoutJob', { jobId: photos[0].id });
    else navigation.replace('Batch');
  };

  return {
    submit: useAsyncAction(async (newPhotos: Photo[], destination: 'ai' | 'withoutAi') => {
      await storeUnsentPhotos(session, newPhotos);
      onStored();
      if (destination === 'ai') return sendToAi();
      const photos = await readUnsentPhotos(session);
      navigation.navigate('AddWithoutAi', { photoIds: photos.map(({ id }) => id) });
    }, 'inline'),
    discard: useAsyncAction(async (onDiscarded: () => void) => {
      await discardUnsentPhotos(session);
      onDiscarded();
    }),
  };
}
