import { readFileSync } from 'node:fs';
import { aiJobResultSchema } from '../../common/aiJobs';
import { readDisk, restoreBytes } from '../../tests/support/app/backups';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { createAccountStore } from '../accountStore';
import { createBatchPhotoStore } from '../addItem/batchStores';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import { createUnconfirmedJobStore } from '../aiJobs/confirmations';
import { createAvatarHistoryStore } from '../dressUp/avatarHistory';
import {
  createAvatarStore,
  createItemStore,
  createOutfitStore,
  createSnapStore,
  createStickerStore,
} from '../recordStores';
import { createFeedVisitStore } from '../social/friendStores';
import { createSharedSnapStore } from '../social/sharedSnapStore';
import { createVisibilityChangeStore } from '../social/sharingStores';
import type { StoreFactory } from '../UserSession';

const KEY_PREFIX = 'pixdrobe/v1/mia/';
const DIRECTORY_PREFIX = 'users/mia/';

const readFixture = (fileName: string) => readFileSync(`tests/fixtures/format-1/${fileName}`);
const storage: ReturnType<typeof readDisk> = JSON.parse(readFixture('device-full.json').toString());

function listStoredRecords(collectionName: string) {
  return Object.entries(storage.values)
    .filter(([key]) => key.startsWith(`${KEY_PREFIX}${collectionName}/`))
    .map(([, record]) => record);
}

/** Starts a session on the fixture's storage, offline, so that no server data replaces a cache. */
function startStoredSession() {
  const device = createTestDevice();
  device.services.connectivity.setOnline(false);
  for (const [key, value] of Object.entries(storage.values)) {
    device.disk.values.set(key, JSON.stringify(value));
  }
  return device.startSession();
}

function waitForStateChange(store: { subscribe(listener: (state: unknown) => void): unknown }) {
  return new Promise((resolve) => store.subscribe(resolve));
}

describe('a phone’s storage in format 1', () => {
  it.each<
    [number, string, StoreFactory<{ getState(): unknown; readRecords(): Promise<object[]> }>]
  >([
    [39, 'items', createItemStore],
    [14, 'outfits', createOutfitStore],
    [1, 'avatars', createAvatarStore],
    [1, 'avatarHistory', createAvatarHistoryStore],
    [4, 'snaps', createSnapStore],
    [4, 'stickers', createStickerStore],
    [8, 'aiJobs', createAiJobStore],
    [1, 'unconfirmedJobs', createUnconfirmedJobStore],
    [2, 'batchPhotos', createBatchPhotoStore],
    [1, 'feedVisits', createFeedVisitStore],
    [2, 'visibilityChanges', createVisibilityChangeStore],
  ])('opens all %i records of %s whole', async (recordCount, collectionName, createStore) => {
    const records = await startStoredSession().getStore(createStore).readRecords();

    expect(records).toHaveLength(recordCount);
    expect(records).toMatchObject(listStoredRecords(collectionName));
  });

  it('opens the cached account whole', async () => {
    const state = await waitForStateChange(startStoredSession().getStore(createAccountStore));

    expect(state).toMatchObject(storage.values[`${KEY_PREFIX}cache/account`]);
  });

  it('opens the cached shared snaps whole', async () => {
    const state = await waitForStateChange(startStoredSession().getStore(createSharedSnapStore));

    expect(state).toMatchObject(storage.values[`${KEY_PREFIX}cache/sharedSnaps`]);
  });

  it('opens every job result whole', () => {
    const storedResults = Object.entries(storage.files)
      .filter(([path]) => path.endsWith('-result.json'))
      .map(([, base64]) => JSON.parse(Buffer.from(base64, 'base64').toString()));

    const results = aiJobResultSchema.array().parse(storedResults);

    expect(results).toHaveLength(6);
    expect(results).toMatchObject(storedResults);
  });
});

describe.each(['backup-full.zip', 'backup-full-info-zip.zip'])('%s in format 1', (fileName) => {
  async function restoreFixture() {
    const device = createTestDevice();
    await restoreBytes(device, readFixture(fileName));
    return device;
  }

  it.each(['items', 'outfits', 'avatars', 'stickers'])('restores %s whole', async (name) => {
    const device = await restoreFixture();

    expect(device.listRecords(name)).toMatchObject(listStoredRecords(name));
  });

  it('restores snaps as private', async () => {
    const device = await restoreFixture();

    const privateFields = { visibility: 'private', remoteKey: null, likeCount: 0 };
    expect(device.listRecords('snaps')).toMatchObject(
      listStoredRecords('snaps').map((snap) => ({ ...snap, ...privateFields })),
    );
  });

  it('restores the finished jobs whole', async () => {
    const device = await restoreFixture();

    expect(device.listRecords('aiJobs').filter(({ phase }) => phase === 'done')).toMatchObject(
      listStoredRecords('aiJobs').filter(({ phase }) => phase === 'done'),
    );
  });

  it('restores the queued withdrawal, and no queued publish', async () => {
    const device = await restoreFixture();

    expect(device.listRecords('visibilityChanges')).toMatchObject([{ visibility: 'private' }]);
  });

  it('restores every file except the candidates of unfinished jobs and copies of item photos', async () => {
    const unfinishedJobs = listStoredRecords('aiJobs').filter(({ phase }) => phase !== 'done');
    const expectedFiles = { ...storage.files };
    for (const record of unfinishedJobs) {
      if (record.context.itemId) delete expectedFiles[DIRECTORY_PREFIX + record.photoPath];
      delete expectedFiles[DIRECTORY_PREFIX + record.resultPath];
    }

    const device = await restoreFixture();

    expect(readDisk(device).files).toEqual(expectedFiles);
  });
});
