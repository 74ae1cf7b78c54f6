import { waitFor } from '@testing-library/react-native';
import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
} from '../../common/callables/accountData';
import { AppError, type ErrorCode } from '../../common/errors';
import { createFullDevice, exportBytes, readDisk } from '../../tests/support/app/backups';
import type { TestDevice } from '../../tests/support/app/createTestDevice';
import { createDeletionStore } from './deletionStore';

const EMPTY_DISK = { values: {}, files: {} };

async function launchStore(device: TestDevice) {
  const store = createDeletionStore(device.services);
  store.watchDeletions();
  await store.resumeDeletions().catch(() => undefined);
  return store;
}

function failDeletion({ services }: TestDevice, code: ErrorCode) {
  services.functions.setHandler(deleteAccountCallable, () => {
    throw new AppError(code, 'Test failure');
  });
}

function mockDeletionCheck({ services }: TestDevice, isDeleted: boolean) {
  services.functions.setHandler(checkAccountDeletionCallable, () => ({ isDeleted }));
}

/** Leaves `phone` after a request whose outcome it could not learn. */
async function interruptDeletion(device: TestDevice) {
  failDeletion(device, 'serverUnreachable');
  const store = await launchStore(device);
  await expect(store.deleteAccount('mia')).rejects.toMatchObject({ code: 'serverUnreachable' });
  return store;
}

it('erases the records, files and exports, and signs out', async () => {
  const device = createFullDevice();
  await exportBytes(device);
  device.services.functions.setHandler(deleteAccountCallable, () => ({}));

  await (await launchStore(device)).deleteAccount('mia');

  expect(readDisk(device)).toEqual(EMPTY_DISK);
  expect(device.disk.externalFiles.size).toBe(0);
  expect(device.services.auth.signOut).toHaveBeenCalled();
});

it('deletes the account on a full disk', async () => {
  const device = createFullDevice();
  device.services.functions.setHandler(deleteAccountCallable, () => ({}));
  device.disk.isFull = true;

  await (await launchStore(device)).deleteAccount('mia');

  expect(readDisk(device)).toEqual(EMPTY_DISK);
});

it('erases the cached copies of photos', async () => {
  const device = createFullDevice();
  device.services.functions.setHandler(deleteAccountCallable, () => ({}));

  await (await launchStore(device)).deleteAccount('mia');

  expect(device.services.archiveFiles.deleteCachedMedia).toHaveBeenCalledTimes(1);
});

it('leaves a second account on the phone untouched', async () => {
  const device = createFullDevice();
  device.disk.values.set('pixdrobe/v1/mia2/items/a', '"record"');
  device.disk.files.set('users/mia2/items/a.png', Buffer.from('png'));
  device.services.functions.setHandler(deleteAccountCallable, () => ({}));

  await (await launchStore(device)).deleteAccount('mia');

  expect(readDisk(device)).toEqual({
    values: { 'pixdrobe/v1/mia2/items/a': 'record' },
    files: { 'users/mia2/items/a.png': 'cG5n' },
  });
});

it('changes nothing when the server refuses', async () => {
  const device = createFullDevice();
  const diskBefore = readDisk(device);
  failDeletion(device, 'recentSignInRequired');

  const deletion = (await launchStore(device)).deleteAccount('mia');

  await expect(deletion).rejects.toMatchObject({ code: 'recentSignInRequired' });
  expect(readDisk(device)).toEqual(diskBefore);
});

it('finishes when only the reply was lost', async () => {
  const device = createFullDevice();
  failDeletion(device, 'serverUnreachable');
  mockDeletionCheck(device, true);

  await (await launchStore(device)).deleteAccount('mia');

  expect(readDisk(device)).toEqual(EMPTY_DISK);
});

it('keeps the data when the request never arrived', async () => {
  const device = createFullDevice();
  await interruptDeletion(device);
  mockDeletionCheck(device, false);

  await launchStore(device);

  expect(device.listRecords('items')).toHaveLength(2);
});

it('finishes at the next launch, also after the sign-in expired', async () => {
  const device = createFullDevice();
  await interruptDeletion(device);
  await device.services.auth.signOut();
  mockDeletionCheck(device, true);

  await launchStore(device);

  expect(readDisk(device)).toEqual(EMPTY_DISK);
});

it('finishes on reconnection', async () => {
  const device = createFullDevice();
  const store = await interruptDeletion(device);
  device.services.connectivity.setOnline(false);
  mockDeletionCheck(device, true);

  device.services.connectivity.setOnline(true);

  await waitFor(() => expect(store.getState().hasFinished).toBe(true));
});

it('does not sign out a user who signed in meanwhile', async () => {
  const device = createFullDevice();
  const store = await interruptDeletion(device);
  await device.services.auth.signIn('noor@example.com', 'password');
  mockDeletionCheck(device, true);

  await store.resumeDeletions();

  expect(readDisk(device)).toEqual(EMPTY_DISK);
  expect(device.services.auth.signOut).not.toHaveBeenCalled();
});

it('finishes an interrupted erasure without a connection', async () => {
  const device = createFullDevice();
  device.services.functions.setHandler(deleteAccountCallable, () => ({}));
  const store = await launchStore(device);
  device.disk.isUnreadable = true;
  await expect(store.deleteAccount('mia')).rejects.toMatchObject({ code: 'storageFailed' });
  device.services.connectivity.setOnline(false);
  device.disk.isUnreadable = false;

  await launchStore(device);

  expect(readDisk(device)).toEqual(EMPTY_DISK);
});

it('signs the deleted user out when the connection returns before Auth has answered', async () => {
  const device = createFullDevice();
  const { auth, connectivity } = device.services;
  failDeletion(device, 'serverUnreachable');
  await expect(createDeletionStore(device.services).deleteAccount('mia')).rejects.toThrow();
  mockDeletionCheck(device, true);
  const watchUser = jest.spyOn(auth, 'watchUser').mockReturnValue(() => undefined);
  createDeletionStore(device.services).watchDeletions();
  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await new Promise((resolve) => setTimeout(resolve));

  const [reportUser] = watchUser.mock.calls[0];
  reportUser({ uid: 'mia', email: 'mia@example.com' });

  await waitFor(() => expect(auth.signOut).toHaveBeenCalled());
});
