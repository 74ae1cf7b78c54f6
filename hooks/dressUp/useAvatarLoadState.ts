import { createAvatarStore } from '../../stores/recordStores';
import type { LoadState } from '../combineLoadStates';
import { useRecords } from '../useRecords';

/** Until its status is 'ready', `useCurrentAvatar` returns the default avatar for every user. */
export function useAvatarLoadState(): LoadState {
  return useRecords(createAvatarStore);
}
