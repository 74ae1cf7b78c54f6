import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { describe, expect, it } from 'vitest';
import { createSamsungJpeg } from '../../../tests/support/server/createSamsungJpeg';
import { HAIR_STYLES_BY_GROUP } from '../../../common/sprite/schemas';
import { createEmbeddedBackend } from './createEmbeddedBackend';
import { removeBackground } from './embedded/removeBackground';
import { createVisionModels } from './models/visionModels';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const models = createVisionModels({
  modelsDirectory: path.join(PROJECT_DIRECTORY, 'functions/models'),
});
const backend = createEmbeddedBackend(models);
const { signal } = new AbortController();

const readAsset = (name: string) => readFile(path.join(PROJECT_DIRECTORY, 'dev/demo/assets', name));
const readPhoto = (name: string) => readAsset(`photos/${name}.jpg`);

async function extractCategories(photo: Buffer) {
  const garments = await backend.extractGarments(photo, signal);
  return garments.map(({ category }) => category).sort();
}

async function createFlatLayPhoto(overlays: OverlayOptions[]) {
  return sharp(await readPhoto('no-garment'))
    .composite(overlays)
    .jpeg()
    .toBuffer();
}

async function readGarment(name: string, width: number) {
  return sharp(await readAsset(`garments/${name}.webp`))
    .resize({ width })
    .png()
    .toBuffer();
}

describe('extractGarments', () => {
  it.each([
    ['two-garments', ['bottom', 'top']],
    ['four-garments', ['bottom', 'outer', 'shoes', 'top']],
    ['full-body', ['bottom', 'shoes', 'top']],
    ['no-garment', []],
  ])('finds the garments of %s', async (name, expectedCategories) => {
    expect(await extractCategories(await readPhoto(name))).toEqual(expectedCategories);
  });

  it('returns a PNG with a soft edge that covers exactly its box', async () => {
    const [{ box, image }] = await backend.extractGarments(await readPhoto('one-garment'), signal);

    const { data, info } = await sharp(image)
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info.width).toBeCloseTo(box.width * 1200);
    expect(info.height).toBeCloseTo(box.height * 1200);
    expect(data[0]).toBe(0);
    expect(data.some((alpha) => alpha > 64 && alpha < 192)).toBe(true);
  });

  it('finds the top of a half-body photo', async () => {
    const photo = sharp(await readPhoto('full-body')).extract({
      left: 200,
      top: 0,
      width: 480,
      height: 720,
    });

    expect(await extractCategories(await photo.toBuffer())).toEqual(['bottom', 'top']);
  });

  it('returns two separated shoes as one item', async () => {
    const shoe = await readGarment('white-trainers', 380);
    const photo = await createFlatLayPhoto([
      { input: shoe, left: 130, top: 300 },
      { input: await sharp(shoe).flop().toBuffer(), left: 690, top: 300 },
    ]);

    const garments = await backend.extractGarments(photo, signal);

    expect(garments.map(({ category }) => category)).toEqual(['shoes']);
    expect(garments[0].box.width).toBeGreaterThan(0.7);
  });

  it('separates garments that touch', async () => {
    const photo = await createFlatLayPhoto([
      { input: await readGarment('blue-jeans', 620), left: 420, top: 180 },
      { input: await readGarment('yellow-tee', 520), left: 150, top: 120 },
    ]);

    expect(await extractCategories(photo)).toEqual(['bottom', 'top']);
  });

  it.each([90, 180, 270])('turns trousers that lie at %i degrees upright', async (degrees) => {
    const upright = await createFlatLayPhoto([
      { input: await readGarment('blue-jeans', 800), left: 200, top: 50 },
    ]);

    const garments = await backend.extractGarments(
      await sharp(upright).rotate(-degrees).toBuffer(),
      signal,
    );

    expect(garments).toMatchObject([{ name: 'Blue jeans', rotationDegrees: degrees }]);
  });

  it('names a white shirt in a dim photo white', async () => {
    const photo = await createFlatLayPhoto([
      { input: await readGarment('white-shirt', 800), left: 200, top: 50 },
    ]);

    const [{ colour }] = await backend.extractGarments(
      await sharp(photo).linear(0.85).toBuffer(),
      signal,
    );

    expect(colour).toBe('White');
  });

  it('keeps shoes of different colours apart', async () => {
    const photo = await createFlatLayPhoto([
      { input: await readGarment('white-trainers', 380), left: 130, top: 300 },
      { input: await readGarment('black-loafers', 380), left: 690, top: 300 },
    ]);

    expect(await extractCategories(photo)).toEqual(['shoes', 'shoes']);
  });

  it('reports boxes in the upright photo when EXIF rotates it', async () => {
    const photo = sharp(await readPhoto('two-garments'))
      .rotate(-90)
      .withMetadata({ orientation: 6 });

    const garments = await backend.extractGarments(await photo.toBuffer(), signal);

    const top = garments.find(({ category }) => category === 'top');
    expect(top?.box.x).toBeCloseTo(0.09, 1);
    expect(top?.box.width).toBeCloseTo(0.46, 1);
  });

  it.each(['b-w', 'cmyk'])('reads a JPEG in colour space %s', async (colorSpace) => {
    const photo = sharp(await readPhoto('one-garment')).toColourspace(colorSpace);

    expect(await extractCategories(await photo.toBuffer())).toEqual(['top']);
  });

  it("reads a Samsung phone's JPEG", async () => {
    const photo = await createSamsungJpeg(sharp(await readPhoto('one-garment')));

    expect(await extractCategories(photo)).toEqual(['top']);
  });

  it('reads a PNG with a transparent background', async () => {
    expect(await extractCategories(await readGarment('blue-jeans', 300))).toEqual(['bottom']);
  });

  it.each([
    [1, 1],
    [3000, 2],
  ])('finds nothing in a %i by %i px image', async (width, height) => {
    const photo = sharp({ create: { width, height, channels: 3, background: 'red' } }).png();

    expect(await extractCategories(await photo.toBuffer())).toEqual([]);
  });

  it("rejects with the signal's reason once it has aborted", async () => {
    const reason = new Error('deadline');

    const extraction = backend.extractGarments(
      await readPhoto('one-garment'),
      AbortSignal.abort(reason),
    );

    await expect(extraction).rejects.toBe(reason);
  });
});

