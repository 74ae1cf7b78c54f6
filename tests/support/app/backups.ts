import { strToU8, unzipSync, zipSync } from 'fflate';
import { exportAccountDataCallable } from '../../../common/callables/accountData';
import type { AvatarConflict } from '../../../stores/account/mergeCollections';
import { restoreBackup } from '../../../stores/account/restoreBackup';
import { writeBackupArchive } from '../../../stores/account/writeBackupArchive';
import { buildAvatar, buildItem, buildOutfit, buildSnap, buildSticker } from './builders';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';
import { buildDayOutfit, buildTrip } from './plannerBuilders';

export const PICKED_URI = 'file:///picked/backup.zip';

export function createControls() {
  return {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    chooseAvatar: jest.fn(async ({ phoneAvatar }: AvatarConflict) => phoneAvatar),
  };
}

/** A phone with records in every collection, two of which share a file. */
export function createFullDevice(options: TestDeviceOptions = {}) {
  const sourcePhotoPath = 'items/photo.jpg';
  const device = createTestDevice({
    items: [
      buildItem({ id: 'tee', name: 'Café tee 👕', sourcePhotoPath }),
      buildItem({
        id: 'jeans',
        category: 'bottom',
        sourcePhotoPath,
        secondColor: 'White',
        seasons: ['winter'],
        tags: ['Work'],
        isFavorite: true,
        brand: 'Acme',
        size: 'W30',
      }),
    ],
    outfits: [buildOutfit({ itemIds: ['tee', 'jeans'] })],
    avatars: [buildAvatar()],
    snaps: [buildSnap()],
    stickers: [buildSticker()],
    dayOutfits: [buildDayOutfit('2027-01-21', { itemIds: ['tee'] })],
    trips: [buildTrip()],
    ...options,
  });
  device.services.functions.setHandler(exportAccountDataCallable, () => ({
    account: { planTier: 'proPlus', permanentTokens: 5000 },
  }));
  return device;
}

export async function exportBytes(device: TestDevice) {
  const { uri } = await writeBackupArchive(device.startSession(), createControls());
  return device.disk.externalFiles.get(uri)!;
}

export function restoreBytes(
  device: TestDevice,
  bytes: Uint8Array,
  session = device.startSession(),
) {
  device.disk.externalFiles.set(PICKED_URI, bytes);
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
export function readDisk({ disk }: TestDevice) {
  return {
    values: Object.fromEntries([...disk.values].map(([key, json]) => [key, JSON.parse(json)])),
    files: Object.fromEntries(
      [...disk.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    ),
  };
}
