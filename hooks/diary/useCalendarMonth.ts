import { createCalendarMonthStore, setCalendarMonth } from '../../stores/diary/calendarMonthStore';
import { getMonth } from '../../utils/calendarDates';
import { useSession, useSessionState } from '../useSession';

/** The month of My Page's calendar. Saving a snap turns it to that snap's month. */
export function useCalendarMonth(todayDate: string): [string, (month: string) => void] {
  const session = useSession();
  const { month } = useSessionState(createCalendarMonthStore);
  return [month ?? getMonth(todayDate), (newMonth) => setCalendarMonth(session, newMonth)];
}
