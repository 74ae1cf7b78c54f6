import { readFileSync } from 'node:fs';

/** Each has a directory in `tests/fixtures/`, whose README describes the files. */
export const FORMATS = [1, 2];

export const KEY_PREFIX = 'pixdrobe/v1/mia/';

interface DeviceFixture {
  /** Parsed JSON, by key. */
  values: Record<string, any>;
  /** The values that are not JSON, by key. */
  texts?: Record<string, string>;
  /** Base64, by path. */
  files: Record<string, string>;
}

export function readFixture(format: number, fileName: string): Buffer {
  return readFileSync(`tests/fixtures/format-${format}/${fileName}`);
}

export function readDeviceFixture(format: number): DeviceFixture {
  return JSON.parse(readFixture(format, 'device-full.json').toString());
}

export function listStoredRecords({ values }: DeviceFixture, collectionName: string): any[] {
  return Object.entries(values)
    .filter(([key]) => key.startsWith(`${KEY_PREFIX}${collectionName}/`))
    .map(([, record]) => record);
}

export function listStoredResults({ files }: DeviceFixture): object[] {
  return Object.entries(files)
    .filter(([path]) => path.endsWith('-result.json'))
    .map(([, base64]) => JSON.parse(Buffer.from(base64, 'base64').toString()));
}

export function readSpriteFixture(format: number): { name: string; config: unknown }[] {
  return JSON.parse(readFixture(format, 'sprites.json').toString());
}

export function readFirestoreFixture(format: number) {
  return JSON.parse(readFixture(format, 'firestore.json').toString(), (_key, value) =>
    value?.base64 ? Buffer.from(value.base64, 'base64') : value,
  );
}

export function listStoredDocuments(documents: Record<string, any>, collectionId: string): any[] {
  return Object.entries(documents)
    .filter(([path]) => path.split('/').at(-2) === collectionId)
    .map(([, document]) => document);
}
