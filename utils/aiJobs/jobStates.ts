import type { ErrorCode } from '../../common/errors';
import type { AiJobRecord } from '../../types/aiJobRecords';

const MAX_ATTEMPT_COUNT = 4;

/** Failures that say nothing about the photo, and for which no tokens were held. */
const TRANSIENT_ERROR_CODES: (ErrorCode | null)[] = [
  'jobNotReceived',
  'tooManyRunningJobs',
  'insufficientTokens',
  'consentRequired',
];

/** True for a job that removes the background of the item `itemId`. */
export function isJobForItem({ context }: AiJobRecord, itemId: string): boolean {
  return context.kind === 'cutout' && context.itemId === itemId;
}

/** Every other job's photo also stays with the screen or the item that it came from. */
export function hasOnlyPhotoCopy({ context }: AiJobRecord): boolean {
  return context.kind === 'film' || (context.kind === 'cutout' && !context.itemId);
}

/** True for a job that only awaits its refund. */
export function isBeingDiscarded({ batch, phase, selections }: AiJobRecord): boolean {
  return batch?.isDiscarded === true || (phase === 'settling' && selections.length === 0);
}

/** True for a failed job of the batch whose photo is sent again without the user. */
export function isAwaitingRequeue({ batch, errorCode }: AiJobRecord): boolean {
  if (!batch) return false;
  return batch.attemptCount < MAX_ATTEMPT_COUNT && TRANSIENT_ERROR_CODES.includes(errorCode);
}
