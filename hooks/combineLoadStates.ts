import type { RecordList } from './useRecords';

export type LoadState = Pick<RecordList<unknown>, 'status' | 'unreadableCount' | 'retryLoad'>;

/** The result has failed if any of `loadStates` has, and is ready once all are. */
export function combineLoadStates(loadStates: LoadState[]): LoadState {
  const failedStates = loadStates.filter(({ status }) => status === 'failed');
  const isReady = loadStates.every(({ status }) => status === 'ready');
  const pendingStatus = failedStates.length > 0 ? 'failed' : 'loading';
  return {
    status: isReady ? 'ready' : pendingStatus,
    unreadableCount: loadStates.reduce((sum, { unreadableCount }) => sum + unreadableCount, 0),
    retryLoad: () => failedStates.forEach(({ retryLoad }) => retryLoad()),
  };
}
