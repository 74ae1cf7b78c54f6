import { useEffect } from 'react';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { createSharingAttemptStore } from '../../stores/social/sharingStores';
import { startSocialSync } from '../../stores/social/startSocialSync';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Runs the visibility queue, and reports a refused snap on whichever screen is open. */
export function useSocialSync(): void {
  const session = useSession();
  const showToast = useToast();

  useEffect(() => {
    startSocialSync(session);
    return session.getStore(createSharingAttemptStore).subscribe((attempts, previousAttempts) => {
      for (const [snapId, attempt] of Object.entries(attempts)) {
        if (attempt?.phase !== 'refused' || attempt === previousAttempts[snapId]) continue;
        const message = `Your snap wasn’t shared. ${ERROR_MESSAGES[attempt.errorCode]}`;
        showToast({ tone: 'error', message });
      }
    });
  }, [session, showToast]);
}
