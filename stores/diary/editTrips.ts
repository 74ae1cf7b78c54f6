import type { Trip } from '../../types/plannerRecords';
import { getTextKey, type PackingEntry, type TripDetails } from '../../utils/diary/trips';
import { createTripStore } from '../plannerStores';
import type { UserSession } from '../UserSession';

/** Creates the trip `tripId`, or changes its details. Its ticks and extras stay. */
export async function saveTrip(
  session: UserSession,
  tripId: string,
  details: TripDetails,
): Promise<void> {
  const store = session.getStore(createTripStore);
  await store.readRecords();
  const emptyTrip = { extraItemIds: [], extraTexts: [], packedKeys: [], createdAt: Date.now() };
  await store.saveRecord({ ...emptyTrip, ...store.findRecord(tripId), ...details, id: tripId });
}

/** The outfits of the trip's days stay in the calendar. */
export function deleteTrip(session: UserSession, tripId: string): Promise<void> {
  return session.getStore(createTripStore).deleteRecord(tripId);
}

export function togglePacked(session: UserSession, tripId: string, key: string): Promise<void> {
  return session.getStore(createTripStore).updateRecord(tripId, ({ packedKeys }) => ({
    packedKeys: packedKeys.includes(key)
      ? packedKeys.filter((packedKey) => packedKey !== key)
      : [...packedKeys, key],
  }));
}

/** Replaces the extra items, and adds `text` unless it is blank or already listed. */
export function saveExtras(
  session: UserSession,
  tripId: string,
  extraItemIds: string[],
  text: string,
): Promise<void> {
  const newText = text.replace(/\s+/g, ' ').trim();
  return session.getStore(createTripStore).updateRecord(tripId, ({ extraTexts }) => {
    const isNew = newText !== '' && !extraTexts.map(getTextKey).includes(getTextKey(newText));
    return { extraItemIds, extraTexts: isNew ? [...extraTexts, newText] : extraTexts };
  });
}

export function removeExtra(
  session: UserSession,
  tripId: string,
  { key }: PackingEntry,
): Promise<void> {
  return session.getStore(createTripStore).updateRecord(tripId, (trip: Trip) => ({
    extraItemIds: trip.extraItemIds.filter((id) => id !== key),
    extraTexts: trip.extraTexts.filter((text) => getTextKey(text) !== key),
    packedKeys: trip.packedKeys.filter((packedKey) => packedKey !== key),
  }));
}
