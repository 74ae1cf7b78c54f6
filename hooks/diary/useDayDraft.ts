import { useState } from 'react';
import type { WornOutfit } from '../../types/records';
import type { DayLook } from '../../utils/diary/dayLooks';
import { isWornOutfitEmpty, NO_WORN_OUTFIT } from '../../utils/diary/wornOutfits';
import type { DayChoice } from './useDayOutfitActions';

interface DayDraft {
  /** What the pickers show as selected. */
  wornOutfit: WornOutfit;
  /** What the main button would save: the user's choice, or a plan that is due. */
  choice: DayChoice | null;
  isChanged: boolean;
  /** True while the choice is one of the tiles that an empty day offers. */
  isQuickChoice: boolean;
  selectQuickChoice: (wornOutfit: WornOutfit) => void;
  changeOutfit: (wornOutfit: WornOutfit) => void;
}

/** The outfit that the user has chosen in a day's sheet but not yet saved. */
export function useDayDraft(dayLook: DayLook | undefined, isFuture: boolean): DayDraft {
  const [draft, setDraft] = useState<{ wornOutfit: WornOutfit; isQuickChoice: boolean }>();
  const isChanged = draft !== undefined && !isWornOutfitEmpty(draft.wornOutfit);

  function getChoice(): DayChoice | null {
    if (isChanged) return { wornOutfit: draft.wornOutfit, isComposed: !draft.isQuickChoice };
    const isPlanDue = dayLook?.status === 'planned' && !isFuture;
    return isPlanDue ? { wornOutfit: dayLook.wornOutfit, isComposed: false } : null;
  }

  return {
    wornOutfit: draft?.wornOutfit ?? dayLook?.wornOutfit ?? NO_WORN_OUTFIT,
    choice: getChoice(),
    isChanged,
    isQuickChoice: draft?.isQuickChoice ?? false,
    selectQuickChoice: (wornOutfit) => setDraft({ wornOutfit, isQuickChoice: true }),
    changeOutfit: (wornOutfit) => setDraft({ wornOutfit, isQuickChoice: false }),
  };
}
