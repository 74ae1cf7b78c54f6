import { useCallback, useState } from 'react';
import { EMPTY_FILTER, type ClosetQuery } from '../../utils/closet/closetQuery';

export interface ClosetQueryState {
  query: ClosetQuery;
  updateQuery: (changes: Partial<ClosetQuery>) => void;
  /** Changes whenever the list should return to its start. */
  scrollResetKey: string;
}

/** The filter is cleared when `recordCount` grows, so that it never hides a new record. */
export function useClosetQuery(recordCount: number): ClosetQueryState {
  const [query, setQuery] = useState<ClosetQuery>({ ...EMPTY_FILTER, sortOrder: 'newest' });
  const [previousRecordCount, setPreviousRecordCount] = useState(recordCount);
  const [additionCount, setAdditionCount] = useState(0);
  const updateQuery = useCallback((changes: Partial<ClosetQuery>) => {
    setQuery((currentQuery) => ({ ...currentQuery, ...changes }));
  }, []);

  if (recordCount !== previousRecordCount) {
    setPreviousRecordCount(recordCount);
    if (recordCount > previousRecordCount) {
      setAdditionCount(additionCount + 1);
      updateQuery(EMPTY_FILTER);
    }
  }
  return { query, updateQuery, scrollResetKey: JSON.stringify([query, additionCount]) };
}
