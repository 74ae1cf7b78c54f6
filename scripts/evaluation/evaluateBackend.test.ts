import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { evaluateRejection } from './evaluateBackend';

it('reports a photo that fails and scores the others', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'evaluate-models-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'empty.jpg'), '');
  await writeFile(path.join(directory, 'mug.jpg'), 'mug');
  const extractGarments = async (photo: Buffer) => {
    if (photo.length === 0) throw new Error('photo is empty');
    return [];
  };

  expect(await evaluateRejection({ extractGarments }, directory)).toEqual([
    'Non-clothing rejected: 1/1 (1.000)',
    'Excluded from these rates: empty.jpg failed with Error: photo is empty',
  ]);
});
