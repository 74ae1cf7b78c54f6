import { redeemInviteCallable } from '../../common/callables/billing';
import { AppError } from '../../common/errors';
import { inviteCodeSchema } from '../../common/invitations';
import type { UserSession } from '../UserSession';

export async function redeemInvite({ services }: UserSession, typedCode: string): Promise<void> {
  const inviteCode = inviteCodeSchema.safeParse(typedCode).data;
  if (!inviteCode) throw new AppError('unknownInviteCode', 'typedCode fails inviteCodeSchema');
  await services.functions.callFunction(redeemInviteCallable, { inviteCode });
}
