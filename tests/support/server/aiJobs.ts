import { EventEmitter, once } from 'node:events';
import type { JobId } from '../../../functions/src/ai/jobs/jobDocuments';
import { startAiJob } from '../../../functions/src/ai/jobs/startAiJob';
import type { ServerContext } from '../../../functions/src/ServerContext';
import { createJobId, createStubProvider, DRESS_UP_INPUT } from './aiFixtures';

export function runJob(
  context: ServerContext,
  id: JobId,
  input = DRESS_UP_INPUT,
  provider = createStubProvider(),
) {
  return startAiJob(context, async () => provider, id, input);
}

/** Starts a job and resolves once its provider is waiting for `resolveProvider` or `rejectProvider`. */
export async function startPendingJob(context: ServerContext, uid: string, input = DRESS_UP_INPUT) {
  const id = createJobId(uid);
  const events = new EventEmitter();
  const provider = createStubProvider(() => {
    events.emit('started');
    return once(events, 'succeeded');
  });
  const snapshot = runJob(context, id, input, provider);
  await Promise.race([once(events, 'started'), snapshot]);
  return {
    id,
    snapshot,
    resolveProvider() {
      events.emit('succeeded');
      return snapshot;
    },
    rejectProvider(error = new Error('provider failure')) {
      events.emit('error', error);
      return snapshot;
    },
  };
}

export async function countBlobs(context: ServerContext, uid: string) {
  return (await context.firestore.collection('media').where('ownerId', '==', uid).get()).size;
}
