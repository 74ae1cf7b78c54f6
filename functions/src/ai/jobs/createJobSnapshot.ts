import type { AiJobSnapshot, ServerResult } from '../../../../common/aiJobs';
import type { BlobStore } from '../../media/BlobStore';
import type { JobId, JobRecord } from './jobDocuments';
import { readJobOutput, type JobOutput } from './jobOutput';

async function createResult(job: JobRecord, output: JobOutput): Promise<ServerResult> {
  if (output.kind !== 'cutout') return output;
  if (!job.selections) {
    return { kind: 'candidates', candidates: output.detections.map(({ candidate }) => candidate) };
  }
  const { createCutouts } = await import('./cutoutImages');
  return { kind: 'cutout', cutouts: await createCutouts(output.detections, job.selections) };
}

/** Returns what the app may see of `job`. Passing `knownOutput` saves reading the job's blob. */
export async function createJobSnapshot(
  blobStore: BlobStore,
  id: JobId,
  job: JobRecord,
  knownOutput?: JobOutput,
): Promise<AiJobSnapshot> {
  const { status, errorCode } = job;
  const summary = {
    status,
    errorCode,
    refundedTokens: job.refundedAt === null ? 0 : (job.refundedTokens ?? job.tokensHeld),
  };
  if (status !== 'done' && status !== 'awaitingSelection') return { ...summary, result: null };
  if (job.selections?.length === 0) return { ...summary, result: { kind: 'cutout', cutouts: [] } };
  const output = knownOutput ?? (await readJobOutput(blobStore, id, job));
  return { ...summary, result: output && (await createResult(job, output)) };
}
