import { waitFor } from '@testing-library/react-native';
import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
} from '../../common/callables/accountData';
import { AppError, type ErrorCode } from '../../common/errors';
import { createFullPhone, exportBytes, readDisk } from '../../tests/support/app/backups';
import type { TestPhone } from '../../tests/support/app/createTestPhone';
import { createDeletionStore } from './deletionStore';

const EMPTY_DISK = { values: {}, files: {} };

async function launchStore(phone: TestPhone) {
  const store = createDeletionStore(phone.services);
  store.watchDeletions();
  await store.resumeDeletions().catch(() => undefined);
  return store;
}

function failDeletion({ services }: TestPhone, code: ErrorCode) {
  services.functions.handle(deleteAccountCallable, () => {
    throw new AppError(code, 'Test failure');
  });
}

function mockDeletionCheck({ services }: TestPhone, isDeleted: boolean) {
  services.functions.handle(checkAccountDeletionCallable, () => ({ isDeleted }));
}

/** Leaves `phone` after a request whose outcome it could not learn. */
async function interruptDeletion(phone: TestPhone) {
  failDeletion(phone, 'serverUnreachable');
  const store = await launchStore(phone);
  await expect(store.deleteAccount('mia')).rejects.toMatchObject({ code: 'serverUnreachable' });
  return store;
}

it('erases the records, files and exports, and signs out', async () => {
  const phone = createFullPhone();
  await exportBytes(phone);
  phone.services.functions.handle(deleteAccountCallable, () => ({}));

  await (await launchStore(phone)).deleteAccount('mia');

  expect(readDisk(phone)).toEqual(EMPTY_DISK);
  expect(phone.disk.externalFiles.size).toBe(0);
  expect(phone.services.auth.signOut).toHaveBeenCalled();
});

it('erases the cached copies of photos', async () => {
  const phone = createFullPhone();
  phone.services.functions.handle(deleteAccountCallable, () => ({}));

  await (await launchStore(phone)).deleteAccount('mia');

  expect(phone.services.archiveFiles.deleteCachedMedia).toHaveBeenCalledTimes(1);
});

it('leaves a second account on the phone untouched', async () => {
  const phone = createFullPhone();
  phone.disk.values.set('pixdrobe/v1/mia2/items/a', '"record"');
  phone.disk.files.set('users/mia2/items/a.png', Buffer.from('png'));
  phone.services.functions.handle(deleteAccountCallable, () => ({}));

  await (await launchStore(phone)).deleteAccount('mia');

  expect(readDisk(phone)).toEqual({
    values: { 'pixdrobe/v1/mia2/items/a': 'record' },
    files: { 'users/mia2/items/a.png': 'cG5n' },
  });
});

it('changes nothing when the server refuses', async () => {
  const phone = createFullPhone();
  const diskBefore = readDisk(phone);
  failDeletion(phone, 'recentSignInRequired');

  const deletion = (await launchStore(phone)).deleteAccount('mia');

  await expect(deletion).rejects.toMatchObject({ code: 'recentSignInRequired' });
  expect(readDisk(phone)).toEqual(diskBefore);
});

it('finishes when only the reply was lost', async () => {
  const phone = createFullPhone();
  failDeletion(phone, 'serverUnreachable');
  mockDeletionCheck(phone, true);

  await (await launchStore(phone)).deleteAccount('mia');

  expect(readDisk(phone)).toEqual(EMPTY_DISK);
});

it('keeps the data when the request never arrived', async () => {
  const phone = createFullPhone();
  await interruptDeletion(phone);
  mockDeletionCheck(phone, false);

  await launchStore(phone);

  expect(phone.listRecords('items')).toHaveLength(2);
});

it('finishes at the next launch, also after the sign-in expired', async () => {
  const phone = createFullPhone();
  await interruptDeletion(phone);
  await phone.services.auth.signOut();
  mockDeletionCheck(phone, true);

  await launchStore(phone);

  expect(readDisk(phone)).toEqual(EMPTY_DISK);
});

it('finishes on reconnection', async () => {
  const phone = createFullPhone();
  const store = await interruptDeletion(phone);
  phone.services.connectivity.setOnline(false);
  mockDeletionCheck(phone, true);

  phone.services.connectivity.setOnline(true);

  await waitFor(() => expect(store.getState().hasFinished).toBe(true));
});

it('does not sign out a user who signed in meanwhile', async () => {
  const phone = createFullPhone();
  const store = await interruptDeletion(phone);
  await phone.services.auth.signIn('noor@example.com', 'password');
  mockDeletionCheck(phone, true);

  await store.resumeDeletions();

  expect(readDisk(phone)).toEqual(EMPTY_DISK);
  expect(phone.services.auth.signOut).not.toHaveBeenCalled();
});

it('finishes an interrupted erasure without a connection', async () => {
  const phone = createFullPhone();
  phone.services.functions.handle(deleteAccountCallable, () => ({}));
  const store = await launchStore(phone);
  phone.disk.isUnreadable = true;
  await expect(store.deleteAccount('mia')).rejects.toMatchObject({ code: 'storageFailed' });
  phone.services.connectivity.setOnline(false);
  phone.disk.isUnreadable = false;

  await launchStore(phone);

  expect(readDisk(phone)).toEqual(EMPTY_DISK);
});
