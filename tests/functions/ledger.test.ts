import { expect, it } from 'vitest';
import { runAccountTransaction } from '../../functions/src/accounts/lockAccount';
import { appendLedgerEntries } from '../../functions/src/tokens/ledger';
import {
  createTestAccount,
  createTestContext,
  readBalance,
  readLedgerRows,
} from '../support/server/testContext';

const context = createTestContext();

/** Appends each of `deltas` with its own call, all in one transaction. */
function appendDeltas(uid: string, deltas: number[]) {
  return runAccountTransaction(context, uid, (account) => {
    for (const delta of deltas) {
      appendLedgerEntries(account, [{ kind: 'permanent', delta, reason: 'pack', refId: null }]);
    }
  });
}

it('sums several appends of one transaction', async () => {
  const uid = await createTestAccount(context);

  await appendDeltas(uid, [100, 30, -10]);

  expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 120 });
});

it('lists non-zero entries in the order of appending', async () => {
  const uid = await createTestAccount(context);

  await appendDeltas(uid, [3, 0, 1, 2]);

  expect((await readLedgerRows(context, uid)).map(([, , delta]) => delta)).toEqual([3, 1, 2]);
});

it('rolls back a transaction that would make a balance negative', async () => {
  const uid = await createTestAccount(context);

  await expect(appendDeltas(uid, [10, -11])).rejects.toThrow(RangeError);

  expect(await readLedgerRows(context, uid)).toEqual([]);
});
