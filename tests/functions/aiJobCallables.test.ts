import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { settleCutoutJobCallable, startAiJobCallable } from '../../common/callables/aiJobs';
import { createEmulatorContext } from '../../dev/functions/createEmulatorContext';
import type { AiMode } from '../../dev/functions/devCallables';
import { AVATAR_INPUT, CUTOUT_INPUT, DRESS_UP_INPUT } from '../support/server/aiFixtures';
import { createCallableClient } from '../support/server/callableClient';
import { createTestAccount, readBalance } from '../support/server/testContext';

const context = createEmulatorContext();

async function createClientWith40Tokens(aiMode: AiMode) {
  const client = createCallableClient();
  const { uid } = await client.signUp();
  await createTestAccount(context, { aiMode, permanentTokens: 40 }, uid);
  return { ...client, uid };
}

it('charges 20 tokens for two kept cut-outs', async () => {
  const { callFunction, uid } = await createClientWith40Tokens('succeed');
  const jobId = randomUUID();

  await callFunction(startAiJobCallable, { jobId, input: CUTOUT_INPUT });
  const { result } = await callFunction(settleCutoutJobCallable, {
    jobId,
    selections: [{ candidateIndexes: [0] }, { candidateIndexes: [1] }],
  });

  expect(result).toMatchObject({ kind: 'cutout', cutouts: { length: 2 } });
  expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 20 });
});

it('dresses the avatar with the real provider', async () => {
  const { callFunction } = await createClientWith40Tokens('real');

  const snapshot = await callFunction(startAiJobCallable, {
    jobId: randomUUID(),
    input: DRESS_UP_INPUT,
  });

  expect(snapshot).toMatchObject({ status: 'done', result: { spriteConfig: { pose: 'peace' } } });
});

it('refunds a job whose provider fails', async () => {
  const { callFunction, uid } = await createClientWith40Tokens('fail');

  const snapshot = await callFunction(startAiJobCallable, {
    jobId: randomUUID(),
    input: DRESS_UP_INPUT,
  });

  expect(snapshot).toMatchObject({ status: 'failed', errorCode: 'aiFailed' });
  expect(await readBalance(context, uid)).toEqual({ planTokens: 0, permanentTokens: 40 });
});

it('refuses a direct avatar call without a plan', async () => {
  const { callFunction } = await createClientWith40Tokens('succeed');

  await expect(
    callFunction(startAiJobCallable, { jobId: randomUUID(), input: AVATAR_INPUT }),
  ).rejects.toMatchObject({ details: { errorCode: 'planRequired' } });
});
