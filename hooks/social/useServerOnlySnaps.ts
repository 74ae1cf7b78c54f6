import { useMemo } from 'react';
import type { SharedSnap } from '../../common/social';
import type { WithId } from '../../services/Database';
import { createSharedSnapStore } from '../../stores/social/sharingStores';
import { useSnaps } from '../useRecords';
import { useSessionState } from '../useSession';

/** The user's snaps that friends can see but this phone does not have, newest first. */
export function useServerOnlySnaps(): WithId<SharedSnap>[] {
  const { status, records } = useSnaps();
  const { documents } = useSessionState(createSharedSnapStore);
  return useMemo(() => {
    const localIds = new Set(records.map(({ id }) => id));
    return status === 'ready' ? documents.filter(({ id }) => !localIds.has(id)) : [];
  }, [status, records, documents]);
}
