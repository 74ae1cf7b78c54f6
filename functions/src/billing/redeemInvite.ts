import { AppError } from '../../../common/errors';
import { MAX_INVITE_REWARD_COUNT } from '../../../common/invitations';
import { INVITE_TOKEN_COUNT } from '../../../common/tokens';
import { getAccountReference, getInviteCodeReference } from '../accounts/accountDocuments';
import {
  createLockedAccount,
  runAccountTransaction,
  updateAccount,
  type LockedAccount,
} from '../accounts/lockAccount';
import type { ServerContext } from '../ServerContext';
import { appendLedgerEntries } from '../tokens/ledger';
import { getBillingAccounts } from './billingDocuments';

function grantInviteReward(account: LockedAccount): void {
  appendLedgerEntries(account, [
    { kind: 'permanent', delta: INVITE_TOKEN_COUNT, reason: 'invite', refId: null },
  ]);
}

/**
 * Rewards `uid`, and the owner of `inviteCode` up to `MAX_INVITE_REWARD_COUNT` times. `inviteCode`
 * has passed `inviteCodeSchema`.
 */
export function redeemInvite(
  context: ServerContext,
  uid: string,
  inviteCode: string,
): Promise<void> {
  const { firestore } = context;
  const billingAccounts = getBillingAccounts(firestore);
  return runAccountTransaction(context, uid, async (invitee) => {
    const { transaction } = invitee;
    if (invitee.data.hasRedeemedInvite) {
      throw new AppError('inviteAlreadyRedeemed', `uid ${uid} has redeemed an invite code`);
    }
    if (invitee.data.inviteCode === inviteCode) {
      throw new AppError('ownInviteCode', `inviteCode ${inviteCode} belongs to uid ${uid}`);
    }
    const owner = (await transaction.get(getInviteCodeReference(firestore, inviteCode))).data();
    const snapshot = owner && (await transaction.get(getAccountReference(firestore, owner.uid)));
    if (!snapshot?.exists) {
      throw new AppError('unknownInviteCode', `inviteCode ${inviteCode} has no account`);
    }
    const inviterUid = snapshot.id;
    const inviterBilling = (await transaction.get(billingAccounts.doc(inviterUid))).data();
    if (inviterBilling?.inviterUid === uid) {
      throw new AppError('mutualInvite', `uid ${uid} invited uid ${inviterUid}`);
    }

    transaction.set(billingAccounts.doc(uid), { inviterUid }, { merge: true });
    updateAccount(invitee, { hasRedeemedInvite: true });
    grantInviteReward(invitee);

    const inviteRewardCount = (inviterBilling?.inviteRewardCount ?? 0) + 1;
    const inviter = createLockedAccount(context, transaction, snapshot);
    if (inviteRewardCount >= MAX_INVITE_REWARD_COUNT) {
      updateAccount(inviter, { hasReachedInviteLimit: true });
    }
    if (inviteRewardCount > MAX_INVITE_REWARD_COUNT) return;
    transaction.set(billingAccounts.doc(inviterUid), { inviteRewardCount }, { merge: true });
    grantInviteReward(inviter);
  });
}
