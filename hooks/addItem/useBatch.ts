import { useMemo } from 'react';
import type { ErrorCode } from '../../common/errors';
import { createBatchDecisionStore, createBatchPhotoStore } from '../../stores/addItem/batchStores';
import { createAiJobProgressStore } from '../../stores/aiJobs/aiJobStores';
import {
  countEntries,
  findBatchBlocker,
  listBatchEntries,
  type BatchEntry,
} from '../../utils/addItem/batchEntries';
import type { AiBlocker } from '../../utils/aiJobs/findAiBlocker';
import { useAiJobs } from '../aiJobs/useAiJob';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useRecords } from '../useRecords';
import { useSessionState } from '../useSession';

export interface BatchState {
  entries: BatchEntry[];
  /** The number of photos that have candidates or have failed. */
  finishedCount: number;
  /** Why the queued photos are not being sent. */
  blocker: AiBlocker | null;
  isKeeping: boolean;
  /** Why one of the jobs is being retried. */
  interruptionCode: ErrorCode | undefined;
}

export function useBatch(): BatchState {
  const photos = useRecords(createBatchPhotoStore).records;
  const jobs = useAiJobs();
  const progressById = useSessionState(createAiJobProgressStore);
  const hasDecision = useRecords(createBatchDecisionStore).records.length > 0;
  const { account } = useAccount();
  const isOnline = useIsOnline();
  const entries = useMemo(
    () => listBatchEntries(photos, jobs, progressById),
    [photos, jobs, progressById],
  );

  return {
    entries,
    finishedCount: entries.length - countEntries(entries, 'queued', 'running'),
    blocker: countEntries(entries, 'queued') > 0 ? findBatchBlocker(account, isOnline) : null,
    isKeeping: hasDecision || countEntries(entries, 'settling') > 0,
    interruptionCode: entries.map(({ id }) => progressById[id]?.interruptionCode).find(Boolean),
  };
}
