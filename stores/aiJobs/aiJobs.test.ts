import { waitFor } from '@testing-library/react-native';
import {
  confirmAiJobCallable,
  resumeAiJobCallable,
  settleCutoutJobCallable,
  startAiJobCallable,
} from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { getAiJobPath } from '../../common/firestorePaths';
import {
  buildItem,
  buildResultSnapshot,
  encodeBase64,
  FIGURE,
  SPRITE_CONFIG,
} from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { createAiJobProgressStore } from './aiJobStores';
import { resumeAiJobs } from './resumeAiJobs';
import { JOB_RETRY_DELAY_MS } from './retryJobStep';
import { settleCutoutJob } from './settleCutoutJob';
import { startAiJob } from './startAiJob';
import { findStartedJobId, type AiJobRequest } from './startedJobs';

const render = encodeBase64('render');
const appearance = { silhouette: 'tee', baseColor: '#112233' } as const;
const dressUpSnapshot = buildResultSnapshot({
  kind: 'dressUp',
  render,
  spriteConfig: SPRITE_CONFIG,
});
const dressUpRequest: AiJobRequest = {
  context: { kind: 'dressUp', figure: FIGURE, itemIds: [] },
  photoUri: null,
};
const createPendingPromise = () => new Promise<never>(() => undefined);

function waitForPhase(device: TestDevice, phase: string) {
  return waitFor(() => expect(device.listRecords('aiJobs')).toMatchObject([{ phase }]));
}

beforeEach(() => jest.useFakeTimers());

describe('an AI job', () => {
  it('confirms the result to the server once it is stored', async () => {
    const device = createTestDevice();
    const { functions } = device.services;
    functions.setHandler(startAiJobCallable, () => dressUpSnapshot);

    const jobId = await startAiJob(device.startSession(), dressUpRequest);

    await waitFor(() => expect(functions.listRequests(confirmAiJobCallable)).toEqual([{ jobId }]));
    expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'done' }]);
  });

  it('is found again by a repeated request', async () => {
    const device = createTestDevice();
    device.services.functions.setHandler(startAiJobCallable, createPendingPromise);
    const session = device.startSession();

    const jobId = await startAiJob(session, dressUpRequest);

    expect(findStartedJobId(session, dressUpRequest)).toBe(jobId);
  });

  it('fails without a refund when the server refuses it', async () => {
    const device = createTestDevice();
    device.services.functions.setHandler(startAiJobCallable, () => {
      throw new AppError('tooManyRunningJobs', 'runningJobCount 3');
    });

    await startAiJob(device.startSession(), dressUpRequest);

    await waitForPhase(device, 'failed');
    expect(device.listRecords('aiJobs')).toMatchObject([
      { errorCode: 'tooManyRunningJobs', refundedTokens: 0 },
    ]);
  });

  it('is sent again under the same ID after its request was lost', async () => {
    const device = createTestDevice();
    const { functions } = device.services;
    functions.setHandler(startAiJobCallable, () => {
      functions.setHandler(startAiJobCallable, () => dressUpSnapshot);
      throw new AppError('serverUnreachable', 'Connection reset');
    });

    const jobId = await startAiJob(device.startSession(), dressUpRequest);
    await jest.runAllTimersAsync();

    expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'done' }]);
    expect(functions.listRequests(startAiJobCallable)).toMatchObject([{ jobId }, { jobId }]);
  });

  it('is asked about, not sent again, once the server is known to have it', async () => {
    const device = createTestDevice();
    const { database, functions } = device.services;
    functions.setHandler(startAiJobCallable, ({ jobId }) => {
      database.setDocument(getAiJobPath('mia', jobId), {});
      throw new AppError('serverUnreachable', 'Connection reset');
    });
    functions.setHandler(resumeAiJobCallable, () => dressUpSnapshot);

    await startAiJob(device.startSession(), dressUpRequest);
    await jest.runAllTimersAsync();

    expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'done' }]);
    expect(functions.listRequests(startAiJobCallable)).toHaveLength(1);
  });

  it('reports a repeated unexpected error once', async () => {
    const device = createTestDevice();
    const throwUnknownError = jest.fn((): never => {
      throw new AppError('unknown', 'Response does not match responseSchema');
    });
    device.services.functions.setHandler(startAiJobCallable, throwUnknownError);
    device.services.functions.setHandler(resumeAiJobCallable, throwUnknownError);

    await startAiJob(device.startSession(), dressUpRequest);
    await jest.advanceTimersByTimeAsync(2 * JOB_RETRY_DELAY_MS);

    expect(throwUnknownError).toHaveBeenCalledTimes(4);
    expect(device.services.reportError).toHaveBeenCalledTimes(1);
  });

  it('gets its result after the app was killed, even if the repeat is refused', async () => {
    const device = createTestDevice();
    const { functions } = device.services;
    functions.setHandler(startAiJobCallable, createPendingPromise);
    functions.setHandler(resumeAiJobCallable, () => dressUpSnapshot);
    const killedSession = device.startSession();
    await startAiJob(killedSession, dressUpRequest);
    killedSession.endSession();
    functions.setHandler(startAiJobCallable, () => {
      throw new AppError('rateLimited', 'Too many requests');
    });

    await resumeAiJobs(device.startSession());

    await waitForPhase(device, 'done');
  });

  it('makes no call after its user has signed out', async () => {
    const device = createTestDevice();
    const { functions } = device.services;
    const session = device.startSession();
    functions.setHandler(resumeAiJobCallable, () => dressUpSnapshot);
    functions.setHandler(startAiJobCallable, () => {
      session.endSession();
      throw new AppError('serverUnreachable', 'Connection reset');
    });

    await startAiJob(session, dressUpRequest);
    await jest.runAllTimersAsync();

    expect(functions.listRequests(resumeAiJobCallable)).toEqual([]);
  });

  it('leaves the result on the server until a full disk has space', async () => {
    const device = createTestDevice();
    const { functions } = device.services;
    functions.setHandler(startAiJobCallable, () => {
      device.disk.isFull = true;
      return dressUpSnapshot;
    });
    const session = device.startSession();
    const jobId = await startAiJob(session, dressUpRequest);
    const getProgress = () => session.getStore(createAiJobProgressStore).getState()[jobId];
    await waitFor(() => expect(getProgress()?.interruptionCode).toBe('diskFull'));
    expect(functions.listRequests(confirmAiJobCallable)).toEqual([]);

    device.disk.isFull = false;

    await waitForPhase(device, 'done');
  });

  it('stores the appearance that the server read from an item’s image', async () => {
    const device = createTestDevice({ items: [buildItem({ id: 'tee', appearance: null })] });
    const spriteConfig = { ...FIGURE, garments: [{ category: 'top' as const, appearance }] };
    device.services.functions.setHandler(startAiJobCallable, () =>
      buildResultSnapshot({ kind: 'dressUp', render, spriteConfig }),
    );

    await startAiJob(device.startSession(), {
      context: { kind: 'dressUp', figure: FIGURE, itemIds: ['tee'] },
      photoUri: null,
    });

    await waitForPhase(device, 'done');
    expect(device.listRecords('items')).toMatchObject([{ appearance }]);
  });
});

