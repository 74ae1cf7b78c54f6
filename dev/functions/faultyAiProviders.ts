import { once } from 'node:events';
import { AppError } from '../../common/errors';
import type { AiProvider } from '../../functions/src/ai/AiProvider';

function createUniformProvider(
  generateResult: (request: unknown, signal: AbortSignal) => Promise<never>,
): AiProvider {
  return {
    cutout: generateResult,
    avatar: generateResult,
    dressUp: generateResult,
    film: generateResult,
  };
}

export const failingAiProvider = createUniformProvider(() =>
  Promise.reject(new AppError('aiFailed', 'aiMode is "fail"')),
);

/** Produces nothing until the job's deadline. */
export const stallingAiProvider = createUniformProvider(async (_request, signal) => {
  await once(signal, 'abort');
  throw new AppError('aiTimeout', 'aiMode is "stall"');
});
