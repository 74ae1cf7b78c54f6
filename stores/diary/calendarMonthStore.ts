import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserSession } from '../UserSession';

interface CalendarMonthState {
  /** The month that My Page's calendar shows; null for the current month. */
  month: string | null;
}

export function createCalendarMonthStore(): StoreApi<CalendarMonthState> {
  return createStore<CalendarMonthState>(() => ({ month: null }));
}

export function setCalendarMonth(session: UserSession, month: string): void {
  session.getStore(createCalendarMonthStore).setState({ month });
}
