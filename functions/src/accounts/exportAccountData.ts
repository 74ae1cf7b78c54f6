import type { Query } from 'firebase-admin/firestore';
import { accountSchema } from '../../../common/account';
import { getJobCollection } from '../ai/jobs/jobDocuments';
import { exportBillingData } from '../billing/exportBillingData';
import type { ServerContext } from '../ServerContext';
import { exportSocialData } from '../social/exportSocialData';
import { LEDGER_COLLECTION_ID } from '../tokens/ledger';
import { getAccountReference, getProfileReference } from './accountDocuments';
import { requireAuthUser } from './authUsers';
import { readAccount } from './lockAccount';

async function listDocuments<Data extends object>(query: Query<Data>): Promise<object[]> {
  return (await query.get()).docs.map((document) => ({ id: document.id, ...document.data() }));
}

/** Resolves to the server's data about `uid` as JSON, without media. Rejects with 'accountNotFound'. */
export async function exportAccountData(
  context: ServerContext,
  uid: string,
): Promise<Record<string, unknown>> {
  const { firestore } = context;
  const account = accountSchema.parse(await readAccount(context, uid));
  const [user, profile, ledger, aiJobs, social, billing] = await Promise.all([
    requireAuthUser(context, uid),
    getProfileReference(firestore, uid).get(),
    listDocuments(getAccountReference(firestore, uid).collection(LEDGER_COLLECTION_ID)),
    listDocuments(getJobCollection(firestore, uid)),
    exportSocialData(context, uid),
    exportBillingData(context, uid),
  ]);
  const providers = user.providerData.map(({ providerId }) => providerId);
  const signIn = { uid, email: user.email ?? null, providers };
  return { signIn, account, profile: profile.data(), ledger, aiJobs, social, billing };
}
