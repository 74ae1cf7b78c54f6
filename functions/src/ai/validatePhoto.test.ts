import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createSamsungJpeg } from '../../../tests/support/server/createSamsungJpeg';
import { validatePhoto } from './validatePhoto';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: '#c4283c' } });
}

describe.each(['jpeg', 'png', 'webp'] as const)('a %s file', (format) => {
  it('is accepted', async () => {
    const bytes = await createImage(600, 400).toFormat(format).toBuffer();

    await expect(validatePhoto(bytes)).resolves.toBeUndefined();
  });

  it('is refused when truncated', async () => {
    const bytes = await createImage(600, 400).toFormat(format).toBuffer();

    await expect(validatePhoto(bytes.subarray(0, bytes.length * 0.8))).rejects.toMatchObject({
      code: 'unsupportedImage',
    });
  });
});

describe("a Samsung phone's JPEG", () => {
  it('is accepted', async () => {
    await expect(
      validatePhoto(await createSamsungJpeg(createImage(600, 400))),
    ).resolves.toBeUndefined();
  });

  it('is refused when its rows are missing before an end marker', async () => {
    const bytes = await createSamsungJpeg(createImage(600, 400));
    const truncatedBytes = Buffer.concat([
      bytes.subarray(0, bytes.length * 0.8),
      bytes.subarray(-2),
    ]);

    await expect(validatePhoto(truncatedBytes)).rejects.toMatchObject({ code: 'unsupportedImage' });
  });

  it('is refused when truncated', async () => {
    const bytes = await createSamsungJpeg(createImage(600, 400));

    await expect(validatePhoto(bytes.subarray(0, bytes.length * 0.8))).rejects.toMatchObject({
      code: 'unsupportedImage',
    });
  });
});

it.each([
  ['an empty file', ''],
  ['an SVG image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_description, text) => {
  await expect(validatePhoto(Buffer.from(text))).rejects.toMatchObject({
    code: 'unsupportedImage',
  });
});

it('accepts exactly 16 megapixels', async () => {
  const bytes = await createImage(4000, 4000).jpeg().toBuffer();

  await expect(validatePhoto(bytes)).resolves.toBeUndefined();
});

it('refuses more than 16 megapixels', async () => {
  const bytes = await createImage(4001, 4000).jpeg().toBuffer();

  await expect(validatePhoto(bytes)).rejects.toMatchObject({ code: 'imageTooLarge' });
});

it('refuses more than 8 MB', async () => {
  const bytes = Buffer.concat([await createImage(8, 8).jpeg().toBuffer()], 8 * 1024 * 1024 + 1);

  await expect(validatePhoto(bytes)).rejects.toMatchObject({ code: 'imageTooLarge' });
});
