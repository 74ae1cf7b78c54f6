import sharp, { type Region } from 'sharp';
import { assert, describe, expect, it } from 'vitest';
import type { PeopleSegmentation } from '../embedded/segmentPeople';
import type { PixelScene } from '../InferenceBackend';
import { stylizeScene } from './stylizeScene';

const SIZE = { width: 384, height: 512 };
const PERSON = { left: 140, top: 100, width: 100, height: 340 };
const FACE = { left: 175, top: 110, width: 30, height: 36 };

function containsPixel(region: Region, x: number, y: number) {
  const { left, top, width, height } = region;
  return x >= left && x < left + width && y >= top && y < top + height;
}

function createSegmentation(people: Region[], faces: Region[] = [], size = SIZE) {
  const createMask = (regions: Region[]) =>
    new Uint8Array(size.width * size.height).map((_, index) => {
      const [x, y] = [index % size.width, Math.floor(index / size.width)];
      return regions.some((region) => containsPixel(region, x, y)) ? 255 : 0;
    });
  return { ...size, personMask: createMask(people), faceMask: createMask(faces) };
}

/** A blue gradient above a textured green ground, with `regions` painted in `color`. */
function createLandscape(regions: Region[] = [], color = [255, 0, 0], size = SIZE) {
  const data = new Uint8Array(size.width * size.height * 3);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const isSky = y < size.height / 2;
      const background = isSky ? [90 + y / 4, 160, 240] : [60, 120 + ((x * y) % 50), 50];
      const isPainted = regions.some((region) => containsPixel(region, x, y));
      data.set(isPainted ? color : background, (y * size.width + x) * 3);
    }
  }
  return sharp(data, { raw: { ...size, channels: 3 } }).png();
}

async function createScene(photo: Buffer, segmentation: PeopleSegmentation) {
  const scene = await stylizeScene(photo, segmentation);
  assert(scene);
  return scene;
}

function getPixel({ image }: PixelScene, x: number, y: number) {
  const offset = (y * image.width + x) * 4;
  const [red, green, blue] = image.data.subarray(offset, offset + 3);
  return { red, green, blue };
}

describe('stylizeScene', () => {
  it('returns an opaque 120x160 image of at most 24 colors', async () => {
    const photo = await createLandscape([PERSON]).toBuffer();

    const { image } = await createScene(photo, createSegmentation([PERSON], [FACE]));

    expect([image.width, image.height]).toEqual([120, 160]);
    expect(new Set(image.data.filter((_, index) => index % 4 === 3))).toEqual(new Set([255]));
    expect(new Set(new Uint32Array(image.data.buffer)).size).toBeLessThanOrEqual(24);
  });

  it('gives the same scene whatever the pixels under personMask are', async () => {
    const segmentation = createSegmentation([PERSON], [FACE]);
    const redPhoto = await createLandscape([PERSON], [255, 0, 0]).toBuffer();
    const blackPhoto = await createLandscape([PERSON], [0, 0, 0]).toBuffer();

    const redScene = await createScene(redPhoto, segmentation);
    const blackScene = await createScene(blackPhoto, segmentation);

    expect(Buffer.compare(redScene.image.data, blackScene.image.data)).toBe(0);
  });

  it('removes the hair around a face that the masks miss', async () => {
    const face = { left: 40, top: 200, width: 20, height: 24 };
    const head = { left: 26, top: 186, width: 48, height: 52 };
    const segmentation = createSegmentation([PERSON, face], [face]);
    const photoWithFace = await createLandscape([head]).toBuffer();
    const photoWithoutFace = await createLandscape().toBuffer();

    const scene = await createScene(photoWithFace, segmentation);
    const expectedScene = await createScene(photoWithoutFace, segmentation);

    expect(Buffer.compare(scene.image.data, expectedScene.image.data)).toBe(0);
  });

  it('continues the sky and the ground behind the person', async () => {
    const photo = await createLandscape([PERSON]).toBuffer();

    const scene = await createScene(photo, createSegmentation([PERSON]));

    const sky = getPixel(scene, 60, 50);
    const ground = getPixel(scene, 60, 120);
    expect(sky.blue).toBeGreaterThan(Math.max(sky.red, sky.green));
    expect(ground.green).toBeGreaterThan(Math.max(ground.red, ground.blue));
  });

  it('applies the EXIF orientation before the masks', async () => {
    const segmentation = createSegmentation([PERSON]);
    const uprightPhoto = await createLandscape([PERSON]).toBuffer();
    const rotatedPhoto = await sharp(await sharp(uprightPhoto).rotate(270).toBuffer())
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const scene = await createScene(rotatedPhoto, segmentation);
    const expectedScene = await createScene(uprightPhoto, segmentation);

    expect(Buffer.compare(scene.image.data, expectedScene.image.data)).toBe(0);
  });

  it("puts the standing point at the person's feet", async () => {
    const photo = await createLandscape([PERSON]).toBuffer();

    const scene = await createScene(photo, createSegmentation([PERSON]));

    expect(scene.standingPoint).toEqual({ x: 59, y: 137 });
  });

  it.each([
    ['top left', { left: 0, top: 0, width: 30, height: 80 }, { x: 32, y: 96 }],
    ['bottom right', { left: 354, top: 432, width: 30, height: 80 }, { x: 88, y: 152 }],
  ])('keeps the sprite inside the scene for a person at the %s', async (_, person, expected) => {
    const photo = await createLandscape([person]).toBuffer();

    const scene = await createScene(photo, createSegmentation([person]));

    expect(scene.standingPoint).toEqual(expected);
  });

  it('centres the crop of a landscape photo on the person', async () => {
    const size = { width: 512, height: 256 };
    const person = { left: 350, top: 60, width: 40, height: 170 };
    const photo = await createLandscape([person], [255, 0, 0], size).toBuffer();

    const scene = await createScene(photo, createSegmentation([person], [], size));

    expect(scene.standingPoint.x).toBe(60);
  });

  it('stands the avatar at the bottom centre of a photo without people', async () => {
    const scene = await createScene(await createLandscape().toBuffer(), createSegmentation([]));

    expect(scene.standingPoint).toEqual({ x: 60, y: 149 });
  });

  it.each([
    ['a single pixel', { width: 1, height: 1 }],
    ['a one-row strip', { width: 512, height: 1 }],
  ])('accepts %s of one grey value', async (_, size) => {
    const photo = await sharp({ create: { ...size, channels: 3, background: 'grey' } })
      .toColourspace('b-w')
      .png()
      .toBuffer();

    const { image } = await createScene(photo, createSegmentation([], [], size));

    expect(image.data).toHaveLength(120 * 160 * 4);
  });

  it.each([
    ['people fill the frame', [{ left: 30, top: 60, width: 330, height: 452 }], [FACE]],
    ['the face is a close-up', [PERSON], [{ left: 140, top: 100, width: 100, height: 120 }]],
  ])('returns null when %s', async (_, people, faces) => {
    const photo = await createLandscape(people).toBuffer();

    expect(await stylizeScene(photo, createSegmentation(people, faces))).toBeNull();
  });
});
