import { useEffect, useMemo, useState } from 'react';
import type { AiJobResultOf } from '../../common/aiJobs';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { getJobItemIds, saveOutfit } from '../../stores/dressUp/saveOutfit';
import { createStageGarmentStore } from '../../stores/dressUp/stageGarmentStore';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import { applyGarmentCorrections } from '../../utils/dressUp/garmentCorrections';
import { suggestOutfitName } from '../../utils/dressUp/suggestOutfitName';
import { useItemLookup, useOutfits } from '../useRecords';
import { useSession } from '../useSession';

interface OutfitResult {
  /** The picture, with the user's corrections. */
  spriteConfig: SpriteConfig;
  items: Item[];
  name: string;
  setName: (name: string) => void;
  /** The name that is saved while `name` is blank. */
  suggestedName: string;
  saveOutfit: () => Promise<void>;
}

/** A finished Dress-Up job. Its garments stay on the Dress-Up stage afterwards. */
export function useOutfitResult(job: AiJobRecord, result: AiJobResultOf<'dressUp'>): OutfitResult {
  const session = useSession();
  const items = useItemLookup()(getJobItemIds(job));
  const takenNames = useOutfits().records.flatMap(({ id, name }) => (id === job.id ? [] : name));
  const suggestedName = suggestOutfitName(items, job.createdAt, takenNames);
  const [typedName, setTypedName] = useState<string | null>(null);
  const spriteConfig = useMemo(() => applyGarmentCorrections(job, result), [job, result]);
  const { garments } = spriteConfig;

  useEffect(() => {
    session.getStore(createStageGarmentStore).setState({ garments });
  }, [session, garments]);

  return {
    spriteConfig,
    items,
    name: typedName ?? suggestedName,
    setName: setTypedName,
    suggestedName,
    saveOutfit: () => saveOutfit(session, job, result, typedName?.trim() || suggestedName),
  };
}
