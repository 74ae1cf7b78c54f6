import { aiJobResultSchema } from '../../common/aiJobs';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { runWhenOnline } from '../connection';
import type { UserSession } from '../UserSession';
import { createAiJobStore, setJobProgress } from './aiJobStores';
import { buildJobInput } from './buildJobInput';
import { sendConfirmations } from './confirmations';
import { followAiJob, runInBackground, type JobDelivery } from './followAiJob';
import { retryJobStep } from './retryJobStep';
import { finishSettlement } from './settleCutoutJob';

/** An older job is only asked about, so that nothing is charged long after the user asked for it. */
const MAX_RESEND_AGE_MS = 24 * 60 * 60 * 1000;

/** The earlier launch may have ended before its request reached the server. */
async function rebuildDelivery(
  session: UserSession,
  job: AiJobRecord,
): Promise<JobDelivery | null> {
  if (job.batch?.isDiscarded || Date.now() - job.createdAt > MAX_RESEND_AGE_MS) return null;
  const photo = job.photoPath && (await session.files.readBase64(job.photoPath));
  return { input: await buildJobInput(session, job.context, photo), attemptCount: 1 };
}

async function resumeAiJob(session: UserSession, job: AiJobRecord): Promise<void> {
  const { resultPath } = job;
  if (resultPath) {
    const result = await retryJobStep(session, job.id, async () =>
      aiJobResultSchema.parse(JSON.parse(await session.files.readText(resultPath))),
    );
    setJobProgress(session, job.id, { result });
  }
  if (job.phase === 'running') {
    await followAiJob(session, job, await rebuildDelivery(session, job).catch(() => null));
  }
  if (job.phase === 'settling') await finishSettlement(session, job);
}

/** Continues the jobs that an earlier launch or sign-in left unfinished. Call it once a session. */
export async function resumeAiJobs(session: UserSession): Promise<void> {
  const jobs = await session.getStore(createAiJobStore).readRecords();
  for (const job of jobs) runInBackground(session, resumeAiJob(session, job));
  runWhenOnline(session, () => sendConfirmations(session));
}
