import type { CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { AI_FUNCTION_TIMEOUT_MS } from '../../../../common/aiJobs';
import {
  addCandidateCallable,
  confirmAiJobCallable,
  getAiRecipientCallable,
  resumeAiJobCallable,
  settleCutoutJobCallable,
  startAiJobCallable,
} from '../../../../common/callables/aiJobs';
import { createCallable } from '../../createCallable';
import type { FunctionMap } from '../../FunctionMap';
import type { ServerContext } from '../../ServerContext';
import { addCandidate } from './addCandidate';
import { cleanUpAiJobs } from './cleanUpAiJobs';
import { confirmAiJob } from './confirmAiJob';
import { refundOverdueAiJobs } from './refundOverdueAiJobs';
import { resumeAiJob } from './resumeAiJob';
import { revokeOutdatedConsent } from './revokeOutdatedConsent';
import type { AiProviderLoader } from './runJobTask';
import { settleCutoutJob } from './settleCutoutJob';
import { startAiJob } from './startAiJob';

export interface AiJobDependencies {
  loadAiProvider: AiProviderLoader;
  /** The Functions secrets that the provider reads from its environment. */
  aiSecretNames: string[];
  /** The outside service that the provider sends photos to; null when it sends them nowhere. */
  aiRecipientName: string | null;
}

const timeoutSeconds = AI_FUNCTION_TIMEOUT_MS / 1000;
/** The embedded models need a whole instance per request. */
const INFERENCE_OPTIONS: CallableOptions = { timeoutSeconds, memory: '2GiB', concurrency: 1 };
/** A result holds up to twelve full-size images in memory. */
const RESULT_OPTIONS: CallableOptions = { timeoutSeconds, memory: '1GiB', concurrency: 4 };

export function createAiJobFunctions(
  context: ServerContext,
  { loadAiProvider, aiSecretNames, aiRecipientName }: AiJobDependencies,
): FunctionMap {
  return {
    ...createCallable(getAiRecipientCallable, () =>
      Promise.resolve({ recipientName: aiRecipientName }),
    ),
    ...createCallable(
      startAiJobCallable,
      async (uid, { jobId, input }) => {
        await revokeOutdatedConsent(context, uid, aiRecipientName);
        return startAiJob(context, loadAiProvider, { uid, jobId }, input);
      },
      { ...INFERENCE_OPTIONS, secrets: aiSecretNames },
    ),
    ...createCallable(
      addCandidateCallable,
      async (uid, { jobId, photo, box }) => {
        await revokeOutdatedConsent(context, uid, aiRecipientName);
        return addCandidate(context, loadAiProvider, { uid, jobId }, { photo, box });
      },
      { ...INFERENCE_OPTIONS, secrets: aiSecretNames },
    ),
    ...createCallable(
      resumeAiJobCallable,
      (uid, { jobId }) => resumeAiJob(context, { uid, jobId }),
      RESULT_OPTIONS,
    ),
    ...createCallable(
      settleCutoutJobCallable,
      (uid, { jobId, selections }) => settleCutoutJob(context, { uid, jobId }, selections),
      RESULT_OPTIONS,
    ),
    ...createCallable(confirmAiJobCallable, (uid, { jobId }) =>
      confirmAiJob(context, { uid, jobId }),
    ),
    refundOverdueAiJobs: onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: 300 }, () =>
      refundOverdueAiJobs(context),
    ),
    cleanUpAiJobs: onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 300 }, () =>
      cleanUpAiJobs(context),
    ),
  };
}
