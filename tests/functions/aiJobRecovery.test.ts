import { describe, expect, it } from 'vitest';
import { confirmAiJob } from '../../functions/src/ai/jobs/confirmAiJob';
import { getJobCollection, getResultKey } from '../../functions/src/ai/jobs/jobDocuments';
import { refundOverdueAiJobs } from '../../functions/src/ai/jobs/refundOverdueAiJobs';
import { resumeAiJob } from '../../functions/src/ai/jobs/resumeAiJob';
import { createJobId } from '../support/server/aiFixtures';
import { countBlobs, runJob, startPendingJob } from '../support/server/aiJobs';
import { createFakeClock } from '../support/server/fakeClock';
import {
  createTestAccount,
  createTestContext,
  readBalance,
  readLedgerRows,
} from '../support/server/testContext';

const context = createTestContext();
const SINGLE_REFUND_ROWS = [
  ['pack', 'permanent', 10],
  ['aiSpend', 'permanent', -10],
  ['refund', 'permanent', 10],
];

function createFundedAccount() {
  return createTestAccount(context, { permanentTokens: 10 });
}

/** Starts a job whose own clock stops, as when its function instance is frozen or has crashed. */
function startFrozenJob(uid: string) {
  const clock = createFakeClock();
  clock.advanceTime(context.clock.getNowMs() - clock.getNowMs());
  return startPendingJob({ ...context, clock }, uid);
}

describe('the 90 s deadline', () => {
  it('lets an 80 s job succeed', async () => {
    const job = await startPendingJob(context, await createFundedAccount());
    context.clock.advanceTime(80_000);
    await refundOverdueAiJobs(context);

    expect(await job.resolveProvider()).toMatchObject({ status: 'done', refundedTokens: 0 });
  });

  it('fails a job whose provider never settles', async () => {
    const job = await startPendingJob(context, await createFundedAccount());

    context.clock.advanceTime(91_000);

    expect(await job.snapshot).toMatchObject({ status: 'failed', errorCode: 'aiTimeout' });
  });

  it('refunds a 91 s job once although three callers find it overdue', async () => {
    const uid = await createFundedAccount();
    const job = await startPendingJob(context, uid);

    context.clock.advanceTime(91_000);
    await Promise.all([job.snapshot, refundOverdueAiJobs(context), resumeAiJob(context, job.id)]);

    expect(await readLedgerRows(context, uid)).toEqual(SINGLE_REFUND_ROWS);
  });

  it("is enforced on schedule when the job's function has stopped", async () => {
    const uid = await createFundedAccount();
    await startFrozenJob(uid);
    context.clock.advanceTime(91_000);

    await refundOverdueAiJobs(context);

    expect(await readLedgerRows(context, uid)).toEqual(SINGLE_REFUND_ROWS);
  });

  it('discards a result that arrives after the refund', async () => {
    const uid = await createFundedAccount();
    const job = await startFrozenJob(uid);
    context.clock.advanceTime(91_000);
    await refundOverdueAiJobs(context);

    expect(await job.resolveProvider()).toMatchObject({ status: 'failed', result: null });
    expect(await countBlobs(context, uid)).toBe(0);
  });
});

describe('resumeAiJob', () => {
  it('reports a running job', async () => {
    const job = await startFrozenJob(await createFundedAccount());

    expect(await resumeAiJob(context, job.id)).toMatchObject({ status: 'running', result: null });
  });

  it('returns an unconfirmed result a year later', async () => {
    const id = createJobId(await createFundedAccount());
    const snapshot = await runJob(context, id);
    context.clock.advanceTime(365 * 24 * 60 * 60 * 1000);
    await refundOverdueAiJobs(context);

    expect(await resumeAiJob(context, id)).toEqual(snapshot);
  });

  it('refunds an overdue job', async () => {
    const job = await startFrozenJob(await createFundedAccount());
    context.clock.advanceTime(91_000);

    const snapshot = await resumeAiJob(context, job.id);

    expect(snapshot).toMatchObject({ errorCode: 'aiTimeout', refundedTokens: 10 });
  });

  it('prevents a late request from charging', async () => {
    const uid = await createFundedAccount();
    const id = createJobId(uid);

    await resumeAiJob(context, id);

    expect(await runJob(context, id)).toMatchObject({ errorCode: 'jobNotReceived' });
    expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 10 });
  });

  it("does not return another user's job", async () => {
    const id = createJobId(await createFundedAccount());
    await runJob(context, id);

    const snapshot = await resumeAiJob(context, { ...id, uid: await createFundedAccount() });

    expect(snapshot).toMatchObject({ errorCode: 'jobNotReceived', result: null });
  });
});

it('stores no body data with a result', async () => {
  const id = createJobId(await createFundedAccount());

  await runJob(context, id);

  const storedResult = JSON.parse(String(await context.blobStore.readBlob(getResultKey(id))));
  expect(storedResult.spriteConfig).not.toHaveProperty('bodyShape');
});

it('deletes a result once it is confirmed', async () => {
  const id = createJobId(await createFundedAccount());
  await runJob(context, id);

  await confirmAiJob(context, id);

  expect(await resumeAiJob(context, id)).toMatchObject({ status: 'done', result: null });
  expect(await countBlobs(context, id.uid)).toBe(0);
});

it.each(['resolveProvider', 'rejectProvider'] as const)(
  'leaves nothing behind when the provider is to %s after the account was deleted',
  async (outcome) => {
    const uid = await createFundedAccount();
    const job = await startPendingJob(context, uid);
    await context.firestore.recursiveDelete(context.firestore.doc(`users/${uid}`));

    await expect(job[outcome]()).rejects.toMatchObject({ code: 'accountNotFound' });

    expect(await countBlobs(context, uid)).toBe(0);
    expect(await readLedgerRows(context, uid)).toEqual([]);
    expect(await getJobCollection(context.firestore, uid).listDocuments()).toEqual([]);
  },
);
