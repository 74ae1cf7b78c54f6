import { z } from 'zod';
import {
  imageSchema,
  markedBoxSchema,
  aiJobInputSchema,
  aiJobSnapshotSchema,
  jobIdSchema,
  MAX_CANDIDATE_COUNT,
} from '../aiJobs';
import { defineCallable, emptyObjectSchema } from './defineCallable';

/**
 * Holds the tokens, runs the job and returns its outcome. A repeated `jobId` returns the existing
 * job's snapshot at once. A refusal (consent, plan, balance, photo) throws and holds nothing.
 */
export const startAiJobCallable = defineCallable(
  'startAiJob',
  z.object({ jobId: jobIdSchema, input: aiJobInputSchema }),
  aiJobSnapshotSchema,
);

/**
 * Returns the snapshot of a job whose `startAiJob` response was lost, refunding it if it is overdue.
 * An unknown `jobId` is recorded as failed with 'jobNotReceived', so a late request cannot charge.
 */
export const resumeAiJobCallable = defineCallable(
  'resumeAiJob',
  z.object({ jobId: jobIdSchema }),
  aiJobSnapshotSchema,
);

/**
 * Cuts `box` out of the job's `photo` and appends it to the candidates, free until it is kept. A
 * repeated `box` adds nothing. A failure throws and leaves the job as it was: 'rateLimited' means
 * that it has had 12 candidates or 12 attempts. A job that awaits no selection is returned as it is.
 */
export const addCandidateCallable = defineCallable(
  'addCandidate',
  z.object({ jobId: jobIdSchema, photo: imageSchema, box: markedBoxSchema }),
  aiJobSnapshotSchema,
);

/** One item to keep: a candidate, or several candidates merged into one cut-out. */
const selectionSchema = z.object({
  candidateIndexes: z.array(z.number().int().min(0)).min(1).max(MAX_CANDIDATE_COUNT),
});

/**
 * Charges 10 tokens per selection, the hold included, and returns the cut-outs. No selection
 * refunds the hold. Once the job is settled, a repeated call returns the first call's outcome.
 */
export const settleCutoutJobCallable = defineCallable(
  'settleCutoutJob',
  z.object({ jobId: jobIdSchema, selections: z.array(selectionSchema).max(MAX_CANDIDATE_COUNT) }),
  aiJobSnapshotSchema,
);

/** Confirms that the app stored the result of a 'done' job, which deletes the server's copy. */
export const confirmAiJobCallable = defineCallable(
  'confirmAiJob',
  z.object({ jobId: jobIdSchema }),
  emptyObjectSchema,
);

/** Returns the name of the outside AI service that receives photos, or null when none does. */
export const getAiRecipientCallable = defineCallable(
  'getAiRecipient',
  emptyObjectSchema,
  z.object({ recipientName: z.string().nullable() }),
);
