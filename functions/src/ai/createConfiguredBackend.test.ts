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

  it('names a missing variable at the first call, not at creation', async () => {
    const environment = { AI_SERVICE_URL: 'https://ai.example.com/v1' };

    const backend = createConfiguredBackend({ environment, modelsDirectory: MODELS_DIRECTORY });

    await expect(backend.describeFace(Buffer.alloc(0), SIGNAL)).rejects.toThrow(
      'AI_SERVICE_KEY is required when AI_SERVICE_URL is set',
    );
  });
});
