import type { BatchDecision } from '../../types/aiJobRecords';
import { createAiJobStore } from '../aiJobs/aiJobStores';
import { settleCutoutJob } from '../aiJobs/settleCutoutJob';
import type { UserSession } from '../UserSession';
import { createBatchDecisionStore, deleteUnreadablePhotos, enqueueBatchTask } from './batchStores';

/** `resumeAiJobs` finishes a settlement that an earlier launch began. */
function waitWhileSettling(session: UserSession, jobId: string): Promise<void> {
  const jobStore = session.getStore(createAiJobStore);
  return new Promise((resolve) => {
    const resolveIfSettled = (): void => {
      if (jobStore.findRecord(jobId)?.phase === 'settling') return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = jobStore.subscribe(resolveIfSettled);
    resolveIfSettled();
  });
}

/** Settles the jobs of the stored decision in order. A refusal leaves the rest undecided. */
export async function applyBatchDecision(session: UserSession): Promise<void> {
  const decisionStore = session.getStore(createBatchDecisionStore);
  for (const { id, jobs } of await decisionStore.readRecords()) {
    try {
      for (const { jobId, selections } of jobs) {
        await settleCutoutJob(session, jobId, selections);
        await waitWhileSettling(session, jobId);
      }
      await deleteUnreadablePhotos(session);
    } finally {
      if (!session.hasEnded()) await decisionStore.deleteRecord(id);
    }
  }
}

/** Stores the whole decision in one write, so that `runBatch` can finish it after a restart. */
export function keepBatchItems(session: UserSession, jobs: BatchDecision['jobs']): Promise<void> {
  // Refunds come first, because the later settlements may need those tokens.
  const sortedJobs = [...jobs].sort(
    (first, second) => first.selections.length - second.selections.length,
  );
  return enqueueBatchTask(session, async () => {
    await session.getStore(createBatchDecisionStore).saveRecord({ id: 'latest', jobs: sortedJobs });
    await applyBatchDecision(session);
  });
}
