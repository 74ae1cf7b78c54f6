import { readFile } from 'node:fs/promises';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getErrorCode } from '../../../common/errors';
import { MAX_MEDIA_BYTES } from '../../../common/social';
import {
  createBox,
  createJpegWithLocation,
  createVideo,
  LOCATION,
  PICTURE_SAMPLE,
} from '../../../tests/support/server/mediaFixtures';
import { sanitizeMedia } from './sanitizeMedia';

describe('a photo', () => {
  it('loses its location', async () => {
    const photo = await createJpegWithLocation();

    const { bytes } = await sanitizeMedia(photo);

    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  it('is turned upright', async () => {
    const { bytes } = await sanitizeMedia(await createJpegWithLocation(6));

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 30, height: 40 });
  });

  it('is reduced to the size of a feed card', async () => {
    const create = { width: 1152, height: 1536, channels: 3, background: 'grey' } as const;

    const { bytes } = await sanitizeMedia(await sharp({ create }).jpeg().toBuffer());

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 900, height: 1200 });
  });

  it('is refused above 8 megapixels', async () => {
    const create = { width: 4001, height: 2000, channels: 3, background: 'grey' } as const;
    const photo = await sharp({ create }).jpeg().toBuffer();

    await expect(sanitizeMedia(photo)).rejects.toMatchObject({ code: 'mediaTooLarge' });
  });

  it('keeps every pixel of a PNG', async () => {
    const pixelArt = await readFile('assets/icon.png');

    const { bytes, contentType } = await sanitizeMedia(pixelArt);

    const decodePixels = (png: Buffer) => sharp(png).ensureAlpha().raw().toBuffer();
    expect(contentType).toBe('image/png');
    expect((await decodePixels(bytes)).equals(await decodePixels(pixelArt))).toBe(true);
  });
});

describe('a video', () => {
  it.each([
    [
      'the user data of the movie',
      { movieBoxes: [createBox('udta', createBox('©xyz', LOCATION))] },
    ],
    ['the user data of a track', { trackBoxes: [createBox('udta', createBox('loci', LOCATION))] }],
    ['QuickTime metadata', { movieBoxes: [createBox('meta', createBox('ilst', LOCATION))] }],
    ['an XMP box', { fileBoxes: [createBox('uuid', LOCATION)] }],
    ['padding', { fileBoxes: [createBox('free', LOCATION)] }],
    ['a timed metadata track', { dataSample: LOCATION }],
  ])('loses a location in %s and keeps its offsets', async (_description, options) => {
    const video = createVideo(options);

    const { bytes } = await sanitizeMedia(video);

    expect(video.includes(LOCATION)).toBe(true);
    expect(bytes.includes(LOCATION)).toBe(false);
    expect(bytes.indexOf(PICTURE_SAMPLE)).toBe(video.indexOf(PICTURE_SAMPLE));
    expect(bytes.length).toBe(video.length);
  });

  it('is unchanged without metadata', async () => {
    expect(await sanitizeMedia(createVideo())).toEqual({
      bytes: createVideo(),
      contentType: 'video/mp4',
      mediaType: 'video',
    });
  });

  it('keeps the QuickTime type of an iPhone recording', async () => {
    expect((await sanitizeMedia(createVideo({ brand: 'qt  ' }))).contentType).toBe(
      'video/quicktime',
    );
  });

  it('is accepted or refused as unsupported, whichever byte is damaged', async () => {
    const video = createVideo({ dataSample: LOCATION });

    await fc.assert(
      fc.asyncProperty(fc.nat(video.length - 1), fc.nat(255), async (index, value) => {
        const damagedVideo = Buffer.from(video).fill(value, index, index + 1);
        const outcome = await sanitizeMedia(damagedVideo).then(() => 'accepted', getErrorCode);
        expect(['accepted', 'unsupportedMedia']).toContain(outcome);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['an SVG image', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a truncated JPEG', async () => (await createJpegWithLocation()).subarray(0, 200)],
  ['a truncated video', async () => createVideo().subarray(0, -20)],
  ['an audio file', async () => createVideo({ handlerType: 'soun' })],
])('refuses %s', async (_description, createFile) => {
  await expect(sanitizeMedia(await createFile())).rejects.toMatchObject({
    code: 'unsupportedMedia',
  });
});

it('refuses a file of one byte over 12 MB', async () => {
  await expect(sanitizeMedia(Buffer.alloc(MAX_MEDIA_BYTES + 1))).rejects.toMatchObject({
    code: 'mediaTooLarge',
  });
});
