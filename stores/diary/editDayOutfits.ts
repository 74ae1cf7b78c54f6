import type { DayOutfit } from '../../types/plannerRecords';
import type { WornOutfit } from '../../types/records';
import { getTodayDate } from '../../utils/calendarDates';
import { createWornOutfit, isSameWornOutfit } from '../../utils/diary/wornOutfits';
import { isOutfitRender } from '../../utils/snapMedia';
import { findOutfitOfItems, saveCombination } from '../dressUp/saveCombination';
import { createDayOutfitStore } from '../plannerStores';
import { createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';

/**
 * Makes `wornOutfit` the outfit of `date`: a plan for a future day, and otherwise a wear. The day's
 * photos and videos of `replacedOutfit` are corrected too. Pixel art keeps the outfit that it shows.
 */
export async function saveDayOutfit(
  session: UserSession,
  date: string,
  { outfitId, outfitName, itemIds }: WornOutfit,
  replacedOutfit?: WornOutfit,
): Promise<DayOutfit['status']> {
  const wornOutfit = { outfitId, outfitName, itemIds };
  const status = date > getTodayDate() ? 'planned' : 'worn';
  await session
    .getStore(createDayOutfitStore)
    .saveRecord({ id: date, status, ...wornOutfit, createdAt: Date.now() });
  if (!replacedOutfit) return status;

  const snapStore = session.getStore(createSnapStore);
  const outdatedSnaps = (await snapStore.readRecords())
    .filter((snap) => snap.date === date && isSameWornOutfit(snap, replacedOutfit))
    .filter((snap) => snap.mode === 'normal' && !isOutfitRender(snap));
  for (const { id } of outdatedSnaps) await snapStore.updateRecord(id, wornOutfit);
  return status;
}

/** Names the saved outfit that consists of the loose items of `wornOutfit`, if there is one. */
export async function linkSavedOutfit(
  session: UserSession,
  wornOutfit: WornOutfit,
): Promise<WornOutfit> {
  if (wornOutfit.outfitId !== null) return wornOutfit;
  const outfit = await findOutfitOfItems(session, wornOutfit.itemIds);
  return outfit ? createWornOutfit(outfit) : wornOutfit;
}

/** As `linkSavedOutfit`, but saves several loose items as a new combination when none matches. */
export async function linkOrSaveOutfit(
  session: UserSession,
  wornOutfit: WornOutfit,
): Promise<WornOutfit> {
  const linkedOutfit = await linkSavedOutfit(session, wornOutfit);
  if (linkedOutfit.outfitId !== null || linkedOutfit.itemIds.length < 2) return linkedOutfit;
  return createWornOutfit(await saveCombination(session, linkedOutfit.itemIds));
}

/** Resolves to a function that undoes the removal. */
export async function removeDayOutfit(
  session: UserSession,
  date: string,
): Promise<() => Promise<void>> {
  const store = session.getStore(createDayOutfitStore);
  const dayOutfit = (await store.readRecords()).find(({ id }) => id === date);
  await store.deleteRecord(date);
  return async () => {
    if (dayOutfit) await store.saveRecord(dayOutfit);
  };
}
