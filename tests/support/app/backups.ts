import { strToU8, unzipSync, zipSync } from 'fflate';
import { exportAccountDataCallable } from '../../../common/callables/accountData';
import { writeBackupArchive } from '../../../stores/account/writeBackupArchive';
import { restoreBackup } from '../../../stores/account/restoreBackup';
import { buildAvatar, buildItem, buildOutfit, buildSnap, buildSticker } from './builders';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';

export const PICKED_URI = 'file:///picked/backup.zip';

export function createControls() {
  return { signal: new AbortController().signal, onProgress: jest.fn() };
}

/** A phone with records in every collection, two of which share a file. */
export function createFullPhone(options: TestPhoneOptions = {}) {
  const sourcePhotoPath = 'items/photo.jpg';
  const phone = createTestPhone({
    items: [
      buildItem({ id: 'tee', name: 'Café tee 👕', sourcePhotoPath }),
      buildItem({ id: 'jeans', category: 'bottom', sourcePhotoPath }),
    ],
    outfits: [buildOutfit({ itemIds: ['tee', 'jeans'] })],
    avatars: [buildAvatar()],
    snaps: [buildSnap()],
    stickers: [buildSticker()],
    ...options,
  });
  phone.services.functions.handle(exportAccountDataCallable, () => ({
    account: { planTier: 'proPlus', permanentTokens: 5000 },
  }));
  return phone;
}

export async function exportBytes(phone: TestPhone) {
  const { uri } = await writeBackupArchive(phone.startSession(), createControls());
  return phone.disk.externalFiles.get(uri)!;
}

export function restoreBytes(phone: TestPhone, bytes: Uint8Array, session = phone.startSession()) {
  phone.disk.externalFiles.set(PICKED_URI, bytes);
  return restoreBackup(session, PICKED_URI, createControls());
}

/** Zips `bytes` again with `changes`: null removes an entry, and an object is written as JSON. */
export function editArchive(bytes: Uint8Array, changes: Record<string, object | null>) {
  const entries = unzipSync(bytes);
  for (const [name, value] of Object.entries(changes)) {
    if (value) entries[name] = strToU8(JSON.stringify(value));
    else delete entries[name];
  }
  return zipSync(entries);
}

/** Copies the phone's parsed values and its files, for a later comparison. */
export function readDisk({ disk }: TestPhone) {
  return {
    values: Object.fromEntries([...disk.values].map(([key, json]) => [key, JSON.parse(json)])),
    files: Object.fromEntries(
      [...disk.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    ),
  };
}
