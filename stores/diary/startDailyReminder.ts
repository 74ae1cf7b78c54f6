import { AppState } from 'react-native';
import type { Reminder } from '../../services/Reminders';
import { listWears } from '../../utils/closet/wearStatistics';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { buildDayLooks, createLookResolver } from '../../utils/diary/dayLooks';
import { createDayOutfitStore, createReminderSettingStore } from '../plannerStores';
import { createItemStore, createOutfitStore, createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { listReminders } from './listReminders';

async function readDueReminders(session: UserSession): Promise<Reminder[]> {
  const setting = (await session.getStore(createReminderSettingStore).readRecords()).at(0);
  if (!setting?.isEnabled) return [];
  if ((await session.services.permissions.getStatus('notifications')) !== 'granted') return [];
  const [dayOutfits, snaps, outfits, items] = await Promise.all([
    session.getStore(createDayOutfitStore).readRecords(),
    session.getStore(createSnapStore).readRecords(),
    session.getStore(createOutfitStore).readRecords(),
    session.getStore(createItemStore).readRecords(),
  ]);
  return listReminders(
    setting.time,
    new Set(listWears(snaps, dayOutfits).map(({ date }) => date)),
    buildDayLooks(dayOutfits, [], createLookResolver(outfits, items)),
  );
}

/**
 * Keeps the phone's pending reminders equal to the setting and the diary. A repeating notification
 * cannot skip a day, so each day has its own, and a return to the foreground extends the schedule
 * and moves it to the current time zone.
 */
export function startDailyReminder(session: UserSession): void {
  const { reminders, reportError } = session.services;
  const enqueue = createTaskQueue();
  let scheduledJson: string | null = null;

  async function updateSchedule(): Promise<void> {
    const dueReminders = await readDueReminders(session);
    const dueJson = JSON.stringify(dueReminders);
    if (session.hasEnded() || dueJson === scheduledJson) return;
    scheduledJson = null;
    await reminders.replaceReminders(dueReminders);
    scheduledJson = dueJson;
  }

  const handleChange = (): void => void enqueue(updateSchedule).catch(reportError);
  const stores = [
    session.getStore(createReminderSettingStore),
    session.getStore(createDayOutfitStore),
    session.getStore(createSnapStore),
    session.getStore(createOutfitStore),
  ];
  for (const store of stores) {
    session.onEnd(store.subscribe(({ status }) => status === 'ready' && handleChange()));
  }
  const subscription = AppState.addEventListener('change', handleChange);
  session.onEnd(() => subscription.remove());
}
