import { createVisibilityChangeStore } from '../../stores/social/sharingStores';
import { useSessionState } from '../useSession';

/** The number of snaps whose audience will change once the server receives their queued change. */
export function useUnsentChangeCount(): number {
  const { records } = useSessionState(createVisibilityChangeStore);
  return records.filter((change) => change.visibility === 'friends' || change.isExposed).length;
}
