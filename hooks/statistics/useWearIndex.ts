import { useMemo } from 'react';
import { countWears, type WearIndex } from '../../utils/statistics/wearStatistics';
import { useSnaps } from '../useRecords';

/** Null while the snaps are loading or unreadable, which must not be shown as "never worn". */
export function useWearIndex(): WearIndex | null {
  const { status, records } = useSnaps();
  return useMemo(() => (status === 'ready' ? countWears(records) : null), [status, records]);
}
