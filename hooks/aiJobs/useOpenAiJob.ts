import type { AiJobKind } from '../../common/aiJobs';
import type { AiJobRequest } from '../../stores/aiJobs/startedJobs';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useStartAiJob } from './useStartAiJob';

export const JOB_ROUTE_NAMES = {
  cutout: 'CutoutJob',
  avatar: 'AvatarJob',
  dressUp: 'DressUpJob',
  film: 'FilmJob',
} as const satisfies Record<AiJobKind, string>;

/** What a Generate button does: passes the AI gate, starts the job and opens its screen. */
export function useOpenAiJob(transition: 'navigate' | 'replace'): AsyncAction<[AiJobRequest]> {
  const navigation = useAppNavigation();
  const startJob = useStartAiJob();

  return useAsyncAction(async (request: AiJobRequest) => {
    const jobId = await startJob(request);
    if (!jobId) return;
    const routeName = JOB_ROUTE_NAMES[request.context.kind];
    if (transition === 'replace') navigation.replace(routeName, { jobId });
    else navigation.navigate(routeName, { jobId });
  });
}
