import { useMemo } from 'react';
import { deleteSnap, setSnapVisibility } from '../../stores/social/visibilityChanges';
import type { Visibility } from '../../types/records';
import { useSession } from '../useSession';

/** Both functions resolve once the change is stored on the phone and queued, also while offline. */
interface SnapSharing {
  setVisibility: (snapId: string, visibility: Visibility) => Promise<void>;
  deleteSnap: (snapId: string) => Promise<void>;
}

export function useSnapSharing(): SnapSharing {
  const session = useSession();
  return useMemo(
    () => ({
      setVisibility: (snapId, visibility) => setSnapVisibility(session, snapId, visibility),
      deleteSnap: (snapId) => deleteSnap(session, snapId),
    }),
    [session],
  );
}