describe('settling a cut-out job', () => {
  const selection = {
    candidateIndexes: [0],
    name: 'Navy tee',
    category: 'top' as const,
    colour: 'Navy',
  };
  const source = { box: { x: 0, y: 0, width: 1, height: 1 }, rotationDegrees: 0 } as const;
  const cutoutSnapshot = buildResultSnapshot({
    kind: 'cutout',
    cutouts: [{ selectionIndex: 0, image: render, thumbnail: render, appearance, source }],
  });

  async function startCutoutJob() {
    const device = createTestDevice();
    device.services.functions.setHandler(startAiJobCallable, () =>
      buildResultSnapshot({ kind: 'candidates', candidates: [] }),
    );
    const session = device.startSession();
    const photoUri = addFakePhoto(device.disk).uri;
    const jobId = await startAiJob(session, { context: { kind: 'cutout' }, photoUri });
    await waitForPhase(device, 'awaitingSelection');
    return { device, session, jobId };
  }

  it('replaces the job with the kept items', async () => {
    const { device, session, jobId } = await startCutoutJob();
    device.services.functions.setHandler(settleCutoutJobCallable, () => cutoutSnapshot);

    await settleCutoutJob(session, jobId, [selection]);

    expect(device.listRecords('items')).toMatchObject([{ name: 'Navy tee', appearance }]);
    expect(device.listRecords('aiJobs')).toEqual([]);
  });

  it('keeps the candidates when the tokens do not suffice', async () => {
    const { device, session, jobId } = await startCutoutJob();
    device.services.functions.setHandler(settleCutoutJobCallable, () => {
      throw new AppError('insufficientTokens', 'tokenCost 10 exceeds totalTokens 0');
    });

    const settling = settleCutoutJob(session, jobId, [selection]);

    await expect(settling).rejects.toMatchObject({ code: 'insufficientTokens' });
    expect(device.listRecords('aiJobs')).toMatchObject([{ phase: 'awaitingSelection' }]);
  });

  it('deletes a discarded job that the server does not know', async () => {
    const { device, session, jobId } = await startCutoutJob();
    device.services.functions.setHandler(settleCutoutJobCallable, () => {
      throw new AppError('notFound', 'jobId is not a cut-out job');
    });

    await settleCutoutJob(session, jobId, []);

    expect(device.listRecords('aiJobs')).toEqual([]);
  });

  it('saves the paid items at the launch after a kill', async () => {
    const { device, session, jobId } = await startCutoutJob();
    device.services.functions.setHandler(settleCutoutJobCallable, createPendingPromise);
    void settleCutoutJob(session, jobId, [selection]);
    await waitForPhase(device, 'settling');
    session.endSession();
    device.services.functions.setHandler(settleCutoutJobCallable, () => cutoutSnapshot);

    await resumeAiJobs(device.startSession());

    await waitFor(() => expect(device.listRecords('items')).toMatchObject([{ name: 'Navy tee' }]));
  });
});
