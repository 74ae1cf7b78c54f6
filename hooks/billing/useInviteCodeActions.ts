import { INVITE_TOKEN_COUNT } from '../../common/tokens';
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
  const share = useAsyncAction(() =>
    sharing.shareText(
      `Join me on Pixdrobe! Enter my invite code ${inviteCode} and we both get ${INVITE_TOKEN_COUNT} tokens.`,
    ),
  );
  return { inviteCode, copyCode: copy.run, shareCode: share.run };
}
