import { claimHandle } from '../../stores/account/handles';
import { useSession } from '../useSession';

export function useClaimHandle(): (handle: string) => Promise<void> {
  const session = useSession();
  return (handle) => claimHandle(session, handle);
}
