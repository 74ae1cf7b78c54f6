import { useEffect } from 'react';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import {
  createSharingAttemptStore,
  type SharingAttemptsBySnapId,
} from '../../stores/social/sharingStores';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Reports a snap that the server refused to share, on whichever screen is open. */
export function useRefusedSnapToast(): void {
  const attemptStore = useSession().getStore(createSharingAttemptStore);
  const showToast = useToast();

  useEffect(() => {
    function showNewRefusals(
      attempts: SharingAttemptsBySnapId,
      previousAttempts: SharingAttemptsBySnapId,
    ): void {
      for (const [snapId, attempt] of Object.entries(attempts)) {
        if (attempt?.phase !== 'refused' || attempt === previousAttempts[snapId]) continue;
        const message = `Your snap wasn’t shared. ${ERROR_MESSAGES[attempt.errorCode]}`;
        showToast({ tone: 'error', message });
      }
    }
    // The visibility queue can finish an attempt before the first screen mounts.
    showNewRefusals(attemptStore.getState(), {});
    return attemptStore.subscribe(showNewRefusals);
  }, [attemptStore, showToast]);
}
