import { useEffect } from 'react';
import { MAX_REJECTED_LOOK_COUNT, type AiJobResultOf } from '../../common/aiJobs';
import type { AvatarTraits } from '../../common/sprite/schemas';
import { hasSameTraits } from '../../common/traitCorrections';
import {
  createTouchUpStore,
  deleteDeclinedJobs,
  deleteFinishedJob,
  getRejectedTraits,
  keepAvatar,
  listDeclinedJobs,
  saveTouchUps,
} from '../../stores/dressUp/avatarJobs';
import type { AiJobRecord, TouchUps } from '../../types/aiJobRecords';
import { collectCorrections, listResultLooks, touchUpLook } from '../../utils/dressUp/avatarLooks';
import { useStartAiJob } from '../aiJobs/useStartAiJob';
import { useSession, useSessionState } from '../useSession';

interface AvatarResult extends TouchUps {
  /** The selected look without its touch-ups. */
  originalTraits: AvatarTraits;
  selectLook: (lookIndex: number) => void;
  /** Replaces the selected look. */
  setTraits: (traits: AvatarTraits) => void;
  keepAvatar: () => Promise<void>;
  discardAvatar: () => Promise<void>;
  /** Resolves to the new job's ID, or to null when the AI gate blocked it. */
  startRetry: () => Promise<string | null>;
}

/** A finished avatar job. The result that it retried is deleted only now that this one exists. */
export function useAvatarResult(job: AiJobRecord, result: AiJobResultOf<'avatar'>): AvatarResult {
  const session = useSession();
  const startJob = useStartAiJob();
  const resultLooks = listResultLooks(result);
  const latestTouchUps = useSessionState(createTouchUpStore)[job.id] ?? job.touchUps;
  const touchUps = latestTouchUps ?? { looks: resultLooks, lookIndex: 0 };
  const { looks, lookIndex } = touchUps;

  useEffect(() => {
    deleteDeclinedJobs(session, job).catch(session.services.reportError);
  }, [session, job]);

  const startRetry = (): Promise<string | null> => {
    const changedLooks = looks.filter((look, index) => !hasSameTraits(look, resultLooks[index]));
    const rejectedTraits = [...getRejectedTraits(job), ...resultLooks, ...changedLooks];
    const earlierCorrections = job.context.kind === 'avatar' ? job.context.corrections : undefined;
    return startJob({
      context: {
        kind: 'avatar',
        bodyShape: result.spriteConfig.bodyShape,
        rejectedTraits: rejectedTraits.slice(-MAX_REJECTED_LOOK_COUNT),
        corrections: collectCorrections(resultLooks, touchUps, earlierCorrections),
      },
      photoUri: job.photoPath && session.files.getUri(job.photoPath),
    });
  };

  return {
    ...touchUps,
    originalTraits: resultLooks[lookIndex],
    selectLook: (index) => saveTouchUps(session, job.id, { looks, lookIndex: index }),
    setTraits: (traits) =>
      saveTouchUps(session, job.id, touchUpLook(resultLooks, touchUps, traits)),
    keepAvatar: () => keepAvatar(session, job, result, looks[lookIndex]),
    discardAvatar: () => deleteFinishedJob(session, job, result),
    startRetry,
  };
}

/** Returns a function that finds the ID of the unsaved result that `job` is a Retry of. */
export function useDeclinedJobLookup(): (job: AiJobRecord) => string | undefined {
  const session = useSession();
  return (job) => listDeclinedJobs(session, job).at(0)?.id;
}
