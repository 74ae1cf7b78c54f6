import { beforeEach, expect, it, vi } from 'vitest';
import { AI_FUNCTION_TIMEOUT_MS } from '../../common/aiJobs';
import { cleanUpAiJobs } from '../../functions/src/ai/jobs/cleanUpAiJobs';
import { confirmAiJob } from '../../functions/src/ai/jobs/confirmAiJob';
import { getJobCollection, JOB_LIFETIME_MS } from '../../functions/src/ai/jobs/jobDocuments';
import { resumeAiJob } from '../../functions/src/ai/jobs/resumeAiJob';
import { settleCutoutJob } from '../../functions/src/ai/jobs/settleCutoutJob';
import { createJobId, CUTOUT_INPUT } from '../support/server/aiFixtures';
import { countBlobs, runJob } from '../support/server/aiJobs';
import { createTestAccount, createTestContext } from '../support/server/testContext';

const context = createTestContext();
const { firestore, clock } = context;
let uid: string;

beforeEach(async () => {
  uid = await createTestAccount(context, { permanentTokens: 30 });
});

async function cleanUpAfter(durationMs: number) {
  clock.advanceTime(durationMs);
  await cleanUpAiJobs(context);
}

it('deletes the cut-outs of a refunded job whose deletion failed', async () => {
  const id = createJobId(uid);
  await runJob(context, id, CUTOUT_INPUT);
  vi.spyOn(context.blobStore, 'deleteBlob').mockRejectedValueOnce(new Error('Test outage'));
  await expect(settleCutoutJob(context, id, [])).rejects.toThrow('Test outage');

  await cleanUpAfter(AI_FUNCTION_TIMEOUT_MS);

  expect(await countBlobs(context, uid)).toBe(0);
});

it('deletes confirmed and unknown jobs after 90 days', async () => {
  const id = createJobId(uid);
  await runJob(context, id);
  await confirmAiJob(context, id);
  await resumeAiJob(context, createJobId(uid));

  await cleanUpAfter(JOB_LIFETIME_MS);

  expect((await getJobCollection(firestore, uid).get()).size).toBe(0);
});

it('keeps an unconfirmed result for 90 days, and then says that it expired', async () => {
  const id = createJobId(uid);
  await runJob(context, id);
  await cleanUpAfter(JOB_LIFETIME_MS - 1);
  expect((await resumeAiJob(context, id)).result).not.toBeNull();

  await cleanUpAfter(1);

  expect((await resumeAiJob(context, id)).errorCode).toBe('resultExpired');
  expect(await countBlobs(context, uid)).toBe(0);
});

it('records 200 unknown jobs a day and refuses the next', async () => {
  await firestore
    .doc(`users/${uid}/rateLimits/unknownJob`)
    .set({ requestCount: 199, windowEndsAt: clock.getNowMs() + 1 });

  await resumeAiJob(context, createJobId(uid));

  await expect(resumeAiJob(context, createJobId(uid))).rejects.toMatchObject({
    code: 'rateLimited',
  });
});

it('refuses a picture, but no cut-out, after 50 refunded pictures', async () => {
  const batch = firestore.batch();
  for (let count = 0; count < 50; count++) {
    const job = { kind: count % 2 ? 'film' : 'dressUp', refundedAt: clock.getNowMs() };
    batch.create(firestore.collection(`users/${uid}/aiJobs`).doc(), job);
  }
  await batch.commit();

  await expect(runJob(context, createJobId(uid))).rejects.toMatchObject({
    code: 'tooManyRefundedPictures',
  });
  expect((await runJob(context, createJobId(uid), CUTOUT_INPUT)).status).toBe('awaitingSelection');
});
