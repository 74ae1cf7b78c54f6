import { aiJobResultSchema } from '../../common/aiJobs';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { runWhenOnline } from '../connection';
import type { UserSession } from '../UserSession';
import { createAiJobStore, setJobProgress } from './aiJobStores';
import { sendConfirmations } from './confirmations';
import { followAiJob, runInBackground } from './followAiJob';
import { retryJobStep } from './retryJobStep';
import { finishSettlement } from './settleCutoutJob';

async function resumeAiJob(session: UserSession, job: AiJobRecord): Promise<void> {
  const { resultPath } = job;
  if (resultPath) {
    const result = await retryJobStep(session, job.id, async () =>
      aiJobResultSchema.parse(JSON.parse(await session.files.readText(resultPath))),
    );
    setJobProgress(session, job.id, { result });
  }
  if (job.phase === 'running') await followAiJob(session, job, null);
  if (job.phase === 'settling') await finishSettlement(session, job);
}

/** Continues the jobs that an earlier launch or sign-in left unfinished. Call it once a session. */
export async function resumeAiJobs(session: UserSession): Promise<void> {
  const jobs = await session.getStore(createAiJobStore).readRecords();
  for (const job of jobs) runInBackground(session, resumeAiJob(session, job));
  runWhenOnline(session, () => sendConfirmations(session));
}
