import type { InferenceBackend } from './InferenceBackend';
import { parseAiServiceSettings, type Environment } from './remote/aiServiceSettings';

interface ConfiguredBackendOptions {
  environment: Environment;
  /** The path of `functions/models`. The remote backend uses these models too. */
  modelsDirectory: string;
}

async function loadBackend({
  environment,
  modelsDirectory,
}: ConfiguredBackendOptions): Promise<InferenceBackend> {
  const settings = parseAiServiceSettings(environment);
  const { createVisionModels } = await import('./models/visionModels');
  const models = createVisionModels({ modelsDirectory });
  if (settings) {
    const { createRemoteBackend } = await import('./remote/createRemoteBackend');
    return createRemoteBackend({ settings, models });
  }
  const { createEmbeddedBackend } = await import('./createEmbeddedBackend');
  return createEmbeddedBackend(models);
}

/**
 * Returns the remote backend when `environment.AI_SERVICE_URL` is set, else the embedded one.
 * The first method call loads it and validates its settings. Functions that read no photo therefore
 * load no onnxruntime, and start without the `AI_SERVICE_KEY` secret, which is not bound to them.
 */
export function createConfiguredBackend(options: ConfiguredBackendOptions): InferenceBackend {
  let backendPromise: Promise<InferenceBackend> | undefined;
  const getBackend = (): Promise<InferenceBackend> => (backendPromise ??= loadBackend(options));
  return {
    extractGarments: async (...request) => (await getBackend()).extractGarments(...request),
    extractMarkedGarment: async (...request) =>
      (await getBackend()).extractMarkedGarment(...request),
    detectOutfit: async (...request) => (await getBackend()).detectOutfit(...request),
    describeGarments: async (...request) => (await getBackend()).describeGarments(...request),
    describeFace: async (...request) => (await getBackend()).describeFace(...request),
    readPlace: async (...request) => (await getBackend()).readPlace(...request),
  };
}
