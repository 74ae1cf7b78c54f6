import type { LedgerEntry } from '../../../common/account';
import type { UserCollectionId } from '../../../common/firestorePaths';
import { updateAccount, type LockedAccount } from '../accounts/lockAccount';

type LedgerChange = Omit<LedgerEntry, 'createdAt'>;

export const LEDGER_COLLECTION_ID: UserCollectionId = 'ledger';

const BALANCE_FIELD_BY_KIND = { plan: 'planTokens', permanent: 'permanentTokens' } as const;
const ENTRY_ID_LENGTH = 10;

/**
 * Appends `changes` to the ledger and applies them to the balances, in the transaction of
 * `account`. This is the only writer of either. A change with `delta` 0 is skipped; one that would
 * make a balance negative throws.
 */
export function appendLedgerEntries(account: LockedAccount, changes: LedgerChange[]): void {
  const nonZeroChanges = changes.filter((change) => change.delta !== 0);
  if (nonZeroChanges.length === 0) return;

  const { planTokens, permanentTokens, ledgerEntryCount } = account.data;
  const fields = { planTokens, permanentTokens, ledgerEntryCount };
  for (const change of nonZeroChanges) {
    const balanceField = BALANCE_FIELD_BY_KIND[change.kind];
    if (!Number.isInteger(change.delta) || fields[balanceField] + change.delta < 0) {
      throw new RangeError(
        `delta ${change.delta} cannot be applied to ${balanceField} ${fields[balanceField]}`,
      );
    }
    fields[balanceField] += change.delta;
    fields.ledgerEntryCount += 1;
    const entryId = String(fields.ledgerEntryCount).padStart(ENTRY_ID_LENGTH, '0');
    const entry: LedgerEntry = { ...change, createdAt: account.nowMs };
    account.transaction.create(
      account.reference.collection(LEDGER_COLLECTION_ID).doc(entryId),
      entry,
    );
  }
  updateAccount(account, fields);
}
