import { linkSavedOutfit, saveDayOutfit } from '../../stores/diary/editDayOutfits';
import { saveOutfitSnap } from '../../stores/diary/saveSnaps';
import type { Outfit, WornOutfit } from '../../types/records';
import { getTodayDate } from '../../utils/calendarDates';
import { createWornOutfit } from '../../utils/diary/wornOutfits';
import { isGenerated } from '../../utils/outfitKinds';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Logs a look as worn today, without a snap. */
export function useLogToday(): AsyncAction<[WornOutfit]> {
  const session = useSession();
  return useAsyncAction(async (wornOutfit: WornOutfit) => {
    await saveDayOutfit(session, getTodayDate(), await linkSavedOutfit(session, wornOutfit));
    session.services.haptics.playEffect('success');
  });
}

/** Records the outfit as worn today. A generated one becomes a private snap, which can be shared. */
export function useWearToday(): AsyncAction<[Outfit]> {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();

  return useAsyncAction(async (outfit: Outfit) => {
    if (!isGenerated(outfit)) {
      await saveDayOutfit(session, getTodayDate(), createWornOutfit(outfit));
      showToast({
        message: 'Added to today’s diary',
        tone: 'success',
        action: { label: 'View', onPress: () => navigation.popTo('Tabs', { screen: 'Today' }) },
      });
      return;
    }
    const { snapId, isNew } = await saveOutfitSnap(session, outfit);
    showToast({
      message: isNew ? 'Added to today’s diary' : 'Already in today’s diary',
      tone: isNew ? 'success' : 'info',
      action: { label: 'View', onPress: () => navigation.navigate('SnapDetail', { snapId }) },
    });
  });
}
