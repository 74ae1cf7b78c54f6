import { startAiJob } from '../../stores/aiJobs/startAiJob';
import { findStartedJobId, type AiJobRequest } from '../../stores/aiJobs/startedJobs';
import { useSession } from '../useSession';
import { useAiGate } from './useAiGate';

/**
 * Returns a function that passes the AI gate, starts the job and resolves to its ID, or to null when
 * the gate blocked it. A repeated request resolves to the first one's job and charges nothing.
 */
export function useStartAiJob(): (request: AiJobRequest) => Promise<string | null> {
  const session = useSession();
  const checkAiAction = useAiGate();

  return async (request) => {
    const startedJobId = findStartedJobId(session, request);
    if (startedJobId) return startedJobId;
    const isAllowed = await checkAiAction(request.context.kind);
    return isAllowed ? startAiJob(session, request) : null;
  };
}
