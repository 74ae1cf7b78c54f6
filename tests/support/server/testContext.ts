import { randomBytes } from 'node:crypto';
import { AI_CONSENT_VERSION, ledgerEntrySchema } from '../../../common/account';
import { createEmulatorContext } from '../../../dev/functions/createEmulatorContext';
import type { DevAccountUpdate } from '../../../dev/functions/devCallables';
import { updateDevAccount } from '../../../dev/functions/updateDevAccount';
import { getAccountReference } from '../../../functions/src/accounts/accountDocuments';
import { createAccount } from '../../../functions/src/accounts/createAccount';
import { readAccount } from '../../../functions/src/accounts/lockAccount';
import type { ServerContext } from '../../../functions/src/ServerContext';
import { createFakeClock, type FakeClock } from './fakeClock';

export interface TestContext extends ServerContext {
  clock: FakeClock;
}

/** Returns a random value that is valid as a uid, a handle and part of a project ID. */
export function createUniqueId(): string {
  return `u${randomBytes(7).toString('hex')}`;
}

/** Creates a context with a fake clock and its own emulator project, which no other test sees. */
export function createTestContext(): TestContext {
  const clock = createFakeClock();
  return { ...createEmulatorContext(`demo-${createUniqueId()}`, clock), clock };
}

/** Creates an account that has consented to AI and returns its uid. */
export async function createTestAccount(
  context: ServerContext,
  state: DevAccountUpdate = {},
  uid = createUniqueId(),
) {
  await createAccount(context, uid, createUniqueId());
  await updateDevAccount(context, uid, { aiConsentVersion: AI_CONSENT_VERSION, ...state });
  return uid;
}

export async function readBalance(context: ServerContext, uid: string) {
  const { planTokens, permanentTokens } = await readAccount(context, uid);
  return { planTokens, permanentTokens };
}

/** Returns the ledger as `[reason, kind, delta]` rows, oldest first. */
export async function readLedgerRows(context: ServerContext, uid: string) {
  const ledger = await getAccountReference(context.firestore, uid).collection('ledger').get();
  return ledger.docs
    .map((document) => ledgerEntrySchema.parse(document.data()))
    .map(({ reason, kind, delta }) => [reason, kind, delta] as const);
}
