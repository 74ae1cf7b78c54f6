import { buildItem } from '../../tests/support/app/builders';
import { createTestDevice, type TestDevice } from '../../tests/support/app/createTestDevice';
import { sweepOrphanFiles } from './sweepOrphanFiles';

function createDeviceWithFiles(...paths: string[]) {
  const device = createTestDevice();
  for (const path of paths) device.disk.files.set(`users/mia/${path}`, new Uint8Array());
  return device;
}

async function listFilesAfterSweep(device: TestDevice, session = device.startSession()) {
  await Promise.all([sweepOrphanFiles(session), jest.runAllTimersAsync()]);
  return [...device.disk.files.keys()].map((path) => path.replace('users/mia/', ''));
}

beforeEach(() => jest.useFakeTimers());

it('deletes the files without a record, and those of an interrupted restore', async () => {
  const device = createDeviceWithFiles(
    'snaps/deleted.jpg',
    '.restore/items/a.png',
    'items/tee.png',
  );
  device.disk.values.set('pixdrobe/v1/mia/items/tee', JSON.stringify(buildItem({ id: 'tee' })));

  expect(await listFilesAfterSweep(device)).toEqual(['items/tee.png']);
});

it('spares the directory of an unreadable record', async () => {
  const device = createDeviceWithFiles('jobs/a.jpg', 'snaps/deleted.jpg');
  device.disk.values.set('pixdrobe/v1/mia/aiJobs/a', '{"id":');

  expect(await listFilesAfterSweep(device)).toEqual(['jobs/a.jpg']);
});

it('spares a file that a value outside the known collections names', async () => {
  const device = createDeviceWithFiles('collages/a.png');
  device.disk.values.set('pixdrobe/v1/mia/drafts/a', '{"path":"collages/a.png"}');

  expect(await listFilesAfterSweep(device)).toEqual(['collages/a.png']);
});

it('spares a file whose record is still to be written', async () => {
  const device = createTestDevice();
  const session = device.startSession();
  await session.files.writeText('items/new.png', 'pixels');

  expect(await listFilesAfterSweep(device, session)).toEqual(['items/new.png']);
});

it('deletes nothing when the records cannot be listed', async () => {
  const device = createDeviceWithFiles('items/tee.png');
  device.disk.isUnreadable = true;

  await expect(listFilesAfterSweep(device)).rejects.toMatchObject({ code: 'storageFailed' });
  expect(device.disk.files.size).toBe(1);
});
