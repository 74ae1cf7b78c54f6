import { settleCutoutJobCallable, startAiJobCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { buildFailureSnapshot } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { installCutoutServer } from '../../tests/support/app/fakeCutoutServer';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { isEntryRetryable, listBatchEntries } from '../../utils/addItem/batchEntries';
import { listSelections } from '../../utils/addItem/candidateDrafts';
import { createAiJobProgressStore } from '../aiJobs/aiJobStores';
import { resumeAiJobs } from '../aiJobs/resumeAiJobs';
import {
  discardBatch,
  discardBatchCandidates,
  removePendingPhoto,
  retryFailedEntries,
} from './editBatch';
import { keepBatchItems } from './keepBatchItems';
import { runBatch } from './runBatch';
import { queueUnsentPhotos, storeUnsentPhotos } from './unsentPhotos';

const createPendingPromise = () => new Promise<never>(() => undefined);

/** Every method resolves once the batch has nothing more to do. */
function createBatchDevice(permanentTokens = 100) {
  const device = createTestDevice({ account: { permanentTokens } });
  const server = installCutoutServer(device);
  let session = device.startSession();
  runBatch(session);

  const listEntries = () =>
    listBatchEntries(
      device.listRecords('batchPhotos'),
      device.listRecords('aiJobs'),
      session.getStore(createAiJobProgressStore).getState(),
    );

  return {
    ...device,
    server,
    listEntries,
    getSession: () => session,
    listStatuses: () => listEntries().map(({ status }) => status),
    async addPhotos(...contents: string[]) {
      await storeUnsentPhotos(
        session,
        contents.map((content) => addFakePhoto(device.disk, content)),
      );
      await queueUnsentPhotos(session);
      await jest.runAllTimersAsync();
    },
    async restartSession() {
      session.endSession();
      device.disk.externalFiles.clear();
      session = device.startSession();
      runBatch(session);
      await resumeAiJobs(session);
      await jest.runAllTimersAsync();
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('a batch', () => {
  it('continues after a photo without clothing', async () => {
    const device = createBatchDevice();

    await device.addPhotos('tee', 'teapot', 'tee');

    expect(device.listStatuses()).toEqual(['ready', 'failed', 'ready']);
  });

  it('continues after a photo that cannot be decoded', async () => {
    const device = createBatchDevice();
    const decodeError = new AppError('unsupportedImage', 'source could not be decoded');
    device.services.imageProcessor.resizeImage.mockRejectedValueOnce(decodeError);

    await device.addPhotos('corrupt', 'tee');

    expect(device.listStatuses()).toEqual(['failed', 'ready']);
  });

  it('runs two jobs at a time', async () => {
    const device = createBatchDevice();
    device.services.functions.setHandler(startAiJobCallable, createPendingPromise);

    await device.addPhotos('tee', 'tee', 'tee');

    expect(device.listStatuses()).toEqual(['running', 'running', 'queued']);
  });

  it('pauses when the tokens run out', async () => {
    const device = createBatchDevice(10);

    await device.addPhotos('tee', 'tee', 'tee');

    expect(device.listStatuses()).toEqual(['ready', 'queued', 'queued']);
  });

  it('resumes when tokens arrive', async () => {
    const device = createBatchDevice(10);
    await device.addPhotos('tee', 'tee', 'tee');

    device.server.setBalance(20);
    await jest.runAllTimersAsync();

    expect(device.listStatuses()).toEqual(['ready', 'ready', 'ready']);
  });

  it('holds tokens once per photo across a restart that lost two requests', async () => {
    const device = createBatchDevice();
    await device.addPhotos('tee');
    device.services.functions.setHandler(startAiJobCallable, createPendingPromise);
    await device.addPhotos('tee', 'tee', 'tee');
    device.server.installHandlers();

    await device.restartSession();

    expect(device.listStatuses()).toEqual(['ready', 'ready', 'ready', 'ready']);
    expect(device.server.getBalance()).toBe(60);
  });

  it('stops resending a photo that the server keeps refusing', async () => {
    const device = createBatchDevice();
    device.services.functions.setHandler(startAiJobCallable, () => {
      throw new AppError('tooManyRunningJobs', 'runningJobCount is 3');
    });

    await device.addPhotos('tee');

    expect(device.listEntries()).toMatchObject([{ errorCode: 'tooManyRunningJobs' }]);
    expect(device.services.functions.listRequests(startAiJobCallable)).toHaveLength(4);
  });

  it('sends a failed photo again on request', async () => {
    const device = createBatchDevice();
    device.services.functions.setHandler(startAiJobCallable, () =>
      buildFailureSnapshot('aiFailed'),
    );
    await device.addPhotos('tee');
    device.server.installHandlers();

    await retryFailedEntries(device.getSession(), [device.listEntries()[0].id]);
    await jest.runAllTimersAsync();

    expect(device.listStatuses()).toEqual(['ready']);
  });

  it('pays for one photo’s items with the refund of another', async () => {
    const device = createBatchDevice(20);
    await device.addPhotos('outfit', 'tee');
    const [outfit, tee] = device.listEntries();

    await keepBatchItems(device.getSession(), [
      { jobId: outfit.id, selections: listSelections(outfit.drafts) },
      { jobId: tee.id, selections: [] },
    ]);

    expect(device.listRecords('items')).toHaveLength(2);
    expect(device.server.getBalance()).toBe(0);
  });

  it('saves every kept item after a restart during the first settlement', async () => {
    const device = createBatchDevice();
    await device.addPhotos('tee', 'tee', 'outfit');
    const jobs = device
      .listEntries()
      .map(({ id, drafts }) => ({ jobId: id, selections: listSelections(drafts) }));
    device.services.functions.setHandler(settleCutoutJobCallable, createPendingPromise);
    void keepBatchItems(device.getSession(), jobs);
    await jest.runAllTimersAsync();
    device.server.installHandlers();

    await device.restartSession();

    expect(device.listRecords('items')).toHaveLength(4);
    expect(device.server.getBalance()).toBe(60);
  });

  it('does not take in the failures that an earlier batch left', async () => {
    const device = createBatchDevice();
    await device.addPhotos('teapot', 'teapot');

    await device.addPhotos('tee', 'tee');

    expect(device.listEntries()).toMatchObject([
      { index: 0, status: 'ready' },
      { index: 1, status: 'ready' },
    ]);
    expect(device.listRecords('aiJobs').filter(({ batch }) => !batch)).toHaveLength(2);
  });

  it('refunds a removed photo whose job had started meanwhile', async () => {
    const device = createBatchDevice(20);
    await device.addPhotos('tee', 'tee');

    await removePendingPhoto(device.getSession(), device.listEntries()[0].id);
    await jest.runAllTimersAsync();

    expect(device.server.getBalance()).toBe(10);
  });

  it('refunds every hold and deletes every file when it is discarded', async () => {
    const device = createBatchDevice(20);
    await device.addPhotos('teapot', 'tee', 'tee', 'tee');

    await discardBatch(device.getSession());
    await jest.runAllTimersAsync();

    expect(device.server.getBalance()).toBe(20);
    expect([...device.disk.files.keys()]).toEqual([]);
  });

  it('refunds candidates that were discarded offline, after a restart', async () => {
    const device = createBatchDevice(20);
    await device.addPhotos('tee', 'tee');
    const jobIds = device.listEntries().map(({ id }) => id);
    device.services.connectivity.setOnline(false);

    await discardBatchCandidates(device.getSession(), jobIds);
    device.getSession().endSession();
    device.services.connectivity.setOnline(true);
    await device.restartSession();

    expect(device.server.getBalance()).toBe(20);
    expect(device.listEntries()).toEqual([]);
  });

  it('queues none of the photos when the disk fills up', async () => {
    const device = createBatchDevice();
    const { fileStore } = device.services;
    const { copyFile } = fileStore;
    jest
      .spyOn(fileStore, 'copyFile')
      .mockImplementationOnce(copyFile)
      .mockRejectedValueOnce(new AppError('diskFull', 'No space left'));

    await expect(device.addPhotos('tee', 'tee')).rejects.toMatchObject({ code: 'diskFull' });

    expect(device.listEntries()).toEqual([]);
  });
});

describe('a batch of 30 photos', () => {
  const photoContents = Array<string>(30).fill('tee');

  it('becomes 30 items for 300 tokens, and leaves only their files', async () => {
    const device = createBatchDevice(300);
    await device.addPhotos(...photoContents);
    const jobs = device
      .listEntries()
      .map(({ id, drafts }) => ({ jobId: id, selections: listSelections(drafts) }));

    await keepBatchItems(device.getSession(), jobs);

    expect(device.listRecords('items')).toHaveLength(30);
    expect(device.server.getBalance()).toBe(0);
    expect([...device.disk.files.keys()].filter((path) => !path.includes('/items/'))).toEqual([]);
  });

  it('reads only the two running photos into memory', async () => {
    const device = createBatchDevice(300);
    device.services.functions.setHandler(startAiJobCallable, createPendingPromise);
    const readBase64 = jest.spyOn(device.services.fileStore, 'readBase64');

    await device.addPhotos(...photoContents);

    expect(readBase64).toHaveBeenCalledTimes(2);
  });

  it('keeps every photo that the daily limit refused, for one retry of all', async () => {
    const device = createBatchDevice(300);
    device.services.functions.setHandler(startAiJobCallable, () => {
      throw new AppError('tooManyRefundedDetections', '50 detections refunded in 24 hours');
    });
    await device.addPhotos(...photoContents);
    const entryIds = device
      .listEntries()
      .filter(isEntryRetryable)
      .map(({ id }) => id);
    device.server.installHandlers();

    await retryFailedEntries(device.getSession(), entryIds);
    await jest.runAllTimersAsync();

    expect(device.listStatuses()).toEqual(Array(30).fill('ready'));
    expect(device.services.functions.listRequests(startAiJobCallable)).toHaveLength(60);
  });
});
