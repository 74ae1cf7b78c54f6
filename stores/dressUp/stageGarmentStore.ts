import { createStore, type StoreApi } from 'zustand';
import type { WornGarment } from '../../common/sprite/schemas';

/** What the avatar wears on the Dress-Up stage: the garments of the session's latest result. */
export function createStageGarmentStore(): StoreApi<{ garments: WornGarment[] }> {
  return createStore(() => ({ garments: [] as WornGarment[] }));
}
