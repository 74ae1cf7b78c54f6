import type { Services } from '../../../services/Services';
import { createRecordRepository } from '../../../services/storage/RecordRepository';
import { DAY_OUTFIT_COLLECTION, TRIP_COLLECTION } from '../../../stores/plannerStores';
import { addDays, getTodayDate } from '../../../utils/calendarDates';

/** The days that the demo snaps miss are logged without a photo. Today is left for the user. */
const ITEM_IDS_BY_DAY_OFFSET: [dayOffset: number, itemIds: string[]][] = [
  [-10, ['denim-shirt', 'black-wide-trousers', 'camel-coat', 'white-trainers']],
  [-6, ['white-shirt', 'blue-jeans', 'green-cardigan', 'black-loafers']],
  [2, ['navy-dotted-dress', 'green-cardigan', 'black-loafers']],
  [7, ['lilac-hoodie', 'blue-jeans', 'white-trainers']],
  [8, ['striped-tee', 'blue-jeans', 'green-cardigan', 'white-trainers']],
  [9, ['navy-dotted-dress', 'green-cardigan', 'black-loafers']],
];

export async function seedPlanner({ keyValueStore }: Services, uid: string): Promise<void> {
  const getDate = (dayOffset: number): string => addDays(getTodayDate(), dayOffset);
  const dayOutfitRepository = createRecordRepository(keyValueStore, uid, DAY_OUTFIT_COLLECTION);
  for (const [dayOffset, itemIds] of ITEM_IDS_BY_DAY_OFFSET) {
    await dayOutfitRepository.writeRecord({
      id: getDate(dayOffset),
      status: dayOffset > 0 ? 'planned' : 'worn',
      outfitId: null,
      outfitName: null,
      itemIds,
      createdAt: Date.now(),
    });
  }
  await createRecordRepository(keyValueStore, uid, TRIP_COLLECTION).writeRecord({
    id: 'demo-trip',
    name: 'Lisbon',
    startDate: getDate(7),
    endDate: getDate(10),
    extraItemIds: [],
    extraTexts: ['Passport'],
    packedKeys: ['lilac-hoodie', 'striped-tee', 'blue-jeans'],
    createdAt: Date.now(),
  });
}
