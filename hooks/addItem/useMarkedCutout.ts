import type { Box } from '../../common/aiJobs';
import { addCandidate } from '../../stores/addItem/addCandidate';
import { removePendingPhoto } from '../../stores/addItem/editBatch';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { useAiGate } from '../aiJobs/useAiGate';
import { useStartAiJob } from '../aiJobs/useStartAiJob';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useFileUri } from '../useRecords';
import { useSession } from '../useSession';

/**
 * Cuts out a box of the job's photo. A job with candidates gains one; a failed job is replaced by
 * a new one, whose screen opens. `allowLeave` is called just before the screen changes.
 */
export function useMarkedCutout(job: AiJobRecord, allowLeave?: () => void): AsyncAction<[Box]> {
  const session = useSession();
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const checkAiAction = useAiGate();
  const startJob = useStartAiJob();

  async function addToCandidates(box: Box): Promise<void> {
    if (!(await checkAiAction('cutout', { tokenCost: 0, heldTokens: 0 }))) return;
    await addCandidate(session, job.id, box);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function replaceJob(box: Box): Promise<void> {
    const itemId = job.context.kind === 'cutout' ? job.context.itemId : undefined;
    const photoUri = job.photoPath && getFileUri(job.photoPath);
    const jobId = await startJob({ context: { kind: 'cutout', itemId, box }, photoUri });
    if (!jobId) return;
    await removePendingPhoto(session, job.id);
    allowLeave?.();
    navigation.replace('CutoutJob', { jobId });
  }

  return useAsyncAction(job.phase === 'failed' ? replaceJob : addToCandidates, 'inline');
}
