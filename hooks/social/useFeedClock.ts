import { useEffect, useState } from 'react';
import { subscribeToClock } from '../useTodayDate';

/** The current time in epoch milliseconds, renewed every minute. */
export function useFeedClock(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => subscribeToClock(() => setNowMs(Date.now())), []);
  return nowMs;
}
