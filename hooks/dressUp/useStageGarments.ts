import type { WornGarment } from '../../common/sprite/schemas';
import { createStageGarmentStore } from '../../stores/dressUp/stageGarmentStore';
import { useSessionState } from '../useSession';

export function useStageGarments(): WornGarment[] {
  return useSessionState(createStageGarmentStore).garments;
}
