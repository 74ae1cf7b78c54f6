import { getTodayDate } from '../../utils/calendarDates';
import { shuffleOutfit } from '../../utils/dressUp/shuffleOutfit';
import { useWearIndex } from '../closet/useWearIndex';
import { useItems } from '../useRecords';
import { useToast } from '../useToast';
import type { OutfitSlots } from './useOutfitSlots';

/** Returns a function that fills the unlocked slots from the closet. */
export function useShuffle(slots: OutfitSlots): () => void {
  const showToast = useToast();
  const { records: closetItems } = useItems();
  const wearsByItemId = useWearIndex()?.byItemId;

  return () => {
    const outfit = shuffleOutfit({
      closetItems,
      currentItems: slots.items,
      lockedItems: slots.lockedItems,
      getLastWornDate: (itemId) => wearsByItemId?.get(itemId)?.lastWornDate,
      today: getTodayDate(),
      getRandom: Math.random,
    });
    if (outfit.length === 0) {
      showToast({ message: 'Add some clothes to your closet, then shuffle them.', tone: 'info' });
    }
    slots.wearItems(outfit);
  };
}
