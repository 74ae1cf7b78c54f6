import { useState } from 'react';
import type { AiJobResultOf } from '../../common/aiJobs';
import { DEFAULT_BACKDROP } from '../../common/scenes/backdrops';
import type { SpriteConfig } from '../../common/sprite/schemas';
import {
  findTargetOutfit,
  getJobItemIds,
  saveOutfit,
  saveOutfitChoices,
} from '../../stores/dressUp/saveOutfit';
import type { AiJobRecord, OutfitChoices } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import { applyGarmentCorrections } from '../../utils/dressUp/garmentCorrections';
import { suggestOutfitName } from '../../utils/dressUp/suggestOutfitName';
import { useItemLookup, useOutfits } from '../useRecords';
import { useSession } from '../useSession';

interface OutfitResult {
  /** The picture, with the user's corrections. */
  spriteConfig: SpriteConfig;
  choices: Required<OutfitChoices>;
  updateChoices: (changes: Partial<OutfitChoices>) => void;
  items: Item[];
  /** The name that is saved while `choices.name` is blank. */
  suggestedName: string;
  /** Resolves to the outfit's ID. */
  saveOutfit: () => Promise<string>;
}

/** A finished Dress-Up job, with the user's changes to it. */
export function useOutfitResult(job: AiJobRecord, result: AiJobResultOf<'dressUp'>): OutfitResult {
  const session = useSession();
  const { records: outfits } = useOutfits();
  const [changes, setChanges] = useState(job.outfitChoices ?? {});
  const itemIds = changes.itemIds ?? getJobItemIds(job);
  const items = useItemLookup()(itemIds);
  const targetOutfit = findTargetOutfit(job, outfits);
  const takenNames = outfits.map(({ name }) => name);
  const suggestedName = targetOutfit?.name ?? suggestOutfitName(items, job.createdAt, takenNames);
  const choices = {
    name: changes.name ?? suggestedName,
    itemIds,
    backdrop: changes.backdrop ?? targetOutfit?.backdrop ?? DEFAULT_BACKDROP,
  };

  const updateChoices = (newChanges: Partial<OutfitChoices>): void => {
    const allChanges = { ...changes, ...newChanges };
    setChanges(allChanges);
    saveOutfitChoices(session, job.id, allChanges);
  };

  return {
    spriteConfig: applyGarmentCorrections(job, result),
    choices,
    updateChoices,
    items,
    suggestedName,
    saveOutfit: () =>
      saveOutfit(session, job, result, { ...choices, name: choices.name.trim() || suggestedName }),
  };
}
