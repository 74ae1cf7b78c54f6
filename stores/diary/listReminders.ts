import type { Reminder } from '../../services/Reminders';
import { addDays, getLocalTime, getTodayDate, listDates } from '../../utils/calendarDates';
import { getLookName, type DayLooks } from '../../utils/diary/dayLooks';

/** A user who stays away this long is no longer reminded. iOS holds at most 64 notifications. */
const SCHEDULED_DAY_COUNT = 14;

/** Lists a reminder at `time` ('HH:mm') for each coming day that is not in `loggedDates`. */
export function listReminders(
  time: string,
  loggedDates: ReadonlySet<string>,
  dayLooks: DayLooks,
): Reminder[] {
  const todayDate = getTodayDate();
  return listDates(todayDate, addDays(todayDate, SCHEDULED_DAY_COUNT - 1))
    .filter((date) => !loggedDates.has(date))
    .map((date) => {
      const plan = dayLooks.get(date);
      return {
        deliveryTime: getLocalTime(date, time),
        title: 'What are you wearing today?',
        body: plan ? `You planned ${getLookName(plan)}.` : 'Pick a look, or log it in one tap.',
      };
    })
    .filter(({ deliveryTime }) => deliveryTime > Date.now());
}
