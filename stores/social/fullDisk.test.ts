import { AppError } from '../../common/errors';
import { reserveSpace } from '../../services/storage/reservedSpace';
import { buildSnap } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { serveVisibility } from '../../tests/support/app/fakeSocialServer';
import { startSocialSync } from './startSocialSync';
import { deleteSnap, setSnapVisibility } from './visibilityChanges';

beforeEach(() => jest.useFakeTimers());

it('does not publish, after a restart, a snap that was hidden again on a full disk', async () => {
  const device = createTestDevice({ snaps: [buildSnap()] });
  const server = serveVisibility(device);
  const session = device.startSession();
  await setSnapVisibility(session, 'snap-1', 'friends');
  device.disk.isFull = true;
  await setSnapVisibility(session, 'snap-1', 'private');
  session.endSession();
  device.disk.isFull = false;

  startSocialSync(device.startSession());
  await jest.runAllTimersAsync();

  expect(server.findSnap('snap-1')).toBeNull();
});

it('withdraws, after a restart, a snap that was hidden offline on a full disk', async () => {
  const snap = buildSnap({ visibility: 'friends', remoteKey: 'media-0' });
  const device = createTestDevice({ snaps: [snap] });
  const server = serveVisibility(device);
  server.setSnap('snap-1');
  await reserveSpace(device.services.fileStore);
  Object.defineProperty(device.disk, 'isFull', {
    get: () => device.disk.files.has('reserve/space.bin'),
  });
  const session = device.startSession();
  await setSnapVisibility(session, 'snap-1', 'private');
  session.endSession();

  startSocialSync(device.startSession());
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.findSnap('snap-1')).toBeNull();
});

it('frees a snap’s files even when the database has no space to delete its record', async () => {
  const device = createTestDevice({ snaps: [buildSnap()] });
  jest
    .spyOn(device.services.keyValueStore, 'deleteKeys')
    .mockRejectedValueOnce(new AppError('diskFull', 'SQLITE_FULL'));

  await deleteSnap(device.startSession(), 'snap-1');
  await jest.runAllTimersAsync();

  expect(device.disk.files.size).toBe(0);
  expect(device.listRecords('snaps')).toEqual([]);
});
