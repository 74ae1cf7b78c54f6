import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createFeedStore, type FeedState } from '../../stores/social/createFeedStore';
import { useSession } from '../useSession';

export interface Feed extends FeedState {
  loadMore: () => void;
  retryLoad: () => void;
}

/** Follows the shared snaps of all friends, or of `friendId`, while the component is mounted. */
export function useFeed(friendId?: string): Feed {
  const session = useSession();
  const store = useMemo(() => createFeedStore(session, friendId), [session, friendId]);
  useEffect(() => store.connect(), [store]);
  return { ...useStore(store), loadMore: store.loadMore, retryLoad: store.retryLoad };
}
