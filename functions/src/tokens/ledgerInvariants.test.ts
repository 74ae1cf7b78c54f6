import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import type { LedgerEntry } from '../../../common/account';
import { getErrorCode } from '../../../common/errors';
import type { LockedAccount } from '../accounts/lockAccount';
import { appendLedgerEntries } from './ledger';
import { endPlan, expireEndedPeriod, startPlanPeriod } from './planPeriods';
import { revokePack, revokePlanPeriod } from './revocation';
import { refundTokens, spendTokens, type TokenSpend } from './spending';

const PERIOD_MS = 300;

/** An account whose transaction writes to `stored` and `entries`. */
function createState() {
  const entries: LedgerEntry[] = [];
  const stored = {
    planTier: 'none',
    planRenewsAt: null,
    renewalTier: null,
    planTokens: 0,
    permanentTokens: 0,
    ledgerEntryCount: 0,
  };
  const account = {
    nowMs: 0,
    data: { ...stored },
    reference: { collection: () => ({ doc: (id: string) => id }) },
    transaction: {
      create: (_id: string, entry: LedgerEntry) => entries.push(entry),
      update: (_reference: unknown, fields: object) => Object.assign(stored, fields),
    },
  } as unknown as LockedAccount;
  return { account, stored, entries, holds: [] as TokenSpend[] };
}

type State = ReturnType<typeof createState>;

function spendIfAffordable({ account }: State, tokenCost: number) {
  try {
    return [spendTokens(account, tokenCost, 'job')];
  } catch (error) {
    expect(getErrorCode(error)).toBe('insufficientTokens');
    return [];
  }
}

const OPERATIONS: Record<string, (state: State, amount: number) => unknown> = {
  grantPack: ({ account }, delta) =>
    appendLedgerEntries(account, [{ kind: 'permanent', delta, reason: 'pack', refId: null }]),
  renewPlan: ({ account }, tokenCount) =>
    startPlanPeriod(account, {
      planTier: 'pro',
      endsAt: account.nowMs + PERIOD_MS,
      renewalTier: tokenCount % 2 === 0 ? 'pro' : null,
      tokenCount,
      refId: null,
    }),
  holdTokens: (state) => state.holds.push(...spendIfAffordable(state, 10)),
  settleHold: (state, extraCost) => state.holds.shift() && spendIfAffordable(state, extraCost),
  refundHold: ({ account, holds }) => holds.length && refundTokens(account, holds.pop()!, 'job'),
  advanceClock: ({ account }, durationMs) =>
    Object.assign(account, { nowMs: account.nowMs + durationMs }),
  expirePeriod: ({ account }) => expireEndedPeriod(account),
  endPlan: ({ account }) => endPlan(account),
  revokePack: ({ account }, tokenCount) => revokePack(account, tokenCount, 'purchase'),
  revokePeriod: ({ account }) => revokePlanPeriod(account, 'purchase'),
};

function sumDeltas(entries: LedgerEntry[], kind: LedgerEntry['kind']) {
  return entries.reduce((sum, entry) => sum + (entry.kind === kind ? entry.delta : 0), 0);
}

it('keeps each balance equal to the sum of its entries and never negative', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(PERIOD_MS));

  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 80 }), (steps) => {
      const state = createState();
      for (const [operationName, amount] of steps) {
        OPERATIONS[operationName](state, amount);

        const { planTokens, permanentTokens } = state.stored;
        expect(planTokens).toBe(sumDeltas(state.entries, 'plan'));
        expect(permanentTokens).toBe(sumDeltas(state.entries, 'permanent'));
        expect(Math.min(planTokens, permanentTokens)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 20300101, numRuns: 300 },
  );
});
