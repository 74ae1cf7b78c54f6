import { bindAbortSignal, type VisionModels } from '../embedded/visionModels';
import type { InferenceBackend } from '../InferenceBackend';
import { hasUnsegmentablePerson } from './hasUnsegmentablePerson';

/** Returns `backend` with no scene for a photo whose people it could not remove. */
export function addSceneGuard(backend: InferenceBackend, models: VisionModels): InferenceBackend {
  return {
    ...backend,
    async stylizeScene(photo, signal) {
      if (await hasUnsegmentablePerson(bindAbortSignal(models, signal), photo)) return null;
      return backend.stylizeScene(photo, signal);
    },
  };
}
