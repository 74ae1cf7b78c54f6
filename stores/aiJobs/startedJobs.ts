import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AiJobInput, ItemInput } from '../../common/aiJobs';
import type { AiJobContext } from '../../types/aiJobRecords';
import { isBeingDiscarded } from '../../utils/aiJobs/jobStates';
import { createItemStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { createAiJobProgressStore, createAiJobStore } from './aiJobStores';
import { getSentItemIds } from './buildJobInput';

export interface AiJobRequest {
  context: AiJobContext;
  /** Any image that the phone can decode; null for a Dress-Up from items. */
  photoUri: string | null;
}

interface StartedJob {
  jobId: string;
  /** What the server received for each of the request's items, in order. */
  itemInputs: ItemInput[];
}

/** By the JSON of the request. */
function createStartedJobStore(): StoreApi<Record<string, StartedJob | undefined>> {
  return createStore(() => ({}));
}

function listItemInputs(input: AiJobInput): ItemInput[] {
  if (input.kind === 'film') return input.items ?? [];
  return input.kind === 'dressUp' && 'items' in input.source ? input.source.items : [];
}

export function recordStartedJob(
  session: UserSession,
  request: AiJobRequest,
  jobId: string,
  input: AiJobInput,
): void {
  const startedJob = { jobId, itemInputs: listItemInputs(input) };
  session.getStore(createStartedJobStore).setState({ [JSON.stringify(request)]: startedJob });
}

/** True if an item's category or Pixel look is no longer the one that the job draws. */
function hasChangedItem(
  session: UserSession,
  context: AiJobContext,
  { jobId, itemInputs }: StartedJob,
): boolean {
  const result = session.getStore(createAiJobProgressStore).getState()[jobId]?.result;
  const drawnGarments = result && 'spriteConfig' in result ? result.spriteConfig.garments : [];
  const items = getSentItemIds(context).flatMap(
    (id) => session.getStore(createItemStore).findRecord(id) ?? [],
  );
  return items.some(({ category, appearance }, index) => {
    const input = itemInputs.at(index);
    if (category !== input?.category) return true;
    // An item that was sent as an image receives the appearance that the job read from it.
    const drawn = 'appearance' in input ? input : drawnGarments.at(index);
    return appearance !== null && JSON.stringify(appearance) !== JSON.stringify(drawn?.appearance);
  });
}

/** Returns the ID of a job that would give the same picture, and is running or awaits the user. */
export function findStartedJobId(session: UserSession, request: AiJobRequest): string | null {
  const startedJob = session.getStore(createStartedJobStore).getState()[JSON.stringify(request)];
  const job = startedJob && session.getStore(createAiJobStore).findRecord(startedJob.jobId);
  if (!job || job.phase === 'failed' || isBeingDiscarded(job)) return null;
  return hasChangedItem(session, request.context, startedJob) ? null : job.id;
}
