import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { addCandidate } from '../../functions/src/ai/jobs/addCandidate';
import { confirmAiJob } from '../../functions/src/ai/jobs/confirmAiJob';
import type { JobId } from '../../functions/src/ai/jobs/jobDocuments';
import { resumeAiJob } from '../../functions/src/ai/jobs/resumeAiJob';
import { settleCutoutJob } from '../../functions/src/ai/jobs/settleCutoutJob';
import { createJobId, createStubProvider, CUTOUT_INPUT, PHOTO } from '../support/server/aiFixtures';
import { countBlobs, runJob } from '../support/server/aiJobs';
import { createTestAccount, createTestContext, readBalance } from '../support/server/testContext';

const context = createTestContext();
const BOX = { x: 0.5, y: 0.5, width: 0.25, height: 0.25 };
const FAILING_PROVIDER = createStubProvider(() => Promise.reject(new Error('provider failure')));

/** Returns a job with three candidates, whose owner had 40 tokens. */
async function detectGarments(input = CUTOUT_INPUT) {
  const id = createJobId(await createTestAccount(context, { permanentTokens: 40 }));
  await runJob(context, id, input);
  return id;
}

function addBox(id: JobId, provider = createStubProvider()) {
  return addCandidate(context, async () => provider, id, { photo: PHOTO, box: BOX });
}

async function readTokenCount({ uid }: JobId) {
  return (await readBalance(context, uid)).permanentTokens;
}

it('gives a job that starts with a box only that candidate', async () => {
  const id = await detectGarments({ kind: 'cutout', photo: PHOTO, box: BOX });

  expect((await resumeAiJob(context, id)).result).toMatchObject({ candidates: [{ box: BOX }] });
});

it('appends the marked box to the candidates without a charge', async () => {
  const id = await detectGarments();

  const { result } = await addBox(id);

  expect(result).toMatchObject({ candidates: [{}, {}, {}, { name: 'yellow tee', box: BOX }] });
  expect(await readTokenCount(id)).toBe(30);
});

it('charges the usual price for an added candidate that is kept', async () => {
  const id = await detectGarments();
  await addBox(id);

  const { result } = await settleCutoutJob(context, id, [
    { candidateIndexes: [0] },
    { candidateIndexes: [3] },
  ]);

  expect(result).toMatchObject({ cutouts: [{}, { source: { box: BOX } }] });
  expect(await readTokenCount(id)).toBe(20);
});

it('adds a repeated box once', async () => {
  const id = await detectGarments();
  await addBox(id);

  expect((await addBox(id)).result).toMatchObject({ candidates: { length: 4 } });
});

it('keeps the candidates when the provider fails', async () => {
  const id = await detectGarments();

  await expect(addBox(id, FAILING_PROVIDER)).rejects.toMatchObject({ code: 'aiFailed' });

  expect((await resumeAiJob(context, id)).result).toMatchObject({ candidates: { length: 3 } });
});

it('refuses a thirteenth attempt', async () => {
  const id = await detectGarments();
  for (let index = 0; index < 12; index++) await addBox(id, FAILING_PROVIDER).catch(() => null);

  await expect(addBox(id)).rejects.toMatchObject({ code: 'rateLimited' });
});

it("refuses another user's job", async () => {
  const { jobId } = await detectGarments();

  await expect(addBox({ uid: await createTestAccount(context), jobId })).rejects.toMatchObject({
    code: 'notFound',
  });
});

it('deletes the added image with the confirmed result', async () => {
  const id = await detectGarments();
  await addBox(id);
  await settleCutoutJob(context, id, [{ candidateIndexes: [3] }]);

  await confirmAiJob(context, id);

  expect(await countBlobs(context, id.uid)).toBe(0);
});

it('stores nothing when the job is discarded during the attempt', async () => {
  const id = await detectGarments();
  const events = new EventEmitter();
  const addition = addBox(
    id,
    createStubProvider(() => {
      events.emit('started');
      return once(events, 'discarded');
    }),
  );
  await once(events, 'started');
  await settleCutoutJob(context, id, []);

  events.emit('discarded');

  expect(await addition).toMatchObject({ status: 'done', refundedTokens: 10 });
  expect(await countBlobs(context, id.uid)).toBe(0);
});
