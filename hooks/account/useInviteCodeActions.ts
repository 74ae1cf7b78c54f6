import { useShareInviteCode } from '../billing/useInvitations';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface InviteCodeActions {
  inviteCode: string;
  copyCode: () => void;
  shareCode: () => void;
}

export function useInviteCodeActions(): InviteCodeActions {
  const { sharing } = useServices();
  const showToast = useToast();
  const { inviteCode } = useAccount().account;
  const copy = useAsyncAction(async () => {
    await sharing.copyText(inviteCode);
    showToast({ message: 'Invite code copied', tone: 'success' });
  });
  const share = useShareInviteCode();
  return { inviteCode, copyCode: copy.run, shareCode: share.run };
}
