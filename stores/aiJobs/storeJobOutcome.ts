import type { AiJobResult, AiJobSnapshot } from '../../common/aiJobs';
import type { ErrorCode } from '../../common/errors';
import type { BodyShape, WornGarment } from '../../common/sprite/schemas';
import type { AiJobContext, AiJobRecord } from '../../types/aiJobRecords';
import { createItemStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { createAiJobStore, deleteAiJob, setJobProgress } from './aiJobStores';
import { getSentItemIds } from './buildJobInput';
import { queueConfirmation, sendConfirmations } from './confirmations';
import { saveCutoutItems } from './saveCutoutItems';

function storeJobFailure(
  session: UserSession,
  jobId: string,
  errorCode: ErrorCode,
  refundedTokens: number,
): Promise<void> {
  return session
    .getStore(createAiJobStore)
    .updateRecord(jobId, { phase: 'failed', errorCode, refundedTokens });
}

function getSentBodyShape(context: AiJobContext): BodyShape {
  if (context.kind === 'cutout') throw new Error('context.kind "cutout" has no bodyShape');
  return context.kind === 'avatar' ? context.bodyShape : context.figure.bodyShape;
}

/** Keeps the appearances that the server read, so that later jobs upload no image of those items. */
async function storeAppearances(
  session: UserSession,
  itemIds: string[],
  garments: WornGarment[],
): Promise<void> {
  if (itemIds.length !== garments.length) return;
  const itemStore = session.getStore(createItemStore);
  const items = await itemStore.readRecords();
  for (const [index, id] of itemIds.entries()) {
    if (items.some((item) => item.id === id && !item.appearance)) {
      await itemStore.updateRecord(id, { appearance: garments[index].appearance });
    }
  }
}

async function storeResult(
  session: UserSession,
  jobId: string,
  phase: 'awaitingSelection' | 'done',
  result: AiJobResult,
): Promise<void> {
  const resultPath = `jobs/${jobId}-result.json`;
  setJobProgress(session, jobId, { result });
  await session
    .getStore(createAiJobStore)
    .updateRecord(jobId, { phase, resultPath }, () =>
      session.files.writeText(resultPath, JSON.stringify(result)),
    );
}

/** Stores what the server decided about `job`. It is safe to repeat after a failure. */
export async function storeJobOutcome(
  session: UserSession,
  job: AiJobRecord,
  { result, errorCode, refundedTokens }: AiJobSnapshot,
): Promise<void> {
  if (!result) return storeJobFailure(session, job.id, errorCode ?? 'notFound', refundedTokens);
  if (result.kind === 'candidates') {
    return storeResult(session, job.id, 'awaitingSelection', result);
  }

  await queueConfirmation(session, job.id);
  if (result.kind === 'cutout') {
    await saveCutoutItems(session, job, result.cutouts);
    await deleteAiJob(session, job.id);
  } else {
    await storeAppearances(session, getSentItemIds(job.context), result.spriteConfig.garments);
    const spriteConfig = { ...result.spriteConfig, bodyShape: getSentBodyShape(job.context) };
    await storeResult(session, job.id, 'done', { ...result, spriteConfig });
  }
  sendConfirmations(session).catch(session.services.reportError);
}
