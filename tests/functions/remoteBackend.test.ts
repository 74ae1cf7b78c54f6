import { randomUUID } from 'node:crypto';
import { error as writeErrorLog } from 'firebase-functions/logger';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { createEmulatorContext } from '../../dev/functions/createEmulatorContext';
import type { AiProvider } from '../../functions/src/ai/AiProvider';
import { AI_SERVICE_FAILURES } from '../support/aiService/failures';
import { AI_SERVICE_KEY } from '../support/aiService/protocol';
import { createErrorReply } from '../support/aiService/replies';
import { readDemoPhoto, startRemoteProvider } from '../support/aiService/startRemoteProvider';
import { createJobId, CUTOUT_INPUT } from '../support/server/aiFixtures';
import { runJob } from '../support/server/aiJobs';
import { createCallableClient } from '../support/server/callableClient';
import { createTestAccount, createTestContext, readBalance } from '../support/server/testContext';

vi.mock('firebase-functions/logger');

const POLL_OPTIONS = { timeout: 60_000 };
/** The start of every JPEG in base64. */
const JPEG_PREFIX = '/9j/';
const context = createTestContext();

beforeEach(() => {
  vi.clearAllMocks();
});

async function runCutoutJob(aiProvider: AiProvider) {
  const uid = await createTestAccount(context, { permanentTokens: 10 });
  const photo = (await readDemoPhoto('one-garment.jpg')).toString('base64');
  const snapshot = await runJob(context, createJobId(uid), { kind: 'cutout', photo }, aiProvider);
  return { snapshot, balance: await readBalance(context, uid) };
}

describe('a cut-out job on the remote backend', () => {
  it("offers the service's garment and holds the tokens", async () => {
    const { aiProvider } = await startRemoteProvider();

    const { snapshot, balance } = await runCutoutJob(aiProvider);

    expect(snapshot.result).toMatchObject({ candidates: [{ name: 'Navy striped tee' }] });
    expect(balance.permanentTokens).toBe(0);
  });

  it('reaches the service from the emulated function', async () => {
    const { server } = await startRemoteProvider();
    const { signUp, callFunction } = createCallableClient();
    const { uid } = await signUp();
    const aiServiceUrl = server.environment.AI_SERVICE_URL;
    const account = { aiMode: 'remote' as const, aiServiceUrl, permanentTokens: 10 };
    await createTestAccount(createEmulatorContext(), account, uid);

    const request = { jobId: randomUUID(), input: CUTOUT_INPUT };
    const { result } = await callFunction(startAiJobCallable, request);

    expect(result).toMatchObject({ candidates: [{ name: 'Navy striped tee' }] });
  });

  it.each(AI_SERVICE_FAILURES)('fails with a refund after $name', async (failure) => {
    const { aiProvider, server } = await startRemoteProvider();
    await failure.applyTo(server);

    const { snapshot, balance } = await runCutoutJob(aiProvider);

    expect(snapshot).toEqual({
      status: 'failed',
      errorCode: failure.expectedCode,
      refundedTokens: 10,
      result: null,
    });
    expect(balance.permanentTokens).toBe(10);
  });

  it('aborts a stalled request after 90 s and refunds the job', async () => {
    const { aiProvider, server } = await startRemoteProvider();
    server.enqueueReplies('images/edits', 'stall');
    const job = runCutoutJob(aiProvider);
    await expect.poll(server.countStalledRequests, POLL_OPTIONS).toBe(1);

    context.clock.advanceTime(90_000);

    const { snapshot, balance } = await job;
    expect(snapshot).toMatchObject({ status: 'failed', errorCode: 'aiTimeout' });
    expect(balance.permanentTokens).toBe(10);
    await expect.poll(server.countStalledRequests, POLL_OPTIONS).toBe(0);
  });

  it.each([
    ['an error', 400, 'POST chat/completions returned status 400'],
    ['a success', 200, 'reply chat/completions has the error invalid_type'],
  ])('logs neither the image nor the key that %s reply echoes', async (_, status, expectedLog) => {
    const { aiProvider, server } = await startRemoteProvider();
    const photo = (await readDemoPhoto('one-garment.jpg')).toString('base64');
    const message = `Bearer ${AI_SERVICE_KEY} sent ${photo}`;
    server.enqueueReplies('chat/completions', createErrorReply(status, { message }));

    await runCutoutJob(aiProvider);

    const log = JSON.stringify(vi.mocked(writeErrorLog).mock.calls);
    expect(log).toContain(expectedLog);
    expect(log).not.toContain(AI_SERVICE_KEY);
    expect(log).not.toContain(JPEG_PREFIX);
  });
});
