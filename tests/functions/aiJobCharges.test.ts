import { describe, expect, it, vi } from 'vitest';
import { AppError } from '../../common/errors';
import { TRIAL_DURATION_MS } from '../../common/tokens';
import { updateDevAccount } from '../../dev/functions/updateDevAccount';
import { createJobId, createStubProvider, DRESS_UP_INPUT } from '../support/server/aiFixtures';
import { runJob, startPendingJob } from '../support/server/aiJobs';
import {
  createTestAccount,
  createTestContext,
  readBalance,
  readLedgerRows,
} from '../support/server/testContext';

const context = createTestContext();

describe('a successful job', () => {
  it('returns the render', async () => {
    const uid = await createTestAccount(context, { permanentTokens: 10 });

    expect(await runJob(context, createJobId(uid))).toMatchObject({
      status: 'done',
      errorCode: null,
      refundedTokens: 0,
      result: { kind: 'dressUp', render: btoa('render') },
    });
  });

  it('costs 10 tokens, plan tokens first', async () => {
    const state = { planTier: 'pro', planTokens: 4, permanentTokens: 50 } as const;
    const uid = await createTestAccount(context, state);

    await runJob(context, createJobId(uid));

    expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 44 });
  });

  it('runs and charges once for two parallel calls', async () => {
    const uid = await createTestAccount(context, { permanentTokens: 40 });
    const id = createJobId(uid);
    const generate = vi.fn();
    const provider = createStubProvider(generate);

    await Promise.all([1, 2].map(() => runJob(context, id, DRESS_UP_INPUT, provider)));

    expect(generate).toHaveBeenCalledOnce();
    expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 30 });
  });

  it('returns the same result to a retried call with no tokens left', async () => {
    const id = createJobId(await createTestAccount(context, { permanentTokens: 10 }));
    const firstSnapshot = await runJob(context, id);

    expect(await runJob(context, id)).toEqual(firstSnapshot);
  });
});

it('completes two of ten parallel jobs on 20 tokens', async () => {
  const uid = await createTestAccount(context, { permanentTokens: 20 });

  const outcomes = await Promise.all(
    Array.from({ length: 10 }, () =>
      runJob(context, createJobId(uid)).then(
        ({ status }) => status,
        ({ code }) => code,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual(['done', 'done', ...Array(8).fill('insufficientTokens')]);
  expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 0 });
});

describe('a failed job', () => {
  it.each([
    ['aiFailed', new Error('provider failure')],
    ['noFaceFound', new AppError('noFaceFound', 'photo contains no face')],
  ])('reports %s', async (errorCode, error) => {
    const uid = await createTestAccount(context, { permanentTokens: 10 });
    const job = await startPendingJob(context, uid);

    expect(await job.rejectProvider(error)).toEqual({
      status: 'failed',
      errorCode,
      refundedTokens: 10,
      result: null,
    });
  });

  it('includes one whose output the app could not parse', async () => {
    const uid = await createTestAccount(context, { permanentTokens: 10 });
    const dressUp = vi.fn().mockResolvedValue({ render: Buffer.from('render'), spriteConfig: {} });
    const provider = { ...createStubProvider(), dressUp };

    const snapshot = await runJob(context, createJobId(uid), DRESS_UP_INPUT, provider);

    expect(snapshot).toMatchObject({ errorCode: 'aiFailed', refundedTokens: 10 });
  });

  it('returns each share to its balance', async () => {
    const state = { planTier: 'pro', planTokens: 4, permanentTokens: 50 } as const;
    const uid = await createTestAccount(context, state);
    const job = await startPendingJob(context, uid);

    await job.rejectProvider();

    expect(await readBalance(context, uid)).toEqual({ planTokens: 4, permanentTokens: 50 });
  });

  it('expires a plan share whose period ended meanwhile', async () => {
    const uid = await createTestAccount(context, { planTier: 'trial', planTokens: 10 });
    context.clock.advanceTime(TRIAL_DURATION_MS - 1);
    const job = await startPendingJob(context, uid);
    context.clock.advanceTime(1);

    await job.rejectProvider();

    expect(await readLedgerRows(context, uid)).toEqual([
      ['trialGrant', 'plan', 10],
      ['aiSpend', 'plan', -10],
      ['refund', 'plan', 10],
      ['planExpire', 'plan', -10],
    ]);
  });

  it('does not carry a plan share into a new period', async () => {
    const uid = await createTestAccount(context, { planTier: 'trial', planTokens: 100 });
    const job = await startPendingJob(context, uid);
    await updateDevAccount(context, uid, { planTier: 'pro', planTokens: 300 });

    await job.rejectProvider();

    expect(await readBalance(context, uid)).toEqual({ planTokens: 300, permanentTokens: 0 });
  });
});
