import { useMemo } from 'react';
import type { LoadStatus } from '../../stores/createRecordStore';
import { createBlockedUserStore } from '../../stores/social/friendStores';
import { createPersonFromHandle, type Person } from '../../utils/social/groupFriendships';
import { useSession, useSessionState } from '../useSession';

interface BlockedPeople {
  status: LoadStatus;
  /** The most recently blocked first. */
  people: Person[];
  retryLoad: () => void;
}

export function useBlockedPeople(): BlockedPeople {
  const store = useSession().getStore(createBlockedUserStore);
  const { status, documents } = useSessionState(createBlockedUserStore);
  const people = useMemo(
    () => documents.map(({ userId, handle }) => createPersonFromHandle(userId, handle)),
    [documents],
  );
  return { status, people, retryLoad: () => store.restartListener() };
}
