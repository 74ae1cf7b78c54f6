import type { WornOutfit } from '../../types/records';
import { getMonth } from '../../utils/calendarDates';
import { isSameWornOutfit, isWornOutfitEmpty } from '../../utils/diary/wornOutfits';
import { createDayOutfitStore } from '../plannerStores';
import { createSnapStore } from '../recordStores';
import { updateSnap } from '../social/visibilityChanges';
import type { UserSession } from '../UserSession';
import { setCalendarMonth } from './calendarMonthStore';

/** What the user can change about a snap. */
export interface SnapDetails {
  date: string;
  wornOutfit: WornOutfit;
  caption?: string;
}

/** Joins the lines of `caption`. A blank caption is no caption. */
export function normalizeCaption(caption: string | undefined): string | undefined {
  return caption?.replace(/\s+/g, ' ').trim() || undefined;
}

/** A corrected outfit also corrects the day's logged outfit, unless another snap shows that one. */
export async function editSnap(
  session: UserSession,
  snapId: string,
  { date, wornOutfit, caption }: SnapDetails,
): Promise<void> {
  const dayOutfitStore = session.getStore(createDayOutfitStore);
  const snaps = await session.getStore(createSnapStore).readRecords();
  const dayOutfit = (await dayOutfitStore.readRecords()).find(({ id }) => id === date);
  const { outfitId, outfitName, itemIds } = wornOutfit;
  const outfitFields = { outfitId, outfitName, itemIds };
  await updateSnap(session, snapId, {
    date,
    ...outfitFields,
    caption: normalizeCaption(caption),
  });
  setCalendarMonth(session, getMonth(date));

  if (dayOutfit?.status !== 'worn' || isWornOutfitEmpty(wornOutfit)) return;
  const loggedSnaps = snaps.filter(
    (snap) => snap.date === date && isSameWornOutfit(snap, dayOutfit),
  );
  if (loggedSnaps.length === 1 && loggedSnaps[0].id === snapId) {
    await dayOutfitStore.updateRecord(date, outfitFields);
  }
}
