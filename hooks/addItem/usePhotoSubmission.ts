import { TOKENS_PER_IMAGE } from '../../common/tokens';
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

/** 'aiIfSingle' sends one photo at once, and leaves several for the user to confirm their quote. */
type Destination = 'ai' | 'aiIfSingle' | 'withoutAi';

interface PhotoSubmission {
  /** Stores `newPhotos` beside the unsent ones, then sends all to AI or to Add without AI. */
  submit: AsyncAction<[newPhotos: Photo[], destination: Destination]>;
  discard: AsyncAction<[onDiscarded: () => void]>;
}

/** What Add Item does with its photos. While the AI gate blocks them, they stay unsent. */
export function usePhotoSubmission({ allowLeave, onStored }: SubmissionCallbacks): PhotoSubmission {
  const session = useSession();
  const navigation = useAppNavigation();
  const checkAiAction = useAiGate();

  const sendToAi = async (photoCount: number): Promise<void> => {
    // A batch is quoted for all its photos, but starts with tokens for one.
    const tokenCost = TOKENS_PER_IMAGE * photoCount;
    const cost = { tokenCost, heldTokens: 0, minBalance: TOKENS_PER_IMAGE };
    if (!(await checkAiAction('cutout', cost))) return;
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
    submit: useAsyncAction(async (newPhotos: Photo[], destination: Destination) => {
      await storeUnsentPhotos(session, newPhotos);
      onStored();
      const photoIds = (await readUnsentPhotos(session)).map(({ id }) => id);
      if (destination === 'withoutAi') navigation.navigate('AddWithoutAi', { photoIds });
      else if (destination === 'ai' || photoIds.length === 1) await sendToAi(photoIds.length);
    }, 'inline'),
    discard: useAsyncAction(async (onDiscarded: () => void) => {
      await discardUnsentPhotos(session);
      onDiscarded();
    }),
  };
}
