import type { CollectionDefinition } from '../services/storage/RecordRepository';
import {
  dayOutfitSchema,
  reminderSettingSchema,
  tripSchema,
  type DayOutfit,
  type ReminderSetting,
  type Trip,
} from '../types/plannerRecords';
import { createRecordStore, type RecordStore } from './createRecordStore';
import type { UserSession } from './UserSession';

export const DAY_OUTFIT_COLLECTION: CollectionDefinition<DayOutfit> = {
  name: 'dayOutfits',
  schema: dayOutfitSchema,
  getFilePaths: () => [],
};

export const TRIP_COLLECTION: CollectionDefinition<Trip> = {
  name: 'trips',
  schema: tripSchema,
  getFilePaths: () => [],
};

export const REMINDER_SETTING_COLLECTION: CollectionDefinition<ReminderSetting> = {
  name: 'reminderSettings',
  schema: reminderSettingSchema,
  getFilePaths: () => [],
};

export function createDayOutfitStore(session: UserSession): RecordStore<DayOutfit> {
  return createRecordStore(session, DAY_OUTFIT_COLLECTION);
}

export function createTripStore(session: UserSession): RecordStore<Trip> {
  return createRecordStore(session, TRIP_COLLECTION);
}

export function createReminderSettingStore(session: UserSession): RecordStore<ReminderSetting> {
  return createRecordStore(session, REMINDER_SETTING_COLLECTION);
}
