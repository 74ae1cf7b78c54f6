import { describe, expect, it, vi } from 'vitest';
import { aiJobSnapshotSchema } from '../../common/aiJobs';
import {
  checkAccountDeletion,
  deleteAccount,
  resumeAccountDeletions,
} from '../../functions/src/accounts/deleteAccount';
import { exportAccountData } from '../../functions/src/accounts/exportAccountData';
import { readIdentityHistory } from '../../functions/src/accounts/identityHistory';
import { checkHandle } from '../../functions/src/accounts/handles';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { refundOverdueAiJobs } from '../../functions/src/ai/jobs/refundOverdueAiJobs';
import { resumeAiJob } from '../../functions/src/ai/jobs/resumeAiJob';
import { settleCutoutJob } from '../../functions/src/ai/jobs/settleCutoutJob';
import { redeemInvite } from '../../functions/src/billing/redeemInvite';
import { DAY_MS } from '../../functions/src/consumeQuota';
import { DOCUMENT_SCHEMAS } from '../support/formats/documentSchemas';
import {
  FORMATS,
  listStoredDocuments,
  readFirestoreFixture,
} from '../support/formats/formatFixtures';
import { loadFirestoreFixture } from '../support/formats/loadFirestoreFixture';
import { createJobId } from '../support/server/aiFixtures';
import { runJob } from '../support/server/aiJobs';
import { findDocumentsContaining } from '../support/server/scanDatabase';
import { readBalance, readLedgerRows } from '../support/server/testContext';

const HASH_KEY = 'test-key';

function getJobId(jobNumber: number) {
  return { uid: 'mia', jobId: `00000000-0000-4000-8000-00000000000${jobNumber}` };
}

describe.each(FORMATS)('documents in format %i that the app reads', (format) => {
  it.each(Object.entries(DOCUMENT_SCHEMAS))('parse in collection %s', (collectionId, schema) => {
    const documents = listStoredDocuments(readFirestoreFixture(format).documents, collectionId);

    expect(schema.array().nonempty().safeParse(documents).error).toBeUndefined();
  });
});

describe.each(FORMATS)('an account in format %i', (format) => {
  it('keeps its handle', async () => {
    const { context } = await loadFirestoreFixture(format);
    const { uid } = await context.auth.createUser({});

    expect(await checkHandle(context, uid, 'mia')).toEqual({ isAvailable: false });
  });

  it('is exported with every kind of data', async () => {
    const { context } = await loadFirestoreFixture(format);

    expect(await exportAccountData(context, 'mia')).toMatchObject({
      account: { planTier: 'pro' },
      profile: { displayName: 'Mia' },
      ledger: { length: 15 },
      aiJobs: { length: 8 },
      social: { sharedSnaps: [{ id: 'photo' }], likesGiven: [{ ownerId: 'noor' }] },
      billing: { subscriptions: [{ productId: 'pro_monthly' }] },
    });
  });

  it('leaves no document when it is deleted', async () => {
    const { context } = await loadFirestoreFixture(format);
    const dependencies = { getIdentityHashKey: () => HASH_KEY, revokeAppleTokens: vi.fn() };

    await deleteAccount(context, dependencies, {
      uid: 'mia',
      requestId: 'request',
      signedInAt: context.clock.getNowMs(),
    });
    // The deletion's marker stays until the running job has timed out.
    context.clock.advanceTime(DAY_MS);
    await resumeAccountDeletions(context);

    expect(await findDocumentsContaining(context.firestore, 'mia')).toEqual([]);
  });

  it('still counts as having used the trial after its deletion', async () => {
    const { context } = await loadFirestoreFixture(format);

    const { uid } = await context.auth.createUser({ email: 'gone@example.com' });

    expect(await readIdentityHistory(context, HASH_KEY, uid)).toMatchObject({ trialUsed: true });
  });
});

