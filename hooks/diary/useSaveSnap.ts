import { useState } from 'react';
import { normalizeCaption, type SnapDetails } from '../../stores/diary/editSnap';
import { saveCaptureSnap, saveFilmSnap, type SnapDraft } from '../../stores/diary/saveSnaps';
import { createSnapStore } from '../../stores/recordStores';
import type { SnapCapture } from '../../types/media';
import type { Visibility } from '../../types/records';
import { useSnapSharing } from '../social/useSnapSharing';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import type { LeaveGuard } from '../useLeaveGuard';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** What the user decides on a review screen. */
export interface SnapChoices extends SnapDetails {
  visibility: Visibility;
}

interface SaveSteps {
  snapId: string;
  storeSnap: (draft: SnapDraft) => Promise<void>;
  deleteSource?: () => Promise<void>;
}

/** Every step can be repeated after a failure, and `deleteSource` runs last. */
function useSaveSteps(
  { snapId, storeSnap, deleteSource }: SaveSteps,
  leaveGuard: LeaveGuard,
): AsyncAction<[SnapChoices]> {
  const snapStore = useSession().getStore(createSnapStore);
  const navigation = useAppNavigation();
  const sharing = useSnapSharing();
  const showToast = useToast();

  return useAsyncAction(async ({ date, wornOutfit, caption, visibility }: SnapChoices) => {
    await storeSnap({ id: snapId, date, ...wornOutfit, caption: normalizeCaption(caption) });
    if (snapStore.findRecord(snapId)?.visibility !== visibility) {
      await sharing.setVisibility(snapId, visibility);
    }
    await deleteSource?.();
    showToast({ message: 'Saved to your diary', tone: 'success' });
    leaveGuard.allowLeave();
    navigation.popTo('Tabs', { screen: 'MyPage' });
  }, 'inline');
}

/** Saves a photo or video, then opens My Page. */
export function useSaveCapture(
  capture: SnapCapture,
  leaveGuard: LeaveGuard,
): AsyncAction<[SnapChoices]> {
  const session = useSession();
  const [snapId] = useState(session.services.createId);
  return useSaveSteps(
    { snapId, storeSnap: (draft) => saveCaptureSnap(session, draft, capture) },
    leaveGuard,
  );
}

/** Saves a film's picture, deletes its job with the source photo, then opens My Page. */
export function useSaveFilm(
  film: { jobId: string; encodePng: () => Uint8Array; deleteJob: () => Promise<void> },
  leaveGuard: LeaveGuard,
): AsyncAction<[SnapChoices]> {
  const session = useSession();
  return useSaveSteps(
    {
      snapId: film.jobId,
      storeSnap: (draft) => saveFilmSnap(session, draft, film.encodePng),
      deleteSource: film.deleteJob,
    },
    leaveGuard,
  );
}
