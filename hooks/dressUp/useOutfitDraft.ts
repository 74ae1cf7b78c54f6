import { useState } from 'react';
import {
  findOutfitOfItems,
  replaceWithCombination,
  saveCombination,
} from '../../stores/dressUp/saveCombination';
import type { Outfit } from '../../types/records';
import { findOutfitOfPicture } from '../../utils/dressUp/findOutfitOfPicture';
import { listWearableIds } from '../../utils/dressUp/outfitSlots';
import { getPosture, isGenerated } from '../../utils/outfitKinds';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useItemLookup, useOutfits } from '../useRecords';
import { useSession } from '../useSession';
import { useToast } from '../useToast';
import type { OutfitSlots } from './useOutfitSlots';

type DraftMode = 'edit' | 'duplicate';

/** The outfit that receives the slots. */
export type DraftTarget = 'edited' | 'new';

export interface OutfitDraft {
  /** The outfit that Save and Generate replace. */
  editedOutfit: Outfit | undefined;
  /** True if replacing `editedOutfit` with the slots would delete a paid picture. */
  losesPicture: boolean;
  /** Fills the slots from a saved outfit. */
  loadOutfit: (outfitId: string, mode: DraftMode) => void;
  /** Keeps the slots, but makes them a new outfit. */
  detachOutfit: () => void;
  /** Saves the slots as a free combination. */
  save: AsyncAction<[target: DraftTarget]>;
  /** If a saved outfit already has the picture of the slots, says so and returns true. */
  reportSavedPicture: () => boolean;
}

function describeLook(itemIds: string[], { pose, expression }: OutfitSlots['posture']): string {
  return JSON.stringify([itemIds, pose, expression]);
}

/** Relates the slots to the saved outfits. */
export function useOutfitDraft(slots: OutfitSlots): OutfitDraft {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const findItems = useItemLookup();
  const { records: outfits } = useOutfits();
  const [origin, setOrigin] = useState<{ outfit: Outfit; mode: DraftMode } | null>(null);
  const { itemIds, posture } = slots;

  // An edit ends once a generated result has replaced the outfit's picture.
  const editedOutfit = outfits.find(
    ({ id, renderPath }) =>
      origin?.mode === 'edit' && id === origin.outfit.id && renderPath === origin.outfit.renderPath,
  );
  const isChanged =
    editedOutfit !== undefined &&
    describeLook(itemIds, posture) !==
      describeLook(listWearableIds(findItems(editedOutfit.itemIds)), getPosture(editedOutfit));

  const loadOutfit = (outfitId: string, mode: DraftMode): void => {
    const outfit = outfits.find(({ id }) => id === outfitId);
    if (!outfit) return;
    slots.wearItems(findItems(outfit.itemIds));
    slots.setPosture(getPosture(outfit));
    setOrigin({ outfit, mode });
  };

  const showOutfitToast = ({ id: outfitId }: Outfit, message: string): void => {
    const onPress = (): void => navigation.navigate('OutfitDetail', { outfitId });
    showToast({ message, tone: 'success', action: { label: 'View', onPress } });
  };

  const finishSave = (outfit: Outfit, message: string): void => {
    setOrigin(null);
    showOutfitToast(outfit, message);
  };

  const reportSavedPicture = (): boolean => {
    const outfit = findOutfitOfPicture(outfits, slots.figure, slots.items);
    if (outfit) showOutfitToast(outfit, `You already have this picture: ${outfit.name}`);
    return outfit !== undefined;
  };

  const save = useAsyncAction(async (target: DraftTarget) => {
    if (editedOutfit && target === 'edited') {
      if (isChanged) await replaceWithCombination(session, editedOutfit.id, itemIds, posture);
      return finishSave(editedOutfit, `${editedOutfit.name} saved`);
    }
    const savedOutfit = origin ? undefined : await findOutfitOfItems(session, itemIds);
    if (savedOutfit) return finishSave(savedOutfit, `Already saved as ${savedOutfit.name}`);
    finishSave(await saveCombination(session, itemIds, { posture }), 'Saved to your outfits');
  });

  return {
    editedOutfit,
    losesPicture: isChanged && isGenerated(editedOutfit),
    loadOutfit,
    detachOutfit: () => setOrigin(null),
    save,
    reportSavedPicture,
  };
}
