import { describe, expect, it } from 'vitest';
import type { AiJobInput } from '../../common/aiJobs';
import { TRIAL_DURATION_MS } from '../../common/tokens';
import { readAccount } from '../../functions/src/accounts/lockAccount';
import { getJobCollection } from '../../functions/src/ai/jobs/jobDocuments';
import {
  AVATAR_INPUT,
  createJobId,
  CUTOUT_INPUT,
  DRESS_UP_INPUT,
  FIGURE,
  PHOTO,
} from '../support/server/aiFixtures';
import { runJob, startPendingJob } from '../support/server/aiJobs';
import {
  createTestAccount,
  createTestContext,
  readBalance,
  readLedgerRows,
} from '../support/server/testContext';

const context = createTestContext();

async function expectRefusal(uid: string, input: AiJobInput, code: string) {
  const ledgerRows = await readLedgerRows(context, uid);
  await expect(runJob(context, createJobId(uid), input)).rejects.toMatchObject({ code });
  expect(await readLedgerRows(context, uid)).toEqual(ledgerRows);
}

it.each([null, 0])('refuses the consent version %s', async (aiConsentVersion) => {
  const uid = await createTestAccount(context, { permanentTokens: 10, aiConsentVersion });

  await expectRefusal(uid, DRESS_UP_INPUT, 'consentRequired');
});

it('refuses a balance below 10 tokens', async () => {
  const uid = await createTestAccount(context, { permanentTokens: 9 });

  await expectRefusal(uid, DRESS_UP_INPUT, 'insufficientTokens');
});

it('refuses a uid without an account', async () => {
  await expectRefusal('deleted', DRESS_UP_INPUT, 'accountNotFound');
});

it.each<[string, AiJobInput]>([
  ['photo', { kind: 'cutout', photo: 'AAAA' }],
  [
    'item',
    {
      kind: 'film',
      photo: PHOTO,
      figure: FIGURE,
      items: [{ category: 'top', image: '?' }],
      timeOfDay: 'day',
    },
  ],
])('refuses an unreadable %s image', async (_description, input) => {
  const uid = await createTestAccount(context, { permanentTokens: 10 });

  await expectRefusal(uid, input, 'unsupportedImage');
});

describe('the plan', () => {
  it('is required for an avatar', async () => {
    const uid = await createTestAccount(context, { permanentTokens: 100 });

    await expectRefusal(uid, AVATAR_INPUT, 'planRequired');
  });

  it('allows an avatar while it is active', async () => {
    const uid = await createTestAccount(context, { planTier: 'trial', planTokens: 100 });

    const snapshot = await runJob(context, createJobId(uid), AVATAR_INPUT);

    expect(snapshot).toMatchObject({
      status: 'done',
      result: { kind: 'avatar', looks: [FIGURE.avatarTraits] },
    });
  });

  it('allows no avatar after its period', async () => {
    const uid = await createTestAccount(context, { planTier: 'pro', permanentTokens: 100 });
    context.clock.advanceTime(5 * TRIAL_DURATION_MS);

    await expectRefusal(uid, AVATAR_INPUT, 'planRequired');
  });

  it('pays for no job after its period', async () => {
    const uid = await createTestAccount(context, { planTier: 'trial', planTokens: 100 });
    context.clock.advanceTime(TRIAL_DURATION_MS);

    await expectRefusal(uid, DRESS_UP_INPUT, 'insufficientTokens');
  });

  it.each([
    ['trial', 'none'],
    ['pro', 'pro'],
  ] as const)(
    'of tier %s loses its tokens and becomes %s when ended',
    async (planTier, nextTier) => {
      const uid = await createTestAccount(context, {
        planTier,
        planTokens: 70,
        permanentTokens: 30,
      });
      context.clock.advanceTime(5 * TRIAL_DURATION_MS);

      await runJob(context, createJobId(uid));

      expect(await readAccount(context, uid)).toMatchObject({
        planTier: nextTier,
        planTokens: 0,
        permanentTokens: 20,
      });
    },
  );
});

describe('the limit of three running jobs', () => {
  it('refuses a fourth job', async () => {
    const uid = await createTestAccount(context, { permanentTokens: 40 });
    const jobs = [];
    while (jobs.length < 3) jobs.push(await startPendingJob(context, uid));

    await expectRefusal(uid, DRESS_UP_INPUT, 'tooManyRunningJobs');

    for (const job of jobs) await job.resolveProvider();
  });

  it('does not count cut-outs that await their selection', async () => {
    const uid = await createTestAccount(context, { permanentTokens: 40 });

    for (let jobCount = 0; jobCount < 4; jobCount++) {
      await runJob(context, createJobId(uid), CUTOUT_INPUT);
    }

    expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 0 });
  });
});

describe('the limit of refunded detections', () => {
  /** Refunds one detection, then copies its document. */
  async function createAccountWithRefunds(refundCount: number) {
    const uid = await createTestAccount(context, { permanentTokens: 10 });
    const job = await startPendingJob(context, uid, CUTOUT_INPUT);
    await job.rejectProvider();
    const jobs = getJobCollection(context.firestore, uid);
    const refundedJob = (await jobs.doc(job.id.jobId).get()).data()!;
    const batch = context.firestore.batch();
    for (let count = 1; count < refundCount; count++) batch.create(jobs.doc(), refundedJob);
    await batch.commit();
    return uid;
  }

  it('allows a detection after 49', async () => {
    const uid = await createAccountWithRefunds(49);

    const { status } = await runJob(context, createJobId(uid), CUTOUT_INPUT);

    expect(status).toBe('awaitingSelection');
  });

  it('refuses a detection after 50', async () => {
    const uid = await createAccountWithRefunds(50);

    await expectRefusal(uid, CUTOUT_INPUT, 'tooManyRefundedDetections');
  });

  it('allows a detection 24 hours later', async () => {
    const uid = await createAccountWithRefunds(50);
    context.clock.advanceTime(24 * 60 * 60 * 1000);

    const { status } = await runJob(context, createJobId(uid), CUTOUT_INPUT);

    expect(status).toBe('awaitingSelection');
  });
});
