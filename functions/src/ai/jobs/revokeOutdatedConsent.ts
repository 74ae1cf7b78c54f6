import { runAccountTransaction, updateAccount } from '../../accounts/lockAccount';
import type { ServerContext } from '../../ServerContext';

/**
 * Withdraws a consent that was not given for `recipientName`. The job that follows is then refused
 * with 'consentRequired', and the app asks again. A null `recipientName` needs no new consent.
 */
export async function revokeOutdatedConsent(
  context: ServerContext,
  uid: string,
  recipientName: string | null,
): Promise<void> {
  if (recipientName === null) return;
  await runAccountTransaction(context, uid, (account) => {
    const { aiConsentVersion, aiConsentRecipient } = account.data;
    if (aiConsentVersion !== null && aiConsentRecipient !== recipientName) {
      updateAccount(account, { aiConsentVersion: null });
    }
  });
}
