import { aiJobResultSchema } from '../../common/aiJobs';
import { checkAccountDeletionCallable } from '../../common/callables/accountData';
import {
  encodeVersion,
  type RecordVersion,
  type StoredRecord,
} from '../../services/storage/RecordRepository';
import { findDeletedUser } from '../../services/storage/signInMarkers';
import { readDisk, restoreBytes } from '../../tests/support/app/backups';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import {
  FORMATS,
  KEY_PREFIX,
  listStoredRecords,
  listStoredResults,
  readDeviceFixture,
  readFixture,
} from '../../tests/support/formats/formatFixtures';
import { createAccountStore } from '../accountStore';
import { createBatchDecisionStore } from '../addItem/batchStores';
import { createUnconfirmedJobStore } from '../aiJobs/confirmations';
import { redeemSignUpInvite } from '../billing/signUpInvite';
import { createAvatarHistoryStore } from '../dressUp/avatarHistory';
import { createPreferenceStore } from '../preferenceStore';
import { createFeedVisitStore } from '../social/friendStores';
import { createSharedSnapStore } from '../social/sharedSnapStore';
import type { StoreFactory } from '../UserSession';
import { watchSessionUser } from '../watchSessionUser';
import { createAppearanceStore } from './appearanceStore';
import { BACKUP_COLLECTIONS } from './backupCollections';
import { createDeletionStore } from './deletionStore';
import { readDeviceContents } from './readDeviceContents';
import { createRestoredPartStore } from './restoredParts';

const DIRECTORY_PREFIX = 'users/mia/';

const STORE_FACTORIES: Record<
  string,
  StoreFactory<{ getState(): unknown; readVersions(): Promise<RecordVersion<StoredRecord>[]> }>
> = {
  ...Object.fromEntries(BACKUP_COLLECTIONS.map(({ name, createStore }) => [name, createStore])),
  avatarHistory: createAvatarHistoryStore,
  batchDecisions: createBatchDecisionStore,
  feedVisits: createFeedVisitStore,
  restoredParts: createRestoredPartStore,
  unconfirmedJobs: createUnconfirmedJobStore,
};

function listCollectionNames(format: number) {
  const names = Object.keys(readDeviceFixture(format).values)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length).split('/')[0]);
  return [...new Set(names)].filter((name) => name !== 'cache');
}

/** A phone with the fixture's storage. It is offline, so that no server data replaces a cache. */
function createStoredDevice(format: number) {
  const { values, texts = {}, files } = readDeviceFixture(format);
  const device = createTestDevice();
  const { disk } = device;
  device.services.connectivity.setOnline(false);
  for (const [key, value] of Object.entries(values)) disk.values.set(key, JSON.stringify(value));
  for (const [key, text] of Object.entries(texts)) disk.values.set(key, text);
  for (const [path, base64] of Object.entries(files))
    disk.files.set(path, Buffer.from(base64, 'base64'));
  return device;
}

function waitForStateChange(store: { subscribe(listener: (state: unknown) => void): unknown }) {
  return new Promise((resolve) => store.subscribe(resolve));
}

describe.each(FORMATS)('a phone’s storage in format %i', (format) => {
  const storage = readDeviceFixture(format);
  const startSession = () => createStoredDevice(format).startSession();

  it.each(listCollectionNames(format))('opens every record of %s whole', async (name) => {
    const versions = await startSession().getStore(STORE_FACTORIES[name]).readVersions();

    expect(versions.map(encodeVersion)).toMatchObject(listStoredRecords(storage, name));
  });

  it('opens the cached account whole', async () => {
    const state = await waitForStateChange(startSession().getStore(createAccountStore));

    expect(state).toMatchObject(storage.values[`${KEY_PREFIX}cache/account`]);
  });

  it('opens the cached shared snaps whole', async () => {
    const state = await waitForStateChange(startSession().getStore(createSharedSnapStore));

    expect(state).toMatchObject(storage.values[`${KEY_PREFIX}cache/sharedSnaps`]);
  });

  it('opens every job result whole', () => {
    const storedResults = listStoredResults(storage);

    const results = aiJobResultSchema.array().nonempty().parse(storedResults);

    expect(results).toMatchObject(storedResults);
  });

  it('loses no file to the orphan sweep', async () => {
    expect((await readDeviceContents(startSession())).orphanPaths).toEqual([]);
  });
});

