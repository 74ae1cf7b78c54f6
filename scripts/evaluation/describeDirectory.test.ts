import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createConfiguredProvider } from './createConfiguredProvider';
import { describeDirectory } from './describeDirectory';

const PHOTOS_DIRECTORY = path.join(__dirname, '../../dev/demo/assets/photos');

async function describePhoto(name: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'describe-faces-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await copyFile(path.join(PHOTOS_DIRECTORY, name), path.join(directory, name));
  await describeDirectory(createConfiguredProvider(), directory, path.join(directory, 'output'));
  return JSON.parse(await readFile(path.join(directory, 'output', `${name}.json`), 'utf8'));
}

it('writes three looks for a portrait', async () => {
  expect(await describePhoto('face.jpg')).toMatchObject({ looks: { length: 3 } });
});

it('writes the error code for a photo without a face', async () => {
  expect(await describePhoto('no-garment.jpg')).toEqual({ errorCode: 'noFaceFound' });
});
