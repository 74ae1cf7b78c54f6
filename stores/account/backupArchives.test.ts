import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import {
  createFullDevice,
  editArchive,
  exportBytes,
  readDisk,
  restoreBytes,
} from '../../tests/support/app/backups';
import { buildItem, buildSticker } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';

const CENTRAL_HEADER = 'PK\x01\x02';
const oldDevice = createFullDevice();
let backup: Uint8Array;

beforeAll(async () => {
  backup = await exportBytes(oldDevice);
});

function renameEntries(rename: (name: string) => string) {
  const entries = Object.entries(unzipSync(backup));
  return Object.fromEntries(entries.map(([name, bytes]) => [rename(name), bytes]));
}

function zipWithDataDescriptors(entries: Record<string, Uint8Array>) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** Overwrites a 32-bit field in the central header of the first entry, records/items.json. */
function setHeaderField(bytes: Uint8Array, fieldOffset: number, value: number) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(value, buffer.indexOf(CENTRAL_HEADER) + fieldOffset);
  return buffer;
}

function corruptLastFile() {
  const buffer = Buffer.from(backup);
  buffer[buffer.indexOf('sticker-1.pngPK\x07\x08')] ^= 1;
  return buffer;
}

const replaceItem = (fields: object) =>
  editArchive(backup, { 'records/items.json': [{ ...buildItem({ id: 'tee' }), ...fields }] });

describe('an archive that a desktop zipped again', () => {
  it.each([
    ['deflate', () => zipSync(unzipSync(backup))],
    ['backslashes', () => zipSync(renameEntries((name) => `Old/${name}`.replaceAll('/', '\\')))],
    [
      'data descriptors, a wrapping directory and __MACOSX',
      () =>
        zipWithDataDescriptors({
          '__MACOSX/Mon armoire é/._manifest.json': strToU8('resource fork'),
          'Mon armoire é/': new Uint8Array(),
          'Mon armoire é/.DS_Store': strToU8('Finder data'),
          ...renameEntries((name) => `Mon armoire é/${name}`),
        }),
    ],
  ])('restores with %s', async (_description, createArchive) => {
    const device = createTestDevice();

    await restoreBytes(device, createArchive());

    expect(readDisk(device)).toEqual(readDisk(oldDevice));
  });
});

describe.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'backupTruncated', () => new Uint8Array()],
  ['half an archive', 'backupTruncated', () => backup.slice(0, backup.length / 2)],
  ['an archive without its last byte', 'backupTruncated', () => backup.slice(0, -1)],
  ['a changed byte in the last file', 'backupTruncated', corruptLastFile],
  ['a missing file', 'backupTruncated', () => editArchive(backup, { 'files/items/tee.png': null })],
  ['an invalid record', 'backupTruncated', () => replaceItem({ category: 'spaceship' })],
  [
    'an entry that inflates past its declared size',
    'backupTruncated',
    () => setHeaderField(zipSync(unzipSync(backup)), 24, 10),
  ],
  ['a photo', 'backupForeign', () => readFileSync('dev/demo/assets/photos/face.jpg')],
  ['another ZIP', 'backupForeign', () => zipSync({ 'notes.txt': strToU8('notes') })],
  [
    'another app’s manifest',
    'backupForeign',
    () => editArchive(backup, { 'manifest.json': { name: 'extension', version: 3 } }),
  ],
  [
    'a newer format',
    'backupNewerFormat',
    () => editArchive(backup, { 'manifest.json': { format: 'pixdrobe-backup', version: 3 } }),
  ],
  ['an encrypted entry', 'backupEncrypted', () => setHeaderField(backup, 8, 1)],
  ['an entry above the root', 'backupUnsafePath', () => editArchive(backup, { 'a/../../b': {} })],
  ['an entry with ..\\', 'backupUnsafePath', () => editArchive(backup, { '..\\b.png': {} })],
  ['an absolute entry', 'backupUnsafePath', () => editArchive(backup, { '/b.png': {} })],
  [
    'a record’s path with ..',
    'backupUnsafePath',
    () => replaceItem({ imagePath: '../noor/a.png' }),
  ],
  ['an escaped ..', 'backupUnsafePath', () => replaceItem({ imagePath: '%2e%2e/noor/a.png' })],
  ['a directory as a record’s path', 'backupUnsafePath', () => replaceItem({ imagePath: 'items' })],
  ['a record’s ID with ..', 'backupUnsafePath', () => replaceItem({ id: '../tee' })],
  [
    'a record that claims another collection’s file',
    'backupUnsafePath',
    () =>
      editArchive(backup, {
        'records/stickers.json': [buildSticker({ pngPath: 'items/own.png' })],
      }),
  ],
  [
    'contents past the size limit',
    'backupTooLarge',
    () => setHeaderField(backup, 24, 4_000_000_001),
  ],
])('%s', (_description, code, createArchive) => {
  it(`is refused with ${code} and changes nothing`, async () => {
    const device = createTestDevice({ items: [buildItem({ id: 'own' })] });
    const diskBefore = readDisk(device);

    await expect(restoreBytes(device, createArchive())).rejects.toMatchObject({ code });
    expect(readDisk(device)).toEqual(diskBefore);
  });
});

it.each<[string, () => Uint8Array]>([
  ['a/../../b', () => editArchive(backup, { 'a/../../b': {} })],
  ['../tee', () => replaceItem({ id: '../tee' })],
  ['../noor/a.png', () => replaceItem({ imagePath: '../noor/a.png' })],
  ['records/items.json', () => replaceItem({ category: 'spaceship' })],
  ['files/stickers/sticker-1.png', corruptLastFile],
])('names "%s" in the error that it causes', async (value, createArchive) => {
  await expect(restoreBytes(createTestDevice(), createArchive())).rejects.toThrow(`"${value}"`);
});

it('refuses a file past the size limit without reading it', async () => {
  const device = createTestDevice();
  jest.spyOn(device.services.fileStore, 'getByteCount').mockResolvedValue(4_000_000_001);
  const readRange = jest.spyOn(device.services.archiveFiles, 'readRange');

  await expect(restoreBytes(device, backup)).rejects.toMatchObject({ code: 'backupTooLarge' });
  expect(readRange).not.toHaveBeenCalled();
});
