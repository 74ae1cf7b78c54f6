import { z } from 'zod';
import { inviteCodeSchema } from '../../common/invitations';
import { getErrorCode } from '../../common/errors';
import { redeemInvite } from '../../stores/billing/redeemInvite';
import { INVITE_REDEEMED_MESSAGE } from '../../utils/billing/purchaseTexts';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

const inviteFormSchema = z.object({ inviteCode: inviteCodeSchema });

export function useInviteForm(onRedeemed: () => void): ServerForm<{ inviteCode: string }> {
  const session = useSession();
  const showToast = useToast();
  return useServerForm({
    schema: inviteFormSchema,
    defaultValues: { inviteCode: '' },
    sendValues: async ({ inviteCode }) => {
      await redeemInvite(session, inviteCode);
      showToast({ message: INVITE_REDEEMED_MESSAGE, tone: 'success' });
      onRedeemed();
    },
  });
}

/** Redeems the optional code of the sign-up. It never rejects; a toast reports the outcome. */
export function useSignUpInvite(): (typedCode: string) => Promise<void> {
  const session = useSession();
  const showToast = useToast();
  return async (typedCode) => {
    if (typedCode.trim() === '') return;
    try {
      await redeemInvite(session, typedCode);
      showToast({ message: INVITE_REDEEMED_MESSAGE, tone: 'success' });
    } catch (error) {
      const message =
        getErrorCode(error) === 'inviteAlreadyRedeemed'
          ? 'You’re in! You’ve used an invite code before, so this one wasn’t needed.'
          : 'You’re in, but that invite code didn’t work. Tap your tokens to try again.';
      showToast({ message, tone: 'info' });
    }
  };
}
