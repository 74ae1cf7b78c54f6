import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../common/errors';
import type { ServerContext } from '../ServerContext';
import { getAccountReference, type AccountRecord } from './accountDocuments';

/** An account that was read in a transaction. `data` includes the transaction's own updates. */
export interface LockedAccount {
  readonly transaction: Transaction;
  readonly reference: DocumentReference<AccountRecord>;
  /** The time at which the account was read. */
  readonly nowMs: number;
  data: Readonly<AccountRecord>;
}

function requireAccountData(snapshot: DocumentSnapshot<AccountRecord>): AccountRecord {
  const data = snapshot.data();
  if (!data) throw new AppError('accountNotFound', `uid ${snapshot.id} has no account`);
  return data;
}

/** Reads the account of `uid` outside a transaction. Rejects with 'accountNotFound'. */
export async function readAccount(context: ServerContext, uid: string): Promise<AccountRecord> {
  return requireAccountData(await getAccountReference(context.firestore, uid).get());
}

/** Wraps `snapshot`, which `transaction` has read. Throws 'accountNotFound'. */
export function createLockedAccount(
  context: ServerContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot<AccountRecord>,
): LockedAccount {
  const data = requireAccountData(snapshot);
  return { transaction, reference: snapshot.ref, nowMs: context.clock.getNowMs(), data };
}

/** Reads the account of `uid` in `transaction`. Rejects with 'accountNotFound'. */
async function lockAccount(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
): Promise<LockedAccount> {
  const snapshot = await transaction.get(getAccountReference(context.firestore, uid));
  return createLockedAccount(context, transaction, snapshot);
}

/** Runs `update` in a transaction on the account of `uid`. Firestore may run it several times. */
export function runAccountTransaction<Result>(
  context: ServerContext,
  uid: string,
  updateAccount: (account: LockedAccount) => Result | Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(async (transaction) =>
    updateAccount(await lockAccount(context, transaction, uid)),
  );
}

/** Writes `fields`. Only `appendLedgerEntries` may pass the balances. */
export function updateAccount(account: LockedAccount, fields: Partial<AccountRecord>): void {
  account.transaction.update(account.reference, fields);
  account.data = { ...account.data, ...fields };
}
