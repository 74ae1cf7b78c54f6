import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodePhoto, readRgbImage } from '../image/rgbImage';
import { createFaceDetector } from '../models/faceDetector';
import { detectFaces } from './detectFaces';

const models = { faceDetector: createFaceDetector(1) };
const readPhoto = (name: string) =>
  readFile(path.join(__dirname, `../../../../dev/demo/assets/photos/${name}.jpg`));

it('finds each of two faces once, in pixels of the image', async () => {
  const portrait = await sharp(await readPhoto('face'))
    .resize(300, 300)
    .toBuffer();
  const photo = sharp(portrait)
    .extend({ right: 300 })
    .composite([{ input: portrait, left: 300, top: 0 }]);

  const faces = await detectFaces(models, await decodePhoto(await photo.toBuffer(), 600));

  expect(faces.map(({ centerX }) => Math.round(centerX / 50) * 50).sort()).toEqual([150, 450]);
});

it('measures the tilt of a head', async () => {
  const image = await readRgbImage(sharp(await readPhoto('face')).rotate(20));

  const [face] = await detectFaces(models, image);

  expect(face.roll).toBeCloseTo(0.35, 0.6);
});

it('finds no face on an empty floor', async () => {
  expect(await detectFaces(models, await decodePhoto(await readPhoto('no-garment'), 512))).toEqual(
    [],
  );
});
