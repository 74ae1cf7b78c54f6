import { onSchedule } from 'firebase-functions/scheduler';
import {
  preparePurchaseCallable,
  redeemInviteCallable,
  verifyReceiptCallable,
} from '../../../common/callables/billing';
import { createCallable } from '../createCallable';
import type { FunctionMap } from '../FunctionMap';
import type { ServerContext } from '../ServerContext';
import { issueAccountToken } from './accountTokens';
import { checkDuePlans } from './checkDuePlans';
import type { ReceiptVerifierLoader } from './ReceiptVerifier';
import { redeemInvite } from './redeemInvite';
import { revokeRefundedPurchases } from './revokeRefundedPurchases';
import { verifyReceipt } from './verifyReceipt';

export interface BillingDependencies {
  loadReceiptVerifier: ReceiptVerifierLoader;
  /** The Functions secrets that the verifiers read from their environment. */
  storefrontSecretNames: string[];
}

export function createBillingFunctions(
  context: ServerContext,
  { loadReceiptVerifier, storefrontSecretNames: secrets }: BillingDependencies,
): FunctionMap {
  return {
    ...createCallable(
      preparePurchaseCallable,
      async (uid, { store }) => {
        await loadReceiptVerifier(store);
        return { accountToken: await issueAccountToken(context, uid) };
      },
      { secrets },
    ),
    ...createCallable(
      verifyReceiptCallable,
      async (uid, receipt) => ({
        outcome: await verifyReceipt(context, loadReceiptVerifier, uid, receipt),
      }),
      { secrets },
    ),
    ...createCallable(redeemInviteCallable, (uid, { inviteCode }) =>
      redeemInvite(context, uid, inviteCode),
    ),
    reconcileBilling: onSchedule(
      { schedule: 'every 5 minutes', timeoutSeconds: 300, secrets },
      async () => {
        await Promise.all([
          checkDuePlans(context, loadReceiptVerifier),
          revokeRefundedPurchases(context, loadReceiptVerifier),
        ]);
      },
    ),
  };
}
