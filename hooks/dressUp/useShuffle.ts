import { getTodayDate } from '../../utils/calendarDates';
import { shuffleOutfit } from '../../utils/dressUp/shuffleOutfit';
import { getSeason } from '../../utils/seasons';
import { useWearIndex } from '../closet/useWearIndex';
import { useItems } from '../useRecords';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import type { OutfitSlots } from './useOutfitSlots';

/** Returns a function that fills the unlocked slots from the closet. */
export function useShuffle(slots: OutfitSlots): () => void {
  const { region } = useServices();
  const showToast = useToast();
  const { records: closetItems } = useItems();
  const wearsByItemId = useWearIndex()?.byItemId;

  return () => {
    const today = getTodayDate();
    // A locked undershirt stays under whichever top is picked, and so rules out a dress.
    const undershirt = slots.lockedItems.find((item) => item === slots.itemsBySlot.undershirt);
    const outfit = shuffleOutfit({
      closetItems: undershirt
        ? closetItems.filter((item) => item !== undershirt && item.category !== 'dress')
        : closetItems,
      currentItems: slots.items,
      lockedItems: slots.lockedItems.filter((item) => item !== undershirt),
      getLastWornDate: (itemId) => wearsByItemId?.get(itemId)?.lastWornDate,
      today,
      season: getSeason(today, region.getSettings().regionCode),
      getRandom: Math.random,
    });
    if (outfit.length === 0 && !undershirt) {
      showToast({ message: 'Add some clothes to your closet, then shuffle them.', tone: 'info' });
    }
    slots.wearItems(undershirt ? [undershirt, ...outfit] : outfit);
  };
}
