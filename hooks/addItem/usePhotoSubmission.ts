import { getErrorCode } from '../../common/errors';
import { addBatchPhotos } from '../../stores/addItem/editBatch';
import type { Photo } from '../../types/media';
import { useAiGate } from '../aiJobs/useAiGate';
import { useStartAiJob } from '../aiJobs/useStartAiJob';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

interface SubmissionCallbacks {
  /** Called just before the screen is replaced. */
  allowLeave: () => void;
  /** Called when the screen stays, but its photos were sent or cannot be opened. */
  clearPhotos: () => void;
}

/** Sends the photos to AI and replaces the screen with their job or batch, if the gate allows it. */
export function usePhotoSubmission({
  allowLeave,
  clearPhotos,
}: SubmissionCallbacks): AsyncAction<[Photo[]]> {
  const session = useSession();
  const navigation = useAppNavigation();
  const checkAiAction = useAiGate();
  const startJob = useStartAiJob();

  const finishSubmission = (replaceScreen: () => void): void => {
    // The user has opened another screen meanwhile, and must not find the photos to send again.
    if (!navigation.isFocused()) return clearPhotos();
    allowLeave();
    replaceScreen();
  };

  const submitPhoto = async ({ uri }: Photo): Promise<void> => {
    try {
      const jobId = await startJob({ context: { kind: 'cutout' }, photoUri: uri });
      if (jobId) finishSubmission(() => navigation.replace('CutoutJob', { jobId }));
    } catch (error) {
      if (getErrorCode(error) === 'unsupportedImage') clearPhotos();
      throw error;
    }
  };

  const submitBatch = async (photos: Photo[]): Promise<void> => {
    if (!(await checkAiAction('cutout'))) return;
    await addBatchPhotos(session, photos);
    finishSubmission(() => navigation.replace('Batch'));
  };

  return useAsyncAction(
    (photos: Photo[]) => (photos.length === 1 ? submitPhoto(photos[0]) : submitBatch(photos)),
    'inline',
  );
}
