import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createGarment } from '../../../../tests/support/server/aiFixtures';
import { createCutouts, createDetection } from './cutoutImages';

function openImage(base64: string) {
  return sharp(Buffer.from(base64, 'base64'));
}

/** Rounds each channel to 0 or 1, because WebP's colors are not exact. */
async function readPixel(base64: string, left: number, top: number) {
  const pixel = await openImage(base64)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

it('previews a candidate as an opaque JPEG of 640 px', async () => {
  const { candidate } = await createDetection(await createGarment({ width: 1000, height: 500 }));

  expect(await openImage(candidate.preview).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
    height: 320,
  });
});

it('returns a full-size WebP with a thumbnail of 400 px', async () => {
  const garment = await createGarment({ width: 1000, height: 500 });

  const [cutout] = await createCutouts(
    [await createDetection(garment)],
    [{ candidateIndexes: [0] }],
  );

  expect(await openImage(cutout.image).metadata()).toMatchObject({ format: 'webp', width: 1000 });
  expect(await openImage(cutout.thumbnail).metadata()).toMatchObject({
    format: 'webp',
    width: 400,
  });
});

it('keeps every alpha value of a cut-out', async () => {
  const alphas = Array.from({ length: 256 }, (_, alpha) => alpha);
  const pixels = Buffer.from(alphas.flatMap((alpha) => [200, 0, 0, alpha]));
  const png = await sharp(pixels, { raw: { width: 16, height: 16, channels: 4 } })
    .png()
    .toBuffer();
  const detection = await createDetection({ ...(await createGarment()), image: png });

  const [{ image }] = await createCutouts([detection], [{ candidateIndexes: [0] }]);

  expect([...(await openImage(image).extractChannel('alpha').raw().toBuffer())]).toEqual(alphas);
});

it('previews a sideways garment upright', async () => {
  const garment = await createGarment({ width: 100, height: 50 });

  const { candidate } = await createDetection({ ...garment, rotationDegrees: 90 });

  expect(await openImage(candidate.preview).metadata()).toMatchObject({ width: 50, height: 100 });
});

it('returns a sideways garment upright, with its source in the photo', async () => {
  const garment = await createGarment({ width: 100, height: 50 });
  const detection = await createDetection({ ...garment, rotationDegrees: 270 });

  const [{ image, source }] = await createCutouts([detection], [{ candidateIndexes: [0] }]);

  expect(await openImage(image).metadata()).toMatchObject({ width: 50, height: 100 });
  expect(source).toEqual({ box: { x: 0, y: 0, width: 0.5, height: 0.5 }, rotationDegrees: 270 });
});

it('composites merged candidates of different resolutions by their boxes', async () => {
  const garments = [
    { box: { x: 0.3, y: 0.1, width: 0.2, height: 0.2 }, width: 80, height: 80, color: 'red' },
    { box: { x: 0.2, y: 0.3, width: 0.4, height: 0.5 }, width: 40, height: 50, color: 'blue' },
  ];
  const detections = await Promise.all(
    garments.map(async (garment) => createDetection(await createGarment(garment))),
  );

  const [{ image }] = await createCutouts(detections, [{ candidateIndexes: [0, 1] }]);

  expect(await openImage(image).metadata()).toMatchObject({ width: 40, height: 70 });
  expect(await readPixel(image, 20, 10)).toEqual([1, 0, 0, 1]);
  expect(await readPixel(image, 20, 45)).toEqual([0, 0, 1, 1]);
  expect((await readPixel(image, 2, 10))[3]).toBe(0);
});
