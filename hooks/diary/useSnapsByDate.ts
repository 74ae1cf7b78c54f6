import { useMemo } from 'react';
import type { Snap } from '../../types/records';
import { groupSnapsByDate } from '../../utils/diary/snapLists';
import { useSnaps } from '../useRecords';

/** The dates, and the snaps of each date, are ordered newest first. */
export function useSnapsByDate(): Map<string, Snap[]> {
  const { records } = useSnaps();
  return useMemo(() => groupSnapsByDate(records), [records]);
}
