import { useEffect, useState } from 'react';
import { getUserCollectionPath } from '../../common/firestorePaths';
import { sharedSnapSchema, type SharedSnap } from '../../common/social';
import { createFeedVisitStore } from '../../stores/social/friendStores';
import { useLiveQuery, type LiveQuery } from '../useLiveQuery';
import { useSession, useSessionState } from '../useSession';

const FEED_PAGE_SIZE = 10;

export interface FriendFeed extends LiveQuery<SharedSnap> {
  /** False once the oldest snap is loaded. */
  hasMore: boolean;
  loadMore: () => void;
}

/** Returns the `publishedAt` of the friend's latest snap if the user has not seen it, else null. */
export function useUnseenSnapTime(friendId: string): number | null {
  const path = getUserCollectionPath(friendId, 'snaps');
  const query = { path, descendingField: 'publishedAt', limit: 1 };
  const publishedAt = useLiveQuery(query, sharedSnapSchema).documents[0]?.publishedAt ?? 0;
  const { status, records } = useSessionState(createFeedVisitStore);
  const seenTime = records.find(({ id }) => id === friendId)?.publishedAt ?? 0;
  return status === 'ready' && publishedAt > seenTime ? publishedAt : null;
}

/** Follows the friend's snaps, newest first, and marks them as seen. Every loaded page stays live. */
export function useFriendFeed(friendId: string): FriendFeed {
  const session = useSession();
  const [snapLimit, setSnapLimit] = useState(FEED_PAGE_SIZE);
  const path = getUserCollectionPath(friendId, 'snaps');
  // The extra document tells whether another page exists.
  const { status, documents, reload } = useLiveQuery(
    { path, descendingField: 'createdAt', limit: snapLimit + 1 },
    sharedSnapSchema,
  );

  const publishedAt = useUnseenSnapTime(friendId);
  useEffect(() => {
    if (publishedAt === null) return;
    const visitStore = session.getStore(createFeedVisitStore);
    visitStore.saveRecord({ id: friendId, publishedAt }).catch(session.services.reportError);
  }, [session, friendId, publishedAt]);

  const hasNextPage = documents.length > snapLimit;
  return {
    status,
    documents: documents.slice(0, snapLimit),
    reload,
    hasMore: hasNextPage || status === 'loading',
    loadMore() {
      if (hasNextPage) setSnapLimit(snapLimit + FEED_PAGE_SIZE);
    },
  };
}
