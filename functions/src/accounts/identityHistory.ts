import { createHmac } from 'node:crypto';
import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../ServerContext';
import { requireAuthUser } from './authUsers';
import type { AccountHistory } from './createAccount';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns the inbox that `email` delivers to: without a "+tag", and for Gmail without dots. */
function getCanonicalEmail(email: string): string {
  const separatorIndex = email.lastIndexOf('@');
  const domain = email.slice(separatorIndex + 1);
  const localPart = email.slice(0, separatorIndex).replace(/(?<!^)\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${localPart.replaceAll('.', '')}@gmail.com`
    : `${localPart}@${domain}`;
}

/** Returns one hash per OAuth subject, and those of the address as typed and of its inbox. */
function listIdentityHashes(hashKey: string, { email, providerData }: UserRecord): string[] {
  const identities = providerData
    .filter(({ providerId }) => providerId !== 'password')
    .map(({ providerId, uid }) => `${providerId}:${uid}`);
  const address = email?.toLowerCase();
  if (address) identities.push(`email:${address}`, `email:${getCanonicalEmail(address)}`);
  return [...new Set(identities)].map((identity) =>
    createHmac('sha256', hashKey).update(identity).digest('hex'),
  );
}

function getHashReference(
  firestore: Firestore,
  hash: string,
): DocumentReference<Partial<AccountHistory>> {
  return firestore.collection('identityHashes').doc(hash);
}

/** Records the rewards that `user` has had. A user who had none leaves no document. */
export function writeIdentityHistory(
  firestore: Firestore,
  transaction: Transaction,
  hashKey: string,
  user: UserRecord,
  { trialUsed, hasRedeemedInvite, signUpHashes = [] }: AccountHistory,
): void {
  if (!trialUsed && !hasRedeemedInvite) return;
  const usedRewards = {
    ...(trialUsed && { trialUsed }),
    ...(hasRedeemedInvite && { hasRedeemedInvite }),
  };
  for (const hash of new Set([...signUpHashes, ...listIdentityHashes(hashKey, user)])) {
    transaction.set(getHashReference(firestore, hash), usedRewards, { merge: true });
  }
}

/** Resolves to the sign-in identities of `uid`, with the rewards that they had in deleted accounts. */
export async function readIdentityHistory(
  context: ServerContext,
  hashKey: string,
  uid: string,
): Promise<AccountHistory> {
  const user = await requireAuthUser(context, uid);
  const signUpHashes = listIdentityHashes(hashKey, user);
  const snapshots = await Promise.all(
    signUpHashes.map((hash) => getHashReference(context.firestore, hash).get()),
  );
  return {
    signUpHashes,
    hadPassword: user.providerData.some(({ providerId }) => providerId === 'password'),
    trialUsed: snapshots.some((snapshot) => snapshot.data()?.trialUsed),
    hasRedeemedInvite: snapshots.some((snapshot) => snapshot.data()?.hasRedeemedInvite),
  };
}
