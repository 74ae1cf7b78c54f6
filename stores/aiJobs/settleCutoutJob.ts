import type { AiJobSnapshot } from '../../common/aiJobs';
import { settleCutoutJobCallable } from '../../common/callables/aiJobs';
import type { AiJobRecord, CutoutSelection } from '../../types/aiJobRecords';
import { assertOnline, isOutcomeUnknown } from '../connection';
import type { UserSession } from '../UserSession';
import { createAiJobStore, deleteAiJob } from './aiJobStores';
import { retryJobStep } from './retryJobStep';
import { storeJobOutcome } from './storeJobOutcome';

async function requestSettlement(session: UserSession, job: AiJobRecord): Promise<AiJobSnapshot> {
  assertOnline(session.services);
  const selections = job.selections.map(({ candidateIndexes }) => ({ candidateIndexes }));
  return session.services.functions.callFunction(settleCutoutJobCallable, {
    jobId: job.id,
    selections,
  });
}

/** Takes a 'settling' job to its saved items. A refusal returns it to 'awaitingSelection'. */
export async function finishSettlement(session: UserSession, job: AiJobRecord): Promise<void> {
  let snapshot: AiJobSnapshot;
  try {
    const sendRequest = (): Promise<AiJobSnapshot> => requestSettlement(session, job);
    snapshot = await retryJobStep(session, job.id, sendRequest, isOutcomeUnknown);
  } catch (error) {
    if (isOutcomeUnknown(error)) throw error;
    // A refused discard would be refused again, and the server refunds the hold at its deadline.
    if (job.selections.length === 0) return deleteAiJob(session, job.id);
    await session.getStore(createAiJobStore).updateRecord(job.id, { phase: 'awaitingSelection' });
    throw error;
  }
  if (job.selections.length === 0) await deleteAiJob(session, job.id);
  else await retryJobStep(session, job.id, () => storeJobOutcome(session, job, snapshot));
}

/**
 * Pays for `selections` and saves them as items; an empty list refunds the hold. Resolves once the
 * job is deleted, or has failed because its 24 hours passed. Rejects when the server refuses.
 */
export async function settleCutoutJob(
  session: UserSession,
  jobId: string,
  selections: CutoutSelection[],
): Promise<void> {
  let settlingJob: AiJobRecord | undefined;
  await session.getStore(createAiJobStore).updateRecord(jobId, (job) => {
    // A second tap must not replace the selections that the first one sent.
    if (job.phase !== 'awaitingSelection') return job;
    settlingJob = { ...job, phase: 'settling', selections };
    return settlingJob;
  });
  if (settlingJob) await finishSettlement(session, settlingJob);
}
