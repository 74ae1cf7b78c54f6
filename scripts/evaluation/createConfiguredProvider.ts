import type { AiProvider } from '../../functions/src/ai/AiProvider';
import { createAiProvider } from '../../functions/src/ai/createAiProvider';
import { createConfiguredBackend } from '../../functions/src/ai/createConfiguredBackend';
import { MODELS_DIRECTORY } from './runCommand';

/** The provider that the server would run with this process's environment. */
export function createConfiguredProvider(): AiProvider {
  const backend = createConfiguredBackend({
    environment: process.env,
    modelsDirectory: MODELS_DIRECTORY,
  });
  return createAiProvider({ backend });
}
