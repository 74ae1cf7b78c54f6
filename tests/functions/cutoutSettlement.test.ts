import { expect, it } from 'vitest';
import { SELECTION_TIMEOUT_MS } from '../../common/aiJobs';
import { updateDevAccount } from '../../dev/functions/updateDevAccount';
import { createCutouts, createDetection } from '../../functions/src/ai/jobs/cutoutImages';
import { confirmAiJob } from '../../functions/src/ai/jobs/confirmAiJob';
import type { JobId } from '../../functions/src/ai/jobs/jobDocuments';
import { refundOverdueAiJobs } from '../../functions/src/ai/jobs/refundOverdueAiJobs';
import { resumeAiJob } from '../../functions/src/ai/jobs/resumeAiJob';
import { settleCutoutJob } from '../../functions/src/ai/jobs/settleCutoutJob';
import {
  createGarment,
  createJobId,
  createStubProvider,
  CUTOUT_INPUT,
} from '../support/server/aiFixtures';
import { countBlobs, runJob } from '../support/server/aiJobs';
import { createTestAccount, createTestContext, readBalance } from '../support/server/testContext';

const context = createTestContext();

/** Returns a job that awaits a selection among a red, a green and a blue candidate. */
async function detectGarments(permanentTokens = 40) {
  const id = createJobId(await createTestAccount(context, { permanentTokens }));
  await runJob(context, id, CUTOUT_INPUT);
  return id;
}

function settleJob(id: JobId, indexGroups: number[][]) {
  const selections = indexGroups.map((candidateIndexes) => ({ candidateIndexes }));
  return settleCutoutJob(context, id, selections);
}

async function encodeCutout(color: string) {
  const detection = await createDetection(await createGarment({ color }));
  const [{ image }] = await createCutouts([detection], [{ candidateIndexes: [0] }]);
  return image;
}

async function readTokenCount({ uid }: JobId) {
  return (await readBalance(context, uid)).permanentTokens;
}

it('withholds the full-size images until the selection', async () => {
  const { result } = await resumeAiJob(context, await detectGarments());

  expect(result).toMatchObject({ kind: 'candidates', candidates: { length: 3 } });
  expect(JSON.stringify(result)).not.toContain((await createGarment()).image.toString('base64'));
});

it('refunds a photo without clothing', async () => {
  const id = createJobId(await createTestAccount(context, { permanentTokens: 10 }));
  const provider = { ...createStubProvider(), cutout: async () => [] };

  const snapshot = await runJob(context, id, CUTOUT_INPUT, provider);

  expect(snapshot).toMatchObject({ errorCode: 'noClothingFound', refundedTokens: 10 });
});

it('returns the selected cut-outs in the order of the selections', async () => {
  const { result } = await settleJob(await detectGarments(), [[2], [0]]);

  expect(result).toMatchObject({
    cutouts: [
      {
        selectionIndex: 0,
        image: await encodeCutout('blue'),
      },
      {
        selectionIndex: 1,
        image: await encodeCutout('red'),
      },
    ],
  });
});

it.each([
  { indexGroups: [], tokenCount: 40 },
  { indexGroups: [[0]], tokenCount: 30 },
  { indexGroups: [[0], [1]], tokenCount: 20 },
  { indexGroups: [[0, 1]], tokenCount: 30 },
])('leaves $tokenCount of 40 tokens for $indexGroups', async ({ indexGroups, tokenCount }) => {
  const id = await detectGarments(40);

  await settleJob(id, indexGroups);

  expect(await readTokenCount(id)).toBe(tokenCount);
});

it('deletes the candidates when none is selected', async () => {
  const id = await detectGarments();

  expect(await settleJob(id, [])).toEqual({
    status: 'done',
    errorCode: null,
    refundedTokens: 10,
    result: { kind: 'cutout', cutouts: [] },
  });
  expect(await countBlobs(context, id.uid)).toBe(0);
});

it('charges once for two parallel settlements', async () => {
  const id = await detectGarments(60);

  await Promise.all([settleJob(id, [[0], [1]]), settleJob(id, [[0], [1]])]);

  expect(await readTokenCount(id)).toBe(40);
});

it("returns the first settlement's outcome for different selections", async () => {
  const id = await detectGarments();
  const firstSnapshot = await settleJob(id, [[0]]);

  expect(await settleJob(id, [[1], [2]])).toEqual(firstSnapshot);
});

it.each([{ indexGroups: [[3]] }, { indexGroups: [[0], [0]] }, { indexGroups: [[1, 1]] }])(
  'refuses the indexes $indexGroups',
  async ({ indexGroups }) => {
    const id = await detectGarments();

    await expect(settleJob(id, indexGroups)).rejects.toMatchObject({ code: 'invalidRequest' });
  },
);

it('refuses a job of another kind', async () => {
  const id = createJobId(await createTestAccount(context, { permanentTokens: 10 }));
  await runJob(context, id);

  await expect(settleJob(id, [])).rejects.toMatchObject({ code: 'notFound' });
});

it('retains the candidates until the balance suffices', async () => {
  const id = await detectGarments(10);
  await expect(settleJob(id, [[0], [1]])).rejects.toMatchObject({ code: 'insufficientTokens' });

  await updateDevAccount(context, id.uid, { permanentTokens: 10 });

  expect(await settleJob(id, [[0], [1]])).toMatchObject({ result: { cutouts: { length: 2 } } });
});

it('retains the candidates when an unsettled job is confirmed', async () => {
  const id = await detectGarments();

  await confirmAiJob(context, id);

  expect(await resumeAiJob(context, id)).toMatchObject({ result: { kind: 'candidates' } });
});

it('fails a settlement after 24 hours', async () => {
  const id = await detectGarments();
  context.clock.advanceTime(SELECTION_TIMEOUT_MS);

  const snapshot = await settleJob(id, [[0]]);

  expect(snapshot).toMatchObject({ status: 'failed', errorCode: 'selectionExpired' });
});

it('refunds and deletes an expired selection on schedule', async () => {
  const id = await detectGarments(40);
  context.clock.advanceTime(SELECTION_TIMEOUT_MS);

  await refundOverdueAiJobs(context);

  expect(await readTokenCount(id)).toBe(40);
  expect(await countBlobs(context, id.uid)).toBe(0);
});
