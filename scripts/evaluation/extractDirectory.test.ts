import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { AppError } from '../../common/errors';
import type { ExtractedGarment } from '../../functions/src/ai/AiProvider';
import { extractDirectory } from './extractDirectory';

const GARMENT: ExtractedGarment = {
  name: 'Navy tee',
  category: 'top',
  colour: 'Navy',
  box: { x: 0.25, y: 0, width: 0.5, height: 1 },
  rotationDegrees: 90,
  appearance: { silhouette: 'tee', baseColor: '#273259' },
  image: Buffer.from('cut-out'),
};

let inputDirectory: string;
let outputDirectory: string;

const readOutput = (name: string) => readFile(path.join(outputDirectory, name), 'utf8');

beforeEach(async () => {
  inputDirectory = await mkdtemp(path.join(tmpdir(), 'extract-garments-'));
  outputDirectory = path.join(inputDirectory, 'output');
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } }).toFile(
    path.join(inputDirectory, 'tee.jpg'),
  );
});

afterEach(() => rm(inputDirectory, { recursive: true }));

it('writes the candidates of a photo and their files', async () => {
  await extractDirectory({ cutout: async () => [GARMENT] }, inputDirectory, outputDirectory);

  expect(JSON.parse(await readOutput('tee.jpg.json'))).toEqual({
    candidates: [
      {
        name: 'Navy tee',
        category: 'top',
        colour: 'Navy',
        box: GARMENT.box,
        rotationDegrees: 90,
        appearance: GARMENT.appearance,
        file: 'tee.jpg.0.png',
      },
    ],
    durationMs: expect.any(Number),
  });
  expect(await readOutput('tee.jpg.0.png')).toBe('cut-out');
});

it('records a file that fails validation and continues', async () => {
  await writeFile(path.join(inputDirectory, 'notes.txt'), 'no image');

  await extractDirectory({ cutout: async () => [GARMENT] }, inputDirectory, outputDirectory);

  expect(JSON.parse(await readOutput('notes.txt.json'))).toEqual({ errorCode: 'unsupportedImage' });
  expect(JSON.parse(await readOutput('tee.jpg.json')).candidates).toHaveLength(1);
});

it("records the provider's error code", async () => {
  const cutout = () => Promise.reject(new AppError('noClothingFound', 'photo contains 0 garments'));

  await extractDirectory({ cutout }, inputDirectory, outputDirectory);

  expect(JSON.parse(await readOutput('tee.jpg.json'))).toEqual({ errorCode: 'noClothingFound' });
});
