import { useStore } from 'zustand';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import {
  createSharingAttemptStore,
  createVisibilityChangeStore,
} from '../../stores/social/sharingStores';
import type { Snap, Visibility } from '../../types/records';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';
import { useSharedSnapUpdates } from './useSharedSnapUpdates';

export interface SharingStatus {
  /** The owner's latest choice. */
  visibility: Visibility;
  /** How far that choice is from the server. 'offline' and 'retrying' both mean queued. */
  phase: 'confirmed' | 'sending' | 'offline' | 'retrying';
  /** True while only a new day or caption is queued. */
  isEdit: boolean;
  /** From 0 to 1. */
  uploadProgress: number;
  /** Why the server refused to share the snap. */
  errorMessage: string | null;
}

export function useSharingStatus(snap: Pick<Snap, 'id' | 'visibility'>): SharingStatus {
  const session = useSession();
  const isOnline = useIsOnline();
  useSharedSnapUpdates(snap.id);
  const change = useStore(session.getStore(createVisibilityChangeStore), ({ records }) =>
    records.find(({ id }) => id === snap.id),
  );
  const attempt = useStore(
    session.getStore(createSharingAttemptStore),
    (attemptsBySnapId) => attemptsBySnapId[snap.id],
  );

  function getPhase(): SharingStatus['phase'] {
    if (!change || (change.visibility === 'private' && !change.isExposed)) return 'confirmed';
    if (!isOnline) return 'offline';
    return attempt?.phase === 'retrying' ? 'retrying' : 'sending';
  }

  return {
    visibility: change?.visibility ?? snap.visibility,
    phase: getPhase(),
    isEdit: change?.isEdit ?? false,
    uploadProgress: attempt?.phase === 'sending' ? attempt.uploadProgress : 0,
    errorMessage: attempt?.phase === 'refused' ? ERROR_MESSAGES[attempt.errorCode] : null,
  };
}
