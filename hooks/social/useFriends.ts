import { useMemo } from 'react';
import type { LoadStatus } from '../../stores/createRecordStore';
import { createFriendshipStore, createProfileStore } from '../../stores/social/friendStores';
import { groupFriendships, type FriendGroups } from '../../utils/social/groupFriendships';
import { useSession, useSessionState } from '../useSession';

interface Friends extends FriendGroups {
  status: LoadStatus;
  retryLoad: () => void;
}

export function useFriends(): Friends {
  const session = useSession();
  const { status, documents } = useSessionState(createFriendshipStore);
  const profilesByUid = useSessionState(createProfileStore);
  return useMemo(() => {
    const groups = groupFriendships(documents, profilesByUid, session.user.uid);
    const isAwaitingProfiles = status === 'ready' && groups.isIncomplete;
    return {
      ...groups,
      status: isAwaitingProfiles ? 'loading' : status,
      retryLoad: () => session.getStore(createFriendshipStore).restartListener(),
    };
  }, [status, documents, profilesByUid, session]);
}
