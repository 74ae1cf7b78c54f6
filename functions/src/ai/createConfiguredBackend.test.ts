import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  MODELS_DIRECTORY,
  readDemoPhoto,
} from '../../../tests/support/aiService/startRemoteProvider';
import { createConfiguredBackend } from './createConfiguredBackend';

const SIGNAL = new AbortController().signal;

describe('createConfiguredBackend', () => {
  it('uses the embedded models when AI_SERVICE_URL is unset', async () => {
    const backend = createConfiguredBackend({ environment: {}, modelsDirectory: MODELS_DIRECTORY });

    const garments = await backend.extractGarments(await readDemoPhoto('one-garment.jpg'), SIGNAL);

    expect(garments).toHaveLength(1);
  });

  it("returns the embedded backend's scene for an upright person", async () => {
    const backend = createConfiguredBackend({ environment: {}, modelsDirectory: MODELS_DIRECTORY });

    const scene = await backend.stylizeScene(await readDemoPhoto('full-body.jpg'), SIGNAL);

    expect(scene?.image.width).toBe(120);
  });

  it.each([
    ['face.jpg', 90],
    ['full-body.jpg', 90],
    ['full-body.jpg', 270],
  ])('returns no scene for %s rotated by %i degrees', async (fileName, angle) => {
    const backend = createConfiguredBackend({ environment: {}, modelsDirectory: MODELS_DIRECTORY });
    const photo = await sharp(await readDemoPhoto(fileName))
      .rotate(angle)
      .toBuffer();

    expect(await backend.stylizeScene(photo, SIGNAL)).toBeNull();
  });

  it('names a missing variable at the first call, not at creation', async () => {
    const environment = { AI_SERVICE_URL: 'https://ai.example.com/v1' };

    const backend = createConfiguredBackend({ environment, modelsDirectory: MODELS_DIRECTORY });

    await expect(backend.describeFace(Buffer.alloc(0), SIGNAL)).rejects.toThrow(
      'AI_SERVICE_KEY is required when AI_SERVICE_URL is set',
    );
  });
});
