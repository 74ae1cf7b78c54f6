import { useEffect } from 'react';
import type { AiJobResultOf } from '../../common/aiJobs';
import type { AvatarTraits } from '../../common/sprite/schemas';
import {
  createTouchUpStore,
  deleteDeclinedJobs,
  deleteFinishedJob,
  getRejectedTraits,
  keepAvatar,
  listDeclinedJobs,
} from '../../stores/dressUp/avatarJobs';
import type { AiJobRecord } from '../../types/aiJobRecords';
import { hasSameTraits } from '../../utils/dressUp/hasSameTraits';
import { useStartAiJob } from '../aiJobs/useStartAiJob';
import { useSession, useSessionState } from '../useSession';

interface AvatarResult {
  /** The result's traits with the user's touch-ups. */
  traits: AvatarTraits;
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
  const { avatarTraits, bodyShape } = result.spriteConfig;
  const traits = useSessionState(createTouchUpStore)[job.id] ?? avatarTraits;

  useEffect(() => {
    deleteDeclinedJobs(session, job).catch(session.services.reportError);
  }, [session, job]);

  const startRetry = (): Promise<string | null> => {
    const shownTraits = hasSameTraits(traits, avatarTraits) ? [traits] : [avatarTraits, traits];
    const rejectedTraits = [...getRejectedTraits(job), ...shownTraits];
    return startJob({
      context: { kind: 'avatar', bodyShape, rejectedTraits },
      photoUri: job.photoPath && session.files.getUri(job.photoPath),
    });
  };

  return {
    traits,
    setTraits: (changedTraits) =>
      session.getStore(createTouchUpStore).setState({ [job.id]: changedTraits }),
    keepAvatar: () => keepAvatar(session, job, result.spriteConfig, traits),
    discardAvatar: () => deleteFinishedJob(session, job, result.spriteConfig),
    startRetry,
  };
}

/** Returns a function that finds the ID of the unsaved result that `job` is a Retry of. */
export function useDeclinedJobLookup(): (job: AiJobRecord) => string | undefined {
  const session = useSession();
  return (job) => listDeclinedJobs(session, job).at(0)?.id;
}
