import path from 'node:path';
import type { AiProvider } from './AiProvider';
import type { Environment } from './remote/aiServiceSettings';

/**
 * Returns a function that imports the provider on its first call and then reuses it. Every function
 * shares one bundle, so a static import would load sharp and the models into all of them.
 */
export function createAiProviderLoader(
  functionsDirectory: string,
  environment: Environment,
): () => Promise<AiProvider> {
  let provider: AiProvider | undefined;
  return async () => {
    const { createAiProvider } = await import('./createAiProvider');
    const { createConfiguredBackend } = await import('./createConfiguredBackend');
    const modelsDirectory = path.join(functionsDirectory, 'models');
    provider ??= createAiProvider({
      backend: createConfiguredBackend({ environment, modelsDirectory }),
    });
    return provider;
  };
}
