import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSnapTime, RECENT_SNAP_COUNT } from '../../common/feedOrder';
import { getOtherMemberId } from '../../common/social';
import type { Unsubscribe } from '../../types/subscription';
import { compareNewestFirst, isSnapReported, type FeedSnap } from '../../utils/social/feedSnaps';
import type { LoadStatus } from '../createRecordStore';
import type { UserSession } from '../UserSession';
import { createSnapPager, type SnapPager } from './createSnapPager';
import { createFriendshipStore, createProfileStore, createReportStore } from './friendStores';

export const FEED_PAGE_SIZE = 10;
/** A read past a friend's `recentSnapTimes` takes this share of their loaded snaps. */
const READ_AHEAD_RATIO = 0.25;
const MIN_READ_COUNT = 2;

export interface FeedState {
  /** 'failed' still lists the snaps of the friends that did load. */
  status: LoadStatus;
  /** Newest first, without those that the user has reported. */
  snaps: FeedSnap[];
  hasMore: boolean;
}

interface FeedStore extends StoreApi<FeedState> {
  /** Follows the server until the result is called. */
  connect(): Unsubscribe;
  loadMore: () => void;
  /** Retries what has failed. */
  retryLoad: () => void;
}

/** The snaps of one friend that are not loaded yet. */
interface UnloadedSnaps {
  pager: SnapPager;
  times: number[];
  /** False if `times` is one upper bound for an unknown number of snaps. */
  isExact: boolean;
}

function describeUnloadedSnaps(pager: SnapPager, recentTimes: number[] | undefined): UnloadedSnaps {
  const status = pager.getStatus();
  if (status === 'complete' || status === 'failed') return { pager, times: [], isExact: true };
  const snaps = pager.listSnaps();
  if (
    recentTimes &&
    (snaps.length < recentTimes.length || recentTimes.length < RECENT_SNAP_COUNT)
  ) {
    return { pager, times: recentTimes.slice(snaps.length), isExact: true };
  }
  const lastSnap = snaps.at(-1);
  return { pager, times: [lastSnap ? getSnapTime(lastSnap) : Infinity], isExact: false };
}

/** Starts the reads that the newest `snapCount` snaps need, and no others. */
function loadMissingSnaps(snaps: FeedSnap[], unloaded: UnloadedSnaps[], snapCount: number): void {
  const allTimes = [...snaps.map(getSnapTime), ...unloaded.flatMap(({ times }) => times)];
  const oldestTime =
    allTimes.sort((first, second) => second - first).at(snapCount - 1) ?? -Infinity;
  for (const { pager, times, isExact } of unloaded) {
    const neededCount = times.findLastIndex((time) => time >= oldestTime) + 1;
    if (neededCount === 0 || pager.getStatus() !== 'partial') continue;
    const estimatedCount = Math.max(
      MIN_READ_COUNT,
      FEED_PAGE_SIZE / unloaded.length,
      pager.listSnaps().length * READ_AHEAD_RATIO,
    );
    pager.loadPage(isExact ? neededCount : Math.floor(estimatedCount));
  }
}

/**
 * Merges the shared snaps of all friends, or lists those of `friendId`. The profiles' `recentSnapTimes`
 * tell whose snaps a page holds, so its cost does not grow with the number of friends.
 */
export function createFeedStore(session: UserSession, friendId?: string): FeedStore {
  const { database, connectivity } = session.services;
  const friendshipStore = session.getStore(createFriendshipStore);
  const profileStore = session.getStore(createProfileStore);
  const reportStore = session.getStore(createReportStore);
  const store = createStore<FeedState>(() => ({ status: 'loading', snaps: [], hasMore: false }));
  const pagersByUid = new Map<string, SnapPager>();
  let requestedCount = FEED_PAGE_SIZE;
  /** Follows `requestedCount` once a page has loaded whole, so that its cards appear in order. */
  let visibleCount = 0;

  function removePagers(isRemoved: (uid: string, pager: SnapPager) => boolean): void {
    for (const [uid, pager] of pagersByUid) {
      if (!isRemoved(uid, pager)) continue;
      pager.stopListeners();
      pagersByUid.delete(uid);
    }
  }

  /** Keeps one pager per friend who may have snaps. A suspended friend's profile lists none. */
  function updatePagers(): void {
    const profilesByUid = profileStore.getState();
    const ownerIds = friendshipStore
      .getState()
      .documents.filter(({ status }) => status === 'accepted')
      .map((friendship) => getOtherMemberId(friendship, session.user.uid))
      .filter((uid) => uid === (friendId ?? uid))
      .filter((uid) => profilesByUid[uid]?.recentSnapTimes?.length !== 0);
    removePagers((uid) => !ownerIds.includes(uid));
    for (const uid of ownerIds) {
      if (!pagersByUid.has(uid)) pagersByUid.set(uid, createSnapPager(database, uid, updateFeed));
    }
  }

  function updateFeed(): void {
    updatePagers();
    const profilesByUid = profileStore.getState();
    const reports = reportStore.getState();
    const entries = [...pagersByUid];
    const snaps = entries
      .flatMap(([, pager]) => pager.listSnaps())
      .filter((snap) => !isSnapReported(reports.documents, snap))
      .sort(compareNewestFirst);
    const unloaded = entries.map(([uid, pager]) =>
      describeUnloadedSnaps(pager, profilesByUid[uid]?.recentSnapTimes),
    );
    const listStatuses = [friendshipStore.getState().status, reports.status];
    const hasLists =
      !listStatuses.includes('loading') &&
      entries.every(([uid]) => profilesByUid[uid] !== undefined);
    if (hasLists) loadMissingSnaps(snaps, unloaded, requestedCount);

    const statuses = [...listStatuses, ...entries.map(([, pager]) => pager.getStatus())];
    const isLoading = !hasLists || statuses.includes('loading');
    if (!isLoading) visibleCount = requestedCount;
    const settledStatus = statuses.includes('failed') ? 'failed' : 'ready';
    store.setState({
      status: isLoading ? 'loading' : settledStatus,
      snaps: snaps.slice(0, visibleCount),
      hasMore: snaps.length > visibleCount || unloaded.some(({ times }) => times.length > 0),
    });
  }

  function retryLoad(): void {
    removePagers((_uid, pager) => pager.getStatus() === 'failed');
    for (const listStore of [friendshipStore, reportStore]) {
      if (listStore.getState().status === 'failed') listStore.restartListener();
    }
    updateFeed();
  }

  return {
    ...store,
    connect() {
      const subscriptions = [
        friendshipStore.subscribe(updateFeed),
        profileStore.subscribe(updateFeed),
        reportStore.subscribe(updateFeed),
        connectivity.subscribe(retryLoad),
      ];
      updateFeed();
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        removePagers(() => true);
      };
    },
    loadMore() {
      // A list asks again after every change of its rows, so a request while loading must change nothing.
      const { hasMore, status } = store.getState();
      if (!hasMore || status === 'loading') return;
      requestedCount = visibleCount + FEED_PAGE_SIZE;
      updateFeed();
    },
    retryLoad,
  };
}
