import { useEffect } from 'react';
import { z } from 'zod';
import { inviteCodeSchema } from '../../common/invitations';
import { redeemInvite } from '../../stores/billing/redeemInvite';
import { redeemSignUpInvite, type InviteOutcome } from '../../stores/billing/signUpInvite';
import { INVITE_REDEEMED_MESSAGE } from '../../utils/billing/purchaseTexts';
import { useServerForm, type ServerForm } from '../useServerForm';
import { useSession } from '../useSession';
import { useToast, type ToastMessage } from '../useToast';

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

const TOASTS_BY_OUTCOME: Partial<Record<InviteOutcome, ToastMessage>> = {
  redeemed: { message: INVITE_REDEEMED_MESSAGE, tone: 'success' },
  postponed: {
    message: 'We can’t reach Pixdrobe. We saved your invite code and will keep trying.',
    tone: 'info',
  },
  inviteAlreadyRedeemed: { message: 'You’ve already had your invitation gift.', tone: 'info' },
};
const REFUSAL_TOAST: ToastMessage = {
  message: 'You’re in, but that invite code didn’t work. Tap your tokens to try again.',
  tone: 'info',
};

/** Redeems the code that was entered at sign-up. A toast reports the outcome. */
export function useSignUpInvite(): void {
  const session = useSession();
  const showToast = useToast();
  useEffect(() => {
    redeemSignUpInvite(session, (outcome) =>
      showToast(TOASTS_BY_OUTCOME[outcome] ?? REFUSAL_TOAST),
    ).catch(session.services.reportError);
  }, [session, showToast]);
}
