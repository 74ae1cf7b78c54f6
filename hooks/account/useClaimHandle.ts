import { claimHandle } from '../../stores/account/handles';
import { saveSignUpInvite } from '../../stores/billing/signUpInvite';
import { useSession } from '../useSession';

/** `inviteCode` is stored first, so that it survives a lost connection or a restart. */
export function useClaimHandle(): (handle: string, inviteCode: string) => Promise<void> {
  const session = useSession();
  return async (handle, inviteCode) => {
    await saveSignUpInvite(session, inviteCode);
    await claimHandle(session, handle);
  };
}
