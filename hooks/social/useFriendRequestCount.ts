import { useStore } from 'zustand';
import { createFriendshipStore } from '../../stores/social/friendStores';
import { isReceivedRequest } from '../../utils/social/groupFriendships';
import { useSession } from '../useSession';

/** The number of friend requests that await the user's answer. */
export function useFriendRequestCount(): number {
  const session = useSession();
  return useStore(
    session.getStore(createFriendshipStore),
    ({ documents }) =>
      documents.filter((friendship) => isReceivedRequest(friendship, session.user.uid)).length,
  );
}
