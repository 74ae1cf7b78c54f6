import { getErrorCode } from '../../common/errors';
import { addBatchPhotos } from '../../stores/addItem/editBatch';
import type { Photo } from '../../types/media';
import { useAiGate } from '../useAiGate';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useStartAiJob } from '../useStartAiJob';

interface SubmissionListeners {
  /** Called just before the screen is replaced. */
  onSubmitted: () => void;
  onUnreadablePhoto: () => void;
}

/** Sends the photos to AI and replaces the screen with their job or batch, if the gate allows it. */
export function usePhotoSubmission({
  onSubmitted,
  onUnreadablePhoto,
}: SubmissionListeners): AsyncAction<[Photo[]]> {
  const session = useSession();
  const navigation = useAppNavigation();
  const checkAiAction = useAiGate();
  const startJob = useStartAiJob();

  const submitPhoto = async ({ uri }: Photo): Promise<void> => {
    try {
      const jobId = await startJob({ context: { kind: 'cutout' }, photoUri: uri });
      if (!jobId) return;
      onSubmitted();
      if (navigation.isFocused()) navigation.replace('CutoutJob', { jobId });
    } catch (error) {
      if (getErrorCode(error) === 'unsupportedImage') onUnreadablePhoto();
      throw error;
    }
  };

  const submitBatch = async (photos: Photo[]): Promise<void> => {
    if (!(await checkAiAction('cutout'))) return;
    await addBatchPhotos(session, photos);
    onSubmitted();
    if (navigation.isFocused()) navigation.replace('Batch');
  };

  return useAsyncAction(
    (photos: Photo[]) => (photos.length === 1 ? submitPhoto(photos[0]) : submitBatch(photos)),
    'inline',
  );
}