describe('extractMarkedGarment', () => {
  it('cuts out only the marked one of two garments', async () => {
    const markedBox = { x: 0.05, y: 0.1, width: 0.52, height: 0.7 };

    const { category, box } = await backend.extractMarkedGarment(
      await readPhoto('two-garments'),
      markedBox,
      signal,
    );

    expect(category).toBe('top');
    expect(box.x).toBeCloseTo(0.09, 1);
    expect(box.width).toBeCloseTo(0.46, 1);
  });

  it('takes a marked garment off its wearer', async () => {
    const markedBox = { x: 0.35, y: 0.42, width: 0.3, height: 0.48 };

    const garment = await backend.extractMarkedGarment(
      await readPhoto('full-body'),
      markedBox,
      signal,
    );

    expect(garment.category).toBe('bottom');
  });

  it('returns the whole box when nothing in it stands out', async () => {
    const photo = sharp({ create: { width: 200, height: 200, channels: 3, background: 'red' } });
    const markedBox = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

    const { box } = await backend.extractMarkedGarment(
      await photo.png().toBuffer(),
      markedBox,
      signal,
    );

    expect(box.x).toBeCloseTo(0.25, 1);
    expect(box.width).toBeCloseTo(0.5, 1);
  });

  it('returns a cut-out of a 1 by 1 px image', async () => {
    const photo = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
    const markedBox = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

    const { box } = await backend.extractMarkedGarment(
      await photo.png().toBuffer(),
      markedBox,
      signal,
    );

    expect(box).toEqual({ x: 0, y: 0, width: 1, height: 1 });
  });
});

describe('detectOutfit', () => {
  it('reads the clothes of a person', async () => {
    const outfit = await backend.detectOutfit(await readPhoto('full-body'), signal);

    expect(outfit?.map(({ category }) => category)).toEqual(['top', 'bottom', 'shoes']);
  });

  it.each(['no-garment', 'two-garments'])('finds nobody in %s', async (name) => {
    expect(await backend.detectOutfit(await readPhoto(name), signal)).toBeNull();
  });
});

describe('describeGarments', () => {
  it('reads a transparent cut-out', async () => {
    const image = await readGarment('beige-shorts', 400);

    const [appearance] = await backend.describeGarments([{ category: 'bottom', image }], signal);

    expect(appearance.silhouette).toBe('shorts');
  });

  it('ignores the background of an opaque photo', async () => {
    const image = await readPhoto('one-garment');

    const [appearance] = await backend.describeGarments([{ category: 'top', image }], signal);

    const [red, green] = Buffer.from(appearance.baseColor.slice(1), 'hex');
    expect(red).toBeGreaterThan(2 * green);
  });
});

describe('describeFace', () => {
  it('reads the hair and glasses of a portrait', async () => {
    const [look] = await backend.describeFace(await readPhoto('face'), signal);

    expect(HAIR_STYLES_BY_GROUP.medium).toContain(look.hairStyle);
    expect(look).toMatchObject({ glasses: 'none', facialHair: 'none' });
  });

  it.each([90, 270])('reads a portrait that is turned by %i degrees', async (angle) => {
    const photo = sharp(await readPhoto('face')).rotate(angle);

    const [look] = await backend.describeFace(await photo.toBuffer(), signal);

    expect(HAIR_STYLES_BY_GROUP.medium).toContain(look.hairStyle);
  });

  it('finds no look in a photo of a garment', async () => {
    expect(await backend.describeFace(await readPhoto('one-garment'), signal)).toEqual([]);
  });
});

describe('removeBackground', () => {
  it('keeps the size and makes only the background transparent', async () => {
    const png = await removeBackground(models, await readPhoto('one-garment'));

    const alpha = await sharp(png).extractChannel('alpha').raw().toBuffer();
    expect(alpha).toHaveLength(1200 * 1200);
    expect([alpha[50 * 1200 + 50], alpha[600 * 1200 + 600]]).toEqual([0, 255]);
  });
});
