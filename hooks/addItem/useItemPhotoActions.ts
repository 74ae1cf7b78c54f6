import { replaceItemPhoto } from '../../stores/addItem/itemPhotos';
import type { Item } from '../../types/records';
import { isBeingDiscarded, isJobForItem } from '../../utils/aiJobs/jobStates';
import { useAiJobs } from '../aiJobs/useAiJob';
import { useOpenAiJob } from '../aiJobs/useOpenAiJob';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface ItemPhotoActionSet {
  replacePhoto: AsyncAction<[photoUri: string]>;
  /** Opens the item's unfinished cut-out job, or starts one. Null if no image has a background. */
  removeBackground: (() => void) | null;
  isStartingJob: boolean;
}

export function useItemPhotoActions(item: Item, onReplaced: () => void): ItemPhotoActionSet {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const openJob = useOpenAiJob('navigate');
  const unfinishedJob = useAiJobs().find(
    (job) => isJobForItem(job, item.id) && !isBeingDiscarded(job),
  );

  const replacePhoto = useAsyncAction(async (photoUri: string) => {
    await replaceItemPhoto(session, item.id, photoUri);
    onReplaced();
    showToast({ message: 'Photo replaced', tone: 'success' });
  }, 'inline');

  // An item that was cut out by hand still has its plain photo.
  const plainPhoto = [item, item.uneditedImage].find((image) => image && !image.isCutOut);
  if (!plainPhoto) return { replacePhoto, removeBackground: null, isStartingJob: false };

  const removeBackground = (): void => {
    if (unfinishedJob) return navigation.navigate('CutoutJob', { jobId: unfinishedJob.id });
    const photoUri = session.files.getUri(plainPhoto.imagePath);
    openJob.runAction({ context: { kind: 'cutout', itemId: item.id }, photoUri });
  };

  return { replacePhoto, removeBackground, isStartingJob: openJob.isRunning };
}