describe.each(FORMATS)('billing documents in format %i', (format) => {
  const { documents, receipts } = readFirestoreFixture(format);

  it('continue the ledger after its last entry', async () => {
    const { context } = await loadFirestoreFixture(format);

    await runJob(context, createJobId('mia'));

    expect((await readLedgerRows(context, 'mia')).slice(15)).toEqual([['aiSpend', 'plan', -10]]);
  });

  it.each(['pack', 'plan'])('grant nothing for the repeated receipt of a %s', async (kind) => {
    const { context, verifyReceipt } = await loadFirestoreFixture(format);

    await verifyReceipt('mia', receipts[kind]);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 230, permanentTokens: 160 });
  });

  it('renew the plan', async () => {
    const { context, renewSubscription, checkPlans } = await loadFirestoreFixture(format);
    context.clock.advanceTime(30 * DAY_MS);
    await renewSubscription(receipts.plan);

    await checkPlans();

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 300, permanentTokens: 160 });
  });

  it('end a trial that is due', async () => {
    const { context, checkPlans } = await loadFirestoreFixture(format);
    context.clock.advanceTime(7 * DAY_MS);

    await checkPlans();

    expect(await readAccount(context, 'noor')).toMatchObject({ planTier: 'none', planTokens: 0 });
  });

  it('revoke a refunded pack', async () => {
    const { context, updatePurchase, checkRefunds } = await loadFirestoreFixture(format);
    await updatePurchase(receipts.pack, { status: 'revoked' });
    context.clock.advanceTime(DAY_MS);

    await checkRefunds();

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 230, permanentTokens: 60 });
  });

  it('reward the owner of an invite code', async () => {
    const { context } = await loadFirestoreFixture(format);

    await redeemInvite(context, 'kai', documents['users/mia'].inviteCode);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 230, permanentTokens: 190 });
  });
});

describe.each(FORMATS)('AI jobs in format %i', (format) => {
  it.each([
    [1, { status: 'done', result: null }],
    [2, { status: 'done', result: { kind: 'avatar' } }],
    [3, { status: 'done', result: { kind: 'film' } }],
    [4, { status: 'done', result: { kind: 'cutout', cutouts: { length: 2 } } }],
    [5, { status: 'failed', errorCode: 'aiFailed' }],
    [6, { status: 'failed', errorCode: 'jobNotReceived' }],
    [7, { status: 'awaitingSelection', result: { candidates: { length: 3 } } }],
    [8, { status: 'running', result: null }],
  ])('resume job %i as %j', async (jobNumber, expectedSnapshot) => {
    const { context } = await loadFirestoreFixture(format);

    const snapshot = await resumeAiJob(context, getJobId(jobNumber));

    expect(aiJobSnapshotSchema.parse(snapshot)).toMatchObject(expectedSnapshot);
  });

  it('count the held tokens towards a selection', async () => {
    const { context } = await loadFirestoreFixture(format);

    await settleCutoutJob(context, getJobId(7), [
      { candidateIndexes: [0] },
      { candidateIndexes: [1] },
    ]);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 220, permanentTokens: 160 });
  });

  it('refund the two pending jobs once they are overdue', async () => {
    const { context } = await loadFirestoreFixture(format);
    context.clock.advanceTime(DAY_MS);

    await refundOverdueAiJobs(context);

    expect(await readBalance(context, 'mia')).toEqual({ planTokens: 250, permanentTokens: 160 });
  });
});

describe('documents that are new in format 2', () => {
  it('resume a job with an added candidate', async () => {
    const { context } = await loadFirestoreFixture(2);

    const { result } = await resumeAiJob(context, { ...getJobId(1), uid: 'ava' });

    expect(result).toMatchObject({ candidates: { length: 4 } });
  });

  it('confirm a finished deletion', async () => {
    const { context } = await loadFirestoreFixture(2);

    expect(await checkAccountDeletion(context, 'gone-request')).toBe(true);
  });
});
