import type { Outfit } from '../../types/records';
import { assignSlots, listSlotItems } from '../../utils/dressUp/outfitSlots';
import { getPosture } from '../../utils/outfitKinds';
import { useOpenAiJob } from '../aiJobs/useOpenAiJob';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useItemLookup } from '../useRecords';
import { useAvatarLoadState } from './useAvatarLoadState';

interface CombinationGeneration {
  startGeneration: () => void;
  isRunning: boolean;
  /** False without items, or while the avatar cannot be read. */
  isAvailable: boolean;
}

/** Starts the paid picture of a combination. The result keeps the outfit's ID, and so its history. */
export function useGenerateCombination(outfit: Outfit): CombinationGeneration {
  const { avatarTraits, bodyShape } = useCurrentAvatar();
  const isAvatarLoaded = useAvatarLoadState().status === 'ready';
  const itemIds = listSlotItems(assignSlots(useItemLookup()(outfit.itemIds))).map(({ id }) => id);
  const openJob = useOpenAiJob('navigate');
  const figure = { avatarTraits, bodyShape, ...getPosture(outfit) };
  return {
    startGeneration: () =>
      openJob.runAction({
        context: { kind: 'dressUp', figure, itemIds, outfitId: outfit.id },
        photoUri: null,
      }),
    isRunning: openJob.isRunning,
    isAvailable: isAvatarLoaded && itemIds.length > 0,
  };
}
