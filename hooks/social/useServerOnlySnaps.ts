import { useMemo } from 'react';
import type { SharedSnap } from '../../common/social';
import type { WithId } from '../../services/Database';
import { createSharedSnapStore } from '../../stores/social/sharedSnapStore';
import { useSnaps } from '../useRecords';
import { useSessionState } from '../useSession';

/** The user's snaps that friends can see but this phone does not have, newest first. */
export function useServerOnlySnaps(): WithId<SharedSnap>[] {
  const { status, records } = useSnaps();
  const { documents } = useSessionState(createSharedSnapStore);
  return useMemo(() => {
    if (status !== 'ready') return [];
    const localIds = new Set(records.map(({ id }) => id));
    return documents
      .filter(({ id }) => !localIds.has(id))
      .sort((first, second) => second.createdAt - first.createdAt);
  }, [status, records, documents]);
}
