import { createTripStore } from '../../stores/plannerStores';
import type { Trip } from '../../types/plannerRecords';
import type { DayLooks } from '../../utils/diary/dayLooks';
import { listPackingEntries, type PackingEntry } from '../../utils/diary/trips';
import { useItemLookup, useRecords, type RecordList } from '../useRecords';

export function useTrips(): RecordList<Trip> {
  return useRecords(createTripStore);
}

/** Returns a function that derives a trip's packing list from the looks of its days. */
export function usePackingLookup(dayLooks: DayLooks): (trip: Trip) => PackingEntry[] {
  const findItems = useItemLookup();
  return (trip) => listPackingEntries(trip, dayLooks, findItems);
}
