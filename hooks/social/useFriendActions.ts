import type { ReportReason } from '../../common/social';
import {
  removeFriend,
  reportUser,
  respondToFriendRequest,
  sendFriendRequest,
  setBlocked,
} from '../../stores/social/friendActions';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Each action rejects with 'offline' instead of being queued. */
interface FriendActions {
  /** Confirms the outcome in a toast. */
  sendRequest: (handle: string) => Promise<void>;
  respondToRequest: (userId: string, isAccepted: boolean) => Promise<void>;
  removeFriend: (userId: string) => Promise<void>;
  setBlocked: (userId: string, isBlocked: boolean) => Promise<void>;
  reportUser: (userId: string, snapId: string | null, reason: ReportReason) => Promise<void>;
}

export function useFriendActions(): FriendActions {
  const session = useSession();
  const showToast = useToast();

  return {
    async sendRequest(handle) {
      const status = await sendFriendRequest(session, handle);
      const message =
        status === 'pending' ? `Request sent to @${handle}` : `You and @${handle} are now friends`;
      showToast({ tone: 'success', message });
    },
    respondToRequest: (userId, isAccepted) => respondToFriendRequest(session, userId, isAccepted),
    removeFriend: (userId) => removeFriend(session, userId),
    setBlocked: (userId, isBlocked) => setBlocked(session, userId, isBlocked),
    reportUser: (userId, snapId, reason) => reportUser(session, userId, snapId, reason),
  };
}
