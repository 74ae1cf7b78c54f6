import { startAiJobCallable } from '../../common/callables/aiJobs';
import { AppError } from '../../common/errors';
import { buildFailureSnapshot } from '../../tests/support/app/builders';
import { createTestPhone } from '../../tests/support/app/createTestPhone';
import { installCutoutServer } from '../../tests/support/app/fakeCutoutServer';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { isEntryRetryable, listBatchEntries } from '../../utils/addItem/batchEntries';
import { listSelections } from '../../utils/addItem/candidateDrafts';
import { createAiJobProgressStore } from '../aiJobs/aiJobStores';
import { resumeAiJobs } from '../aiJobs/resumeAiJobs';
import {
  addBatchPhotos,
  discardBatch,
  discardBatchCandidates,
  keepBatchItems,
  retryFailedEntries,
} from './editBatch';
import { runBatch } from './runBatch';

const neverReply = () => new Promise<never>(() => undefined);

/** Every method resolves once the batch has nothing more to do. */
function createBatchPhone(permanentTokens = 100) {
  const phone = createTestPhone({ account: { permanentTokens } });
  const server = installCutoutServer(phone);
  let session = phone.startSession();
  runBatch(session);

  const listEntries = () =>
    listBatchEntries(
      phone.listRecords('batchPhotos'),
      phone.listRecords('aiJobs'),
      session.getStore(createAiJobProgressStore).getState(),
    );

  return {
    ...phone,
    server,
    listEntries,
    getSession: () => session,
    listStatuses: () => listEntries().map(({ status }) => status),
    async addPhotos(...contents: string[]) {
      await addBatchPhotos(
        session,
        contents.map((content) => addFakePhoto(phone.disk, content)),
      );
      await jest.runAllTimersAsync();
    },
    async restart() {
      session.end();
      phone.disk.externalFiles.clear();
      session = phone.startSession();
      runBatch(session);
      await resumeAiJobs(session);
      await jest.runAllTimersAsync();
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('a batch', () => {
  it('continues after a photo without clothing', async () => {
    const phone = createBatchPhone();

    await phone.addPhotos('tee', 'teapot', 'tee');

    expect(phone.listStatuses()).toEqual(['ready', 'failed', 'ready']);
  });

  it('continues after a photo that cannot be decoded', async () => {
    const phone = createBatchPhone();
    const decodeError = new AppError('unsupportedImage', 'source could not be decoded');
    phone.services.imageProcessor.resizeImage.mockRejectedValueOnce(decodeError);

    await phone.addPhotos('corrupt', 'tee');

    expect(phone.listStatuses()).toEqual(['failed', 'ready']);
  });

  it('runs two jobs at a time', async () => {
    const phone = createBatchPhone();
    phone.services.functions.handle(startAiJobCallable, neverReply);

    await phone.addPhotos('tee', 'tee', 'tee');

    expect(phone.listStatuses()).toEqual(['running', 'running', 'queued']);
  });

  it('pauses when the tokens run out', async () => {
    const phone = createBatchPhone(10);

    await phone.addPhotos('tee', 'tee', 'tee');

    expect(phone.listStatuses()).toEqual(['ready', 'queued', 'queued']);
  });

  it('resumes when tokens arrive', async () => {
    const phone = createBatchPhone(10);
    await phone.addPhotos('tee', 'tee', 'tee');

    phone.server.setBalance(20);
    await jest.runAllTimersAsync();

    expect(phone.listStatuses()).toEqual(['ready', 'ready', 'ready']);
  });

  it('holds tokens once per photo across a restart that lost two requests', async () => {
    const phone = createBatchPhone();
    await phone.addPhotos('tee');
    phone.services.functions.handle(startAiJobCallable, neverReply);
    await phone.addPhotos('tee', 'tee', 'tee');
    phone.server.installHandlers();

    await phone.restart();

    expect(phone.listStatuses()).toEqual(['ready', 'ready', 'ready', 'ready']);
    expect(phone.server.getBalance()).toBe(60);
  });

  it('stops resending a photo that the server keeps refusing', async () => {
    const phone = createBatchPhone();
    phone.services.functions.handle(startAiJobCallable, () => {
      throw new AppError('tooManyRunningJobs', 'runningJobCount is 3');
    });

    await phone.addPhotos('tee');

    expect(phone.listEntries()).toMatchObject([{ errorCode: 'tooManyRunningJobs' }]);
    expect(phone.services.functions.listRequests(startAiJobCallable)).toHaveLength(4);
  });

  it('sends a failed photo again on request', async () => {
    const phone = createBatchPhone();
    phone.services.functions.handle(startAiJobCallable, () => buildFailureSnapshot('aiFailed'));
    await phone.addPhotos('tee');
    phone.server.installHandlers();

    await retryFailedEntries(phone.getSession(), [phone.listEntries()[0].id]);
    await jest.runAllTimersAsync();

    expect(phone.listStatuses()).toEqual(['ready']);
  });

  it('pays for one photo’s items with the refund of another', async () => {
    const phone = createBatchPhone(20);
    await phone.addPhotos('outfit', 'tee');
    const [outfit, tee] = phone.listEntries();

    await keepBatchItems(phone.getSession(), [
      { jobId: outfit.id, selections: listSelections(outfit.drafts) },
      { jobId: tee.id, selections: [] },
    ]);

    expect(phone.listRecords('items')).toHaveLength(2);
    expect(phone.server.getBalance()).toBe(0);
  });

  it('refunds every hold and deletes every file when it is discarded', async () => {
    const phone = createBatchPhone(20);
    await phone.addPhotos('teapot', 'tee', 'tee', 'tee');

    await discardBatch(phone.getSession());
    await jest.runAllTimersAsync();

    expect(phone.server.getBalance()).toBe(20);
    expect([...phone.disk.files.keys()]).toEqual([]);
  });

  it('refunds candidates that were discarded offline, after a restart', async () => {
    const phone = createBatchPhone(20);
    await phone.addPhotos('tee', 'tee');
    const jobIds = phone.listEntries().map(({ id }) => id);
    phone.services.connectivity.setOnline(false);

    await discardBatchCandidates(phone.getSession(), jobIds);
    phone.getSession().end();
    phone.services.connectivity.setOnline(true);
    await phone.restart();

    expect(phone.server.getBalance()).toBe(20);
    expect(phone.listEntries()).toEqual([]);
  });

  it('queues none of the photos when the disk fills up', async () => {
    const phone = createBatchPhone();
    const { fileStore } = phone.services;
    const { copyFile } = fileStore;
    jest
      .spyOn(fileStore, 'copyFile')
      .mockImplementationOnce(copyFile)
      .mockRejectedValueOnce(new AppError('diskFull', 'No space left'));

    await expect(phone.addPhotos('tee', 'tee')).rejects.toMatchObject({ code: 'diskFull' });

    expect(phone.listEntries()).toEqual([]);
  });
});

describe('a batch of 30 photos', () => {
  const photoContents = Array<string>(30).fill('tee');

  it('becomes 30 items for 300 tokens, and leaves only their files', async () => {
    const phone = createBatchPhone(300);
    await phone.addPhotos(...photoContents);
    const jobs = phone
      .listEntries()
      .map(({ id, drafts }) => ({ jobId: id, selections: listSelections(drafts) }));

    await keepBatchItems(phone.getSession(), jobs);

    expect(phone.listRecords('items')).toHaveLength(30);
    expect(phone.server.getBalance()).toBe(0);
    expect([...phone.disk.files.keys()].filter((path) => !path.includes('/items/'))).toEqual([]);
  });

  it('reads only the two running photos into memory', async () => {
    const phone = createBatchPhone(300);
    phone.services.functions.handle(startAiJobCallable, neverReply);
    const readBase64 = jest.spyOn(phone.services.fileStore, 'readBase64');

    await phone.addPhotos(...photoContents);

    expect(readBase64).toHaveBeenCalledTimes(2);
  });

  it('keeps every photo that the daily limit refused, for one retry of all', async () => {
    const phone = createBatchPhone(300);
    phone.services.functions.handle(startAiJobCallable, () => {
      throw new AppError('tooManyRefundedDetections', '50 detections refunded in 24 hours');
    });
    await phone.addPhotos(...photoContents);
    const entryIds = phone
      .listEntries()
      .filter(isEntryRetryable)
      .map(({ id }) => id);
    phone.server.installHandlers();

    await retryFailedEntries(phone.getSession(), entryIds);
    await jest.runAllTimersAsync();

    expect(phone.listStatuses()).toEqual(Array(30).fill('ready'));
    expect(phone.services.functions.listRequests(startAiJobCallable)).toHaveLength(60);
  });
});