describe('a phone’s settings in format 2', () => {
  const { values } = readDeviceFixture(2);

  it('keep the preferences', async () => {
    const store = createStoredDevice(2).startSession().getStore(createPreferenceStore);

    expect(await waitForStateChange(store)).toMatchObject(values[`${KEY_PREFIX}cache/preferences`]);
  });

  it('keep the appearance', async () => {
    const store = createAppearanceStore(createStoredDevice(2).services);

    await store.loadAppearance();

    expect(store.getState().appearance).toBe('dark');
  });

  it('name the last user before Auth does', async () => {
    const { services } = createStoredDevice(2);
    jest.spyOn(services.auth, 'watchUser').mockReturnValue(jest.fn());

    const user = await new Promise((resolve) => watchSessionUser(services, resolve));

    expect(user).toEqual({ uid: 'mia', email: 'mia@example.com' });
  });

  it('identify a signed-in user whom the server has deleted', async () => {
    const { services } = createStoredDevice(2);
    services.refreshTokens.isUserDeleted.mockResolvedValue(true);

    expect(await findDeletedUser(services)).toEqual({ uid: 'mia', email: 'mia@example.com' });
  });

  it('keep the invite code of the sign-up', async () => {
    const { services, startSession } = createStoredDevice(2);
    services.connectivity.setOnline(true);
    const callFunction = jest.spyOn(services.functions, 'callFunction').mockResolvedValue({});

    await redeemSignUpInvite(startSession(), jest.fn());

    expect(callFunction.mock.lastCall?.[1]).toEqual({ inviteCode: 'K7PX4M' });
  });

  it('finish an interrupted deletion', async () => {
    const { services } = createStoredDevice(2);
    services.connectivity.setOnline(true);
    services.functions.setHandler(checkAccountDeletionCallable, () => ({ isDeleted: true }));
    const store = createDeletionStore(services);

    await store.resumeDeletions();

    expect(store.getState().hasFinished).toBe(true);
  });
});

describe.each([
  [1, 'backup-full.zip'],
  [1, 'backup-full-info-zip.zip'],
  [2, 'backup-full.zip'],
])('a backup in format %i (%s)', (format, fileName) => {
  const storage = readDeviceFixture(format);
  const unchangedNames = BACKUP_COLLECTIONS.filter(({ prepareRecord }) => !prepareRecord)
    .map(({ name }) => name)
    .filter((name) => listCollectionNames(format).includes(name));
  const isDone = ({ phase }: { phase: string }) => phase === 'done';

  async function restoreFixture() {
    const device = createTestDevice();
    await restoreBytes(device, readFixture(format, fileName));
    return readDisk(device);
  }

  it.each(unchangedNames)('restores %s whole', async (name) => {
    const disk = await restoreFixture();

    expect(listStoredRecords(disk, name)).toMatchObject(listStoredRecords(storage, name));
  });

  it('restores snaps as private', async () => {
    const disk = await restoreFixture();

    const privateFields = { visibility: 'private', remoteKey: null, likeCount: 0 };
    expect(listStoredRecords(disk, 'snaps')).toMatchObject(
      listStoredRecords(storage, 'snaps').map((snap) => ({ ...snap, ...privateFields })),
    );
  });

  it('restores the finished jobs whole', async () => {
    const disk = await restoreFixture();

    expect(listStoredRecords(disk, 'aiJobs').filter(isDone)).toMatchObject(
      listStoredRecords(storage, 'aiJobs').filter(isDone),
    );
  });

  it('restores the queued withdrawal, and no queued publish', async () => {
    const disk = await restoreFixture();

    expect(listStoredRecords(disk, 'visibilityChanges')).toMatchObject([{ visibility: 'private' }]);
  });

  it('restores every file except the candidates of unfinished jobs and copies of item photos', async () => {
    const expectedFiles = { ...storage.files };
    for (const job of listStoredRecords(storage, 'aiJobs').filter((job) => !isDone(job))) {
      if (job.context.itemId) delete expectedFiles[DIRECTORY_PREFIX + job.photoPath];
      delete expectedFiles[DIRECTORY_PREFIX + job.resultPath];
    }

    expect((await restoreFixture()).files).toEqual(expectedFiles);
  });
});
