import { useState } from 'react';
import type { AiJobResultOf } from '../../common/aiJobs';
import { DEFAULT_BACKDROP, type Backdrop } from '../../common/scenes/backdrops';
import type { SpriteConfig } from '../../common/sprite/schemas';
import {
  findTargetOutfit,
  getJobItemIds,
  saveOutfit,
  type OutfitChoices,
} from '../../stores/dressUp/saveOutfit';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import { applyGarmentCorrections } from '../../utils/dressUp/garmentCorrections';
import { suggestOutfitName } from '../../utils/dressUp/suggestOutfitName';
import { useItemLookup, useOutfits } from '../useRecords';
import { useSession } from '../useSession';

interface OutfitResult {
  /** The picture, with the user's corrections. */
  spriteConfig: SpriteConfig;
  choices: OutfitChoices & { backdrop: Backdrop };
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
  const [changes, setChanges] = useState<Partial<OutfitChoices>>({});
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

  return {
    spriteConfig: applyGarmentCorrections(job, result),
    choices,
    updateChoices: (newChanges) => setChanges({ ...changes, ...newChanges }),
    items,
    suggestedName,
    saveOutfit: () =>
      saveOutfit(session, job, result, { ...choices, name: choices.name.trim() || suggestedName }),
  };
}
