import { useMemo } from 'react';
import { countStreakDays } from '../../utils/closet/closetStatistics';
import { useWearHistory } from '../closet/useWearIndex';
import { useTodayDate } from '../useTodayDate';

/** The number of consecutive worn days up to today or yesterday. */
export function useStreak(): number {
  const { wears } = useWearHistory();
  const todayDate = useTodayDate();
  return useMemo(() => countStreakDays(wears, todayDate), [wears, todayDate]);
}
