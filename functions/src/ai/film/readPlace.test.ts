import sharp from 'sharp';
import { assert, describe, expect, it } from 'vitest';
import { isIndoorScene } from '../../../../common/scenes/sceneConfig';
import {
  MODELS_DIRECTORY,
  readDemoPhoto,
} from '../../../../tests/support/aiService/startRemoteProvider';
import { decodePhoto } from '../image/rgbImage';
import { createVisionModels } from '../models/visionModels';
import { filterBackground } from './filter/filterBackground';
import { findUnmaskedFace } from './findUnmaskedFace';
import { readPlace } from './readPlace';
import { segmentPeople } from './segmentPeople';

const models = createVisionModels({ modelsDirectory: MODELS_DIRECTORY });

/** Returns the photo `fileName`, 900 pixels wide, with a portrait on its left. */
async function addPortrait(fileName: string, width: number) {
  const input = await sharp(await readDemoPhoto('face.jpg'))
    .resize(width, Math.round(width / 0.9))
    .toBuffer();
  return sharp(await readDemoPhoto(fileName))
    .resize(900)
    .composite([{ input, left: 40, top: 200 }])
    .toBuffer();
}

describe('readPlace', () => {
  it('offers a full-length photo in a room its own scene, but ranks a drawn room first', async () => {
    const photo = await readDemoPhoto('full-body.jpg');

    const { sceneNames, ownScene } = await readPlace(models, photo, filterBackground);

    expect(new Set(sceneNames).size).toBe(17);
    expect(isIndoorScene(sceneNames[0])).toBe(true);
    assert('image' in ownScene);
    expect(ownScene).toMatchObject({ image: { width: 192, height: 256 }, isPreferred: false });
  });

  it('refuses the scene of a close-up as too close', async () => {
    const { ownScene } = await readPlace(models, await readDemoPhoto('face.jpg'), filterBackground);

    expect(ownScene).toEqual({ refusal: 'tooClose' });
  });

  it('refuses the scene of a face that fills the photo as too close', async () => {
    const photo = await sharp(await readDemoPhoto('face.jpg'))
      .extract({ left: 250, top: 200, width: 400, height: 450 })
      .toBuffer();

    const { ownScene } = await readPlace(models, photo, filterBackground);

    expect(ownScene).toEqual({ refusal: 'tooClose' });
  });

  it.each([
    ['face.jpg', 90],
    ['full-body.jpg', 90],
    ['full-body.jpg', 270],
  ])('refuses the scene of %s rotated by %i degrees', async (fileName, angle) => {
    const photo = await sharp(await readDemoPhoto(fileName))
      .rotate(angle)
      .toBuffer();

    expect((await readPlace(models, photo, filterBackground)).ownScene).toHaveProperty('refusal');
  });

  it('refuses the scene when the person masks miss a face', async () => {
    const parser: typeof models.parser = async (...inputs) =>
      (await models.parser(...inputs)).fill(0);
    const photo = await addPortrait('full-body.jpg', 120);

    const { ownScene } = await readPlace({ ...models, parser }, photo, filterBackground);

    expect(ownScene).toEqual({ refusal: 'possibleFace' });
  });

  it.each([
    [1, 1],
    [2000, 8],
    [8, 2000],
  ])('ranks every scene for a photo of %i×%i', async (width, height) => {
    const create = { width, height, channels: 3, background: 'teal' } as const;
    const photo = await sharp({ create }).png().toBuffer();

    expect((await readPlace(models, photo, filterBackground)).sceneNames).toHaveLength(17);
  });
});

describe('segmentPeople', () => {
  it('marks a small second face as well as the main person', async () => {
    const photo = await addPortrait('full-body.jpg', 180);

    const { image, personMask, faceMask } = await segmentPeople(models, photo);

    const getIndex = (x: number, y: number) =>
      Math.round((y * image.width) / 900) * image.width + Math.round((x * image.width) / 900);
    expect(faceMask[getIndex(130, 285)]).toBe(255);
    expect(personMask[getIndex(440, 450)]).toBe(255);
    expect(personMask[getIndex(100, 1100)]).toBe(0);
  });

  it('marks a person whose head and legs are out of the frame', async () => {
    const torso = { left: 200, top: 330, width: 500, height: 330 };
    const photo = await sharp(await readDemoPhoto('full-body.jpg'))
      .extract(torso)
      .toBuffer();

    const { image, personMask } = await segmentPeople(models, photo);

    expect(personMask[100 * image.width + 240]).toBe(255);
  });

  it('marks nothing on an empty floor', async () => {
    const { personMask } = await segmentPeople(models, await readDemoPhoto('no-garment.jpg'));

    expect(personMask.includes(255)).toBe(false);
  });
});

it.each([
  [0, true],
  [255, false],
])(
  'findUnmaskedFace, under a mask of %i, is %s for a small face',
  async (value, expectedResult) => {
    const image = await decodePhoto(await addPortrait('no-garment.jpg', 100), 512);
    const mask = { ...image, data: new Uint8Array(image.width * image.height).fill(value) };

    expect((await findUnmaskedFace(models, image, mask)) !== null).toBe(expectedResult);
  },
);
