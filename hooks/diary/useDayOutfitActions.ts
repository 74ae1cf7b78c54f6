import {
  linkOrSaveOutfit,
  linkSavedOutfit,
  removeDayOutfit,
  saveDayOutfit,
} from '../../stores/diary/editDayOutfits';
import type { WornOutfit } from '../../types/records';
import { formatWeekday } from '../../utils/dateFormats';
import type { DayLook } from '../../utils/diary/dayLooks';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export interface DayChoice {
  wornOutfit: WornOutfit;
  /** True for items that the user chose one by one, which become a combination. */
  isComposed: boolean;
}

interface DayOutfitActions {
  save: AsyncAction<[DayChoice]>;
  remove: AsyncAction<[]>;
}

/** `currentLook` is the look of `date`. `onDone` runs after a successful change. */
export function useDayOutfitActions(
  date: string,
  currentLook: DayLook | undefined,
  onDone: () => void,
): DayOutfitActions {
  const session = useSession();
  const showToast = useToast();
  const undo = useAsyncAction((restoreDayOutfit: () => Promise<void>) => restoreDayOutfit());

  const save = useAsyncAction(async ({ wornOutfit, isComposed }: DayChoice) => {
    const linkOutfit = isComposed ? linkOrSaveOutfit : linkSavedOutfit;
    const linkedOutfit = await linkOutfit(session, wornOutfit);
    const status = await saveDayOutfit(session, date, linkedOutfit, currentLook?.wornOutfit);
    const message =
      status === 'worn' ? 'Saved to your diary' : `Planned for ${formatWeekday(date)}`;
    showToast({ message, tone: 'success' });
    onDone();
  }, 'inline');

  const remove = useAsyncAction(async () => {
    const restoreDayOutfit = await removeDayOutfit(session, date);
    showToast({
      message: `Removed from ${formatWeekday(date)}`,
      tone: 'info',
      action: { label: 'Undo', onPress: () => undo.runAction(restoreDayOutfit) },
    });
    onDone();
  }, 'inline');

  return { save, remove };
}
