import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createSharedSnapStore } from '../../stores/social/sharedSnapStore';
import { useSession } from '../useSession';

/** Keeps the server's state of the user's snap `snapId` current while the component is mounted. */
export function useSharedSnapUpdates(snapId: string): void {
  const store = useSession().getStore(createSharedSnapStore);
  const isOutsideQuery = useStore(store, ({ documents, queryStartMs }) =>
    documents.some(({ id, publishedAt }) => id === snapId && publishedAt < queryStartMs),
  );
  useEffect(
    () => (isOutsideQuery ? store.watchSnap(snapId) : undefined),
    [store, snapId, isOutsideQuery],
  );
}
