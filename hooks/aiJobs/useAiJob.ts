import { useEffect } from 'react';
import {
  createAiJobProgressStore,
  createAiJobStore,
  deleteAiJob,
  type AiJobProgress,
} from '../../stores/aiJobs/aiJobStores';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { useLastDefined } from '../useLastDefined';
import { useRecords } from '../useRecords';
import { useSession, useSessionState } from '../useSession';

export interface AiJobView extends AiJobProgress {
  /** Undefined only for an ID that was never stored. */
  job: AiJobRecord | undefined;
  photoUri: string | null;
  deleteJob: () => Promise<void>;
}

/** The jobs that are running or await the user, in no particular order. */
export function useAiJobs(): AiJobRecord[] {
  return useRecords(createAiJobStore).records;
}

/**
 * Follows one job for its screen; another job needs a new screen (`navigation.replace`).
 * A failed job is deleted when the user leaves the screen.
 */
export function useAiJob(jobId: string): AiJobView {
  const session = useSession();
  const job = useLastDefined(useAiJobs().find(({ id }) => id === jobId));
  const progress = useLastDefined(useSessionState(createAiJobProgressStore)[jobId]);
  const photoUri = job?.photoPath ? session.files.getUri(job.photoPath) : null;

  useEffect(
    () => () => {
      const isFailed = session.getStore(createAiJobStore).findRecord(jobId)?.phase === 'failed';
      if (isFailed && !session.hasEnded())
        deleteAiJob(session, jobId).catch(session.services.reportError);
    },
    [session, jobId],
  );

  return {
    ...progress,
    job,
    photoUri,
    deleteJob: () => deleteAiJob(session, jobId),
  };
}
