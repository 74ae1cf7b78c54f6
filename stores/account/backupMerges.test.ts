import { ITEM_COLLECTION } from '../../services/storage/collections';
import {
  createControls,
  createFullDevice,
  exportBytes,
  PICKED_URI,
  readDisk,
  restoreBytes,
} from '../../tests/support/app/backups';
import { buildAvatar, buildItem, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { addFakePhoto } from '../../tests/support/app/fakeDevice';
import { serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { describeRestore, type RestoreSummary } from '../../utils/account/describeRestore';
import { queueUnsentPhotos, storeUnsentPhotos } from '../addItem/unsentPhotos';
import { AI_JOB_COLLECTION } from '../aiJobs/aiJobStores';
import { updateItems } from '../closet/editItems';
import { createSnapStore } from '../recordStores';
import { startSocialSync } from '../social/startSocialSync';
import { setSnapVisibility } from '../social/visibilityChanges';
import { restoreBackup } from './restoreBackup';
import { writeBackupArchive, type ExportedBackup } from './writeBackupArchive';

const getMessage = (summary: RestoreSummary) =>
  describeRestore(summary).message.replaceAll('\u00A0', ' ');

async function renameTee(device: TestDevice, name: string) {
  jest.advanceTimersByTime(1000);
  await updateItems(device.startSession(), ['tee'], { name });
}

async function createTwoDevices() {
  const oldDevice = createFullDevice();
  const newDevice = createTestDevice();
  await restoreBytes(newDevice, await exportBytes(oldDevice));
  return { oldDevice, newDevice };
}

beforeEach(() => jest.useFakeTimers());

describe('of two versions of a record', () => {
  it('the backup’s stays if it was edited later', async () => {
    const { oldDevice, newDevice } = await createTwoDevices();
    await renameTee(newDevice, 'Earlier');
    await renameTee(oldDevice, 'Later');

    const summary = await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(newDevice.listRecords('items')[0].name).toBe('Later');
    expect(getMessage(summary)).toBe('We updated 1 item with newer edits.');
  });

  it('the phone’s stays if it was edited later', async () => {
    const { oldDevice, newDevice } = await createTwoDevices();
    await renameTee(oldDevice, 'Earlier');
    await renameTee(newDevice, 'Later');

    const summary = await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(newDevice.listRecords('items')[0].name).toBe('Later');
    expect(getMessage(summary)).toBe('We kept this phone’s version of 1 item.');
  });

  it('a later like is no edit, and outlasts the update', async () => {
    const { oldDevice, newDevice } = await createTwoDevices();
    await oldDevice
      .startSession()
      .getStore(createSnapStore)
      .updateRecord('snap-1', { date: '2026-05-05' });
    jest.advanceTimersByTime(1000);
    await newDevice
      .startSession()
      .getStore(createSnapStore)
      .updateRecord('snap-1', { likeCount: 3 });

    await restoreBytes(newDevice, await exportBytes(oldDevice));

    expect(newDevice.listRecords('snaps')).toMatchObject([{ date: '2026-05-05', likeCount: 3 }]);
  });
});

it.each([
  ['phoneAvatar', 'own'],
  ['archiveAvatar', 'archived'],
] as const)('leaves only the chosen %s, with its photo', async (choice, id) => {
  const createAvatars = (id: string) => [buildAvatar({ id, facePhotoPath: `avatars/${id}.jpg` })];
  const device = createTestDevice({ avatars: createAvatars('own') });
  device.disk.externalFiles.set(
    PICKED_URI,
    await exportBytes(createTestDevice({ avatars: createAvatars('archived') })),
  );

  await restoreBackup(device.startSession(), PICKED_URI, {
    ...createControls(),
    chooseAvatar: async (conflict) => conflict[choice],
  });

  expect(device.listRecords('avatars')).toMatchObject([{ id, isCurrent: true }]);
  expect([...device.disk.files.keys()]).toEqual([`users/mia/avatars/${id}.jpg`]);
});

it('restores the waiting photos of a batch as unsent', async () => {
  const oldDevice = createTestDevice();
  const session = oldDevice.startSession();
  await storeUnsentPhotos(session, [addFakePhoto(oldDevice.disk)]);
  await queueUnsentPhotos(session);
  const newDevice = createTestDevice();

  const summary = await restoreBytes(newDevice, await exportBytes(oldDevice));

  expect(newDevice.listRecords('batchPhotos')).toMatchObject([{ isUnsent: true }]);
  expect(getMessage(summary)).toBe('We added 1 waiting photo.');
});

it('restores the photo of an undecided cut-out as a failed job outside the batch', async () => {
  const oldDevice = createTestDevice();
  const [photoPath, resultPath] = ['jobs/job-photo.jpg', 'jobs/job-result.json'];
  oldDevice.addRecords(AI_JOB_COLLECTION, [
    {
      id: 'job',
      context: { kind: 'cutout' },
      phase: 'awaitingSelection',
      photoPath,
      resultPath,
      selections: [],
      batch: { index: 0, attemptCount: 1, isDiscarded: false },
      errorCode: null,
      refundedTokens: 0,
      createdAt: 0,
    },
  ]);
  const newDevice = createTestDevice();

  await restoreBytes(newDevice, await exportBytes(oldDevice));

  const [job] = newDevice.listRecords('aiJobs');
  expect([job.phase, job.batch]).toEqual(['failed', undefined]);
  expect([...newDevice.disk.files.keys()]).toEqual(['users/mia/jobs/job-photo.jpg']);
});

describe('a snap that was hidden offline', () => {
  async function restoreHiddenSnap(publishedAt: number) {
    const oldDevice = createTestDevice({
      snaps: [buildSnap({ visibility: 'friends', remoteKey: 'media-0' })],
    });
    await setSnapVisibility(oldDevice.startSession(), 'snap-1', 'private');
    const newDevice = createTestDevice();
    const server = serveVisibility(newDevice);
    server.setSnap('snap-1', { publishedAt });
    const session = newDevice.startSession();
    startSocialSync(session);
    await restoreBytes(newDevice, await exportBytes(oldDevice), session);
    await jest.runAllTimersAsync();
    return server.findSnap('snap-1');
  }

  it('is withdrawn by the phone that restores it', async () => {
    expect(await restoreHiddenSnap(Date.now() - 1000)).toBeNull();
  });

  it('stays shared if it was shared again after the backup', async () => {
    expect(await restoreHiddenSnap(Date.now() + 1000)).not.toBeNull();
  });
});

describe('a backup of 5 GB', () => {
  async function exportParts(onFirstPartExported?: (device: TestDevice) => void) {
    const device = createFullDevice({
      snaps: ['a', 'b', 'c', 'd', 'e'].map((id) => buildSnap({ id })),
    });
    const { fileStore } = device.services;
    const { listFiles } = fileStore;
    fileStore.listFiles = async (path) =>
      (await listFiles(path)).map((file) =>
        /snaps\/\w\.jpg$/.test(file.path) ? { ...file, byteCount: 0.99e9 } : file,
      );
    const session = device.startSession();
    const parts: Uint8Array[] = [];
    let backup: ExportedBackup | null = null;
    do {
      backup = await writeBackupArchive(session, createControls(), backup);
      parts.push(device.disk.externalFiles.get(backup.uri)!);
      if (parts.length === 1) onFirstPartExported?.(device);
    } while (backup.part.number < backup.part.count);
    return { device, parts };
  }

  it('restores whole from its three parts in any order, and names the missing ones', async () => {
    const { device, parts } = await exportParts();
    const newDevice = createTestDevice();
    const titles: string[] = [];

    for (const index of [2, 0, 1])
      titles.push(describeRestore(await restoreBytes(newDevice, parts[index])).title);

    expect(titles).toEqual([
      'Parts 1 and 2 are still missing',
      'Part 2 is still missing',
      'Your closet is back',
    ]);
    expect(readDisk(newDevice)).toMatchObject(readDisk(device));
  });

  it('includes an item that was added between two parts', async () => {
    const { parts } = await exportParts((device) =>
      device.addRecords(ITEM_COLLECTION, [buildItem({ id: 'late' })]),
    );
    const newDevice = createTestDevice();

    for (const part of parts) await restoreBytes(newDevice, part);

    expect(newDevice.listRecords('items').map(({ id }) => id)).toContain('late');
  });
});
