import { randomInt } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../common/errors';
import type { ServerContext } from '../ServerContext';
import {
  getAccountReference,
  getDeletionCollection,
  getHandleReference,
  getInviteCodeReference,
  getProfileReference,
  type AccountRecord,
} from './accountDocuments';

/** Omits 0, O, 1, I and L, which are easily confused. */
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_CODE_LENGTH = 6;

/** The person's sign-in identities, and the once-only rewards that they had in deleted accounts. */
export type AccountHistory = Pick<
  AccountRecord,
  'trialUsed' | 'hasRedeemedInvite' | 'signUpHashes' | 'hadPassword'
>;

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

async function findUnusedInviteCode(
  firestore: Firestore,
  transaction: Transaction,
): Promise<string> {
  for (;;) {
    const inviteCode = generateInviteCode();
    const owner = await transaction.get(getInviteCodeReference(firestore, inviteCode));
    if (!owner.exists) return inviteCode;
  }
}

/**
 * Creates the account, profile, handle and invite code of `uid`, or returns its existing account.
 * `handle` has passed `handleSchema`.
 */
export function createAccount(
  { firestore, clock }: ServerContext,
  uid: string,
  handle: string,
  history: AccountHistory = { trialUsed: false, hasRedeemedInvite: false },
): Promise<AccountRecord> {
  const accountReference = getAccountReference(firestore, uid);
  const handleReference = getHandleReference(firestore, handle);
  return firestore.runTransaction(async (transaction) => {
    const existingAccount = (await transaction.get(accountReference)).data();
    if (existingAccount) return existingAccount;
    if ((await transaction.get(getDeletionCollection(firestore).doc(uid))).exists) {
      throw new AppError('accountNotFound', `uid ${uid} is being deleted`);
    }
    if ((await transaction.get(handleReference)).exists) {
      throw new AppError('handleTaken', `handle "${handle}" belongs to another account`);
    }
    const account: AccountRecord = {
      handle,
      inviteCode: await findUnusedInviteCode(firestore, transaction),
      createdAt: clock.getNowMs(),
      aiConsentVersion: null,
      planTier: 'none',
      planRenewsAt: null,
      planCheckAt: null,
      renewalTier: null,
      ...history,
      planTokens: 0,
      permanentTokens: 0,
      ledgerEntryCount: 0,
    };
    transaction
      .create(accountReference, account)
      .create(handleReference, { uid })
      .create(getInviteCodeReference(firestore, account.inviteCode), { uid })
      .set(getProfileReference(firestore, uid), {
        handle,
        displayName: handle,
        portrait: null,
        recentSnapTimes: [],
      });
    return account;
  });
}
