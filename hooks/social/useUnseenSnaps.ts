import { useCallback, useEffect, useState } from 'react';
import { getUserCollectionPath } from '../../common/firestorePaths';
import { sharedSnapSchema } from '../../common/social';
import { FEED_PAGE_SIZE } from '../../stores/social/createFeedStore';
import {
  createFeedVisitStore,
  createReportStore,
  markSnapsSeen,
} from '../../stores/social/friendStores';
import { compareNewestFirst, isSnapReported, type FeedSnap } from '../../utils/social/feedSnaps';
import type { Person } from '../../utils/social/groupFriendships';
import { useLiveQuery } from '../useLiveQuery';
import { useSession, useSessionState } from '../useSession';

/** The `publishedAt` up to which the user has seen the friend's snaps; null while it loads. */
function useSeenTime(friendId: string): number | null {
  const { status, records } = useSessionState(createFeedVisitStore);
  return status === 'ready' ? (records.find(({ id }) => id === friendId)?.publishedAt ?? 0) : null;
}

/** Follows the last `limit` snaps that `friend` published after `seenTime`, the latest first. */
function useSnapsPublishedAfter(
  friend: Person,
  seenTime: number | null,
  limit: number,
): FeedSnap[] {
  const reports = useSessionState(createReportStore).documents;
  const value = seenTime === null ? Number.MAX_SAFE_INTEGER : seenTime + 1;
  const { documents } = useLiveQuery(
    {
      path: getUserCollectionPath(friend.uid, 'snaps'),
      filters: [{ field: 'publishedAt', operator: '>=', value }],
      descendingField: 'publishedAt',
      limit,
    },
    sharedSnapSchema,
  );
  if (friend.recentSnapTimes?.length === 0) return [];
  return documents
    .map((snap) => ({ ...snap, ownerId: friend.uid }))
    .filter((snap) => snap.publishedAt >= value && !isSnapReported(reports, snap));
}

export function useHasUnseenSnap(friend: Person): boolean {
  return useSnapsPublishedAfter(friend, useSeenTime(friend.uid), 1).length > 0;
}

export function useMarkSnapsSeen(): (friendId: string, publishedAt: number) => void {
  const session = useSession();
  return useCallback(
    (friendId, publishedAt) =>
      void markSnapsSeen(session, friendId, publishedAt).catch(session.services.reportError),
    [session],
  );
}

interface FriendSnaps {
  snaps: FeedSnap[];
  isNew: (snap: FeedSnap) => boolean;
}

/**
 * Puts the snaps that `friend` has shared since the last visit before `feedSnaps`, however old their
 * day is, and records the visit. On a first visit every snap is new, so the order stays.
 */
export function useNewSnapsFirst(friend: Person, feedSnaps: FeedSnap[]): FriendSnaps {
  const markSeen = useMarkSnapsSeen();
  const seenTime = useSeenTime(friend.uid);
  const [lastVisitTime, setLastVisitTime] = useState(seenTime);
  if (lastVisitTime === null && seenTime !== null) setLastVisitTime(seenTime);
  const newSnaps = useSnapsPublishedAfter(
    friend,
    lastVisitTime,
    lastVisitTime ? FEED_PAGE_SIZE : 1,
  );

  const latestTime = newSnaps.at(0)?.publishedAt;
  useEffect(() => {
    if (latestTime) markSeen(friend.uid, latestTime);
  }, [markSeen, friend.uid, latestTime]);

  const leadingSnaps = lastVisitTime ? [...newSnaps].sort(compareNewestFirst) : [];
  const leadingIds = new Set(leadingSnaps.map(({ id }) => id));
  return {
    snaps: [...leadingSnaps, ...feedSnaps.filter(({ id }) => !leadingIds.has(id))],
    isNew: ({ publishedAt }) => lastVisitTime !== null && publishedAt > lastVisitTime,
  };
}
