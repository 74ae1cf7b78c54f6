import type { DayOutfit, Trip } from '../../../types/plannerRecords';

export function buildDayOutfit(date: string, fields: Partial<DayOutfit> = {}): DayOutfit {
  return {
    id: date,
    status: 'planned',
    outfitId: null,
    outfitName: null,
    itemIds: [],
    createdAt: 0,
    ...fields,
  };
}

export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    name: 'Lisbon',
    startDate: '2027-01-21',
    endDate: '2027-01-24',
    extraItemIds: [],
    extraTexts: [],
    packedKeys: [],
    createdAt: 0,
    ...fields,
  };
}
