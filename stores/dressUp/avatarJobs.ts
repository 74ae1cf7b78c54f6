import { createStore, type StoreApi } from 'zustand';
import type { AiJobResultOf } from '../../common/aiJobs';
import type { AvatarTraits } from '../../common/sprite/schemas';
import { hasSameTraits } from '../../common/traitCorrections';
import type { AiJobRecord, TouchUps } from '../../types/aiJobRecords';
import type { Avatar } from '../../types/records';
import { listResultLooks } from '../../utils/dressUp/avatarLooks';
import { hasSameBodyShape } from '../../utils/dressUp/hasSameBodyShape';
import { createAiJobProgressStore, createAiJobStore, deleteAiJob } from '../aiJobs/aiJobStores';
import { runInBackground } from '../aiJobs/followAiJob';
import { createAvatarStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { saveAvatarHistory } from './avatarHistory';

/** The latest touch-ups by job ID, which the jobs' records follow. */
export function createTouchUpStore(): StoreApi<Record<string, TouchUps | undefined>> {
  return createStore(() => ({}));
}

/** Shows the touch-ups at once, and stores them so that they survive a restart. */
export function saveTouchUps(session: UserSession, jobId: string, touchUps: TouchUps): void {
  session.getStore(createTouchUpStore).setState({ [jobId]: touchUps });
  runInBackground(session, session.getStore(createAiJobStore).updateRecord(jobId, { touchUps }));
}

export function getRejectedTraits({ context }: AiJobRecord): AvatarTraits[] {
  return context.kind === 'avatar' ? context.rejectedTraits : [];
}

/** Returns the stored, finished jobs whose result `job` is a Retry of. */
export function listDeclinedJobs(session: UserSession, job: AiJobRecord): AiJobRecord[] {
  if (job.context.kind !== 'avatar') return [];
  const { bodyShape, rejectedTraits } = job.context;
  const progressById = session.getStore(createAiJobProgressStore).getState();
  return session
    .getStore(createAiJobStore)
    .getState()
    .records.filter(({ id, context }) => {
      const result = progressById[id]?.result;
      if (id === job.id || context.kind !== 'avatar' || result?.kind !== 'avatar') return false;
      const { avatarTraits } = result.spriteConfig;
      return (
        hasSameBodyShape(context.bodyShape, bodyShape) &&
        rejectedTraits.some((traits) => hasSameTraits(traits, avatarTraits))
      );
    });
}

export async function deleteDeclinedJobs(session: UserSession, job: AiJobRecord): Promise<void> {
  for (const { id } of listDeclinedJobs(session, job)) await deleteAiJob(session, id);
}

/** Deletes the job, and records its looks and the declined ones in the history. */
export async function deleteFinishedJob(
  session: UserSession,
  job: AiJobRecord,
  result: AiJobResultOf<'avatar'>,
): Promise<void> {
  const paidTraits = [...getRejectedTraits(job), ...listResultLooks(result)];
  await deleteAiJob(session, job.id);
  // A full disk must not keep the user on the screen of a deleted job.
  await saveAvatarHistory(session, result.spriteConfig.bodyShape, paidTraits).catch(
    session.services.reportError,
  );
}

/** Stores the avatar with the job's ID, then deletes the earlier avatars and the job. */
export async function keepAvatar(
  session: UserSession,
  job: AiJobRecord,
  result: AiJobResultOf<'avatar'>,
  traits: AvatarTraits,
): Promise<void> {
  const { files } = session;
  const { photoPath } = job;
  if (!photoPath) throw new Error(`photoPath of avatar job ${job.id} is null`);
  const avatarStore = session.getStore(createAvatarStore);
  const avatar: Avatar = {
    id: job.id,
    traits,
    bodyShape: result.spriteConfig.bodyShape,
    facePhotoPath: photoPath.replace(/^jobs\//, 'avatars/'),
    isCurrent: true,
    createdAt: Date.now(),
  };
  await avatarStore.saveRecord(avatar, () =>
    files.copyFile(files.getUri(photoPath), avatar.facePhotoPath),
  );
  for (const { id } of await avatarStore.readRecords()) {
    if (id !== avatar.id) await avatarStore.deleteRecord(id);
  }
  await deleteFinishedJob(session, job, result);
}
