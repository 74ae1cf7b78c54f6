import { saveOutfitSnap } from '../../stores/diary/saveSnaps';
import type { GeneratedOutfit } from '../../types/records';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Records the outfit's render as a private snap of today, and confirms it with a toast. */
export function useWearToday(): AsyncAction<[GeneratedOutfit]> {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();

  return useAsyncAction(async (outfit: GeneratedOutfit) => {
    const { snapId, isNew } = await saveOutfitSnap(session, outfit);
    showToast({
      message: isNew ? 'Added to today’s diary' : 'Already in today’s diary',
      tone: isNew ? 'success' : 'info',
      action: { label: 'View', onPress: () => navigation.navigate('SnapDetail', { snapId }) },
    });
  });
}
