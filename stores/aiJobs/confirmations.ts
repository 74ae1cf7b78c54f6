import { z } from 'zod';
import { confirmAiJobCallable } from '../../common/callables/aiJobs';
import type { StoredRecord } from '../../services/storage/RecordRepository';
import { isOutcomeUnknown } from '../connection';
import { createRecordStore, type RecordStore } from '../createRecordStore';
import type { UserSession } from '../UserSession';
import { createAiJobStore } from './aiJobStores';

export const unconfirmedJobSchema = z.object({ id: z.string() });

/** The IDs of jobs whose result the server still keeps. */
export function createUnconfirmedJobStore(session: UserSession): RecordStore<StoredRecord> {
  return createRecordStore(session, {
    name: 'unconfirmedJobs',
    schema: unconfirmedJobSchema,
    getFilePaths: () => [],
  });
}

export function queueConfirmation(session: UserSession, jobId: string): Promise<void> {
  return session.getStore(createUnconfirmedJobStore).saveRecord({ id: jobId });
}

/** Lets the server delete each result that the phone has stored. Unsent ones stay queued. */
export async function sendConfirmations(session: UserSession): Promise<void> {
  const unconfirmedJobStore = session.getStore(createUnconfirmedJobStore);
  const unconfirmedJobs = await unconfirmedJobStore.readRecords();
  const jobs = await session.getStore(createAiJobStore).readRecords();
  for (const { id } of unconfirmedJobs) {
    const isResultStored = !jobs.some((job) => job.id === id && job.phase !== 'done');
    if (!isResultStored) continue;
    try {
      await session.services.functions.callFunction(confirmAiJobCallable, { jobId: id });
    } catch (error) {
      if (isOutcomeUnknown(error)) return;
    }
    await unconfirmedJobStore.deleteRecord(id);
  }
}
