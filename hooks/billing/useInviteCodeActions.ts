import { INVITE_TOKEN_COUNT } from '../../common/tokens';
import { useAccount } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface InviteCodeActions {
  inviteCode: string;
  /** Says who is rewarded when the code is used. */
  rewardText: string;
  copyCode: () => void;
  shareCode: () => void;
}

export function useInviteCodeActions(): InviteCodeActions {
  const { sharing } = useServices();
  const showToast = useToast();
  const { inviteCode, hasReachedInviteLimit } = useAccount().account;
  const copy = useAsyncAction(async () => {
    await sharing.copyText(inviteCode);
    showToast({ message: 'Invite code copied', tone: 'success' });
  });
  const share = useAsyncAction(() =>
    sharing.shareText(
      `Join me on Pixdrobe! Enter my invite code ${inviteCode} and ${hasReachedInviteLimit ? 'you' : 'we both'} get ${INVITE_TOKEN_COUNT} tokens.`,
    ),
  );
  const rewardText = `${hasReachedInviteLimit ? 'Your friend gets' : 'You both get'} ${INVITE_TOKEN_COUNT} tokens`;
  return { inviteCode, rewardText, copyCode: copy.runAction, shareCode: share.runAction };
}
