import { createStore, type StoreApi } from 'zustand';
import type { AvatarTraits, SpriteConfig } from '../../common/sprite/schemas';
import type { AiJobRecord } from '../../types/aiJobRecords';
import type { Avatar } from '../../types/records';
import { hasSameBodyShape } from '../../utils/dressUp/hasSameBodyShape';
import { hasSameTraits } from '../../utils/dressUp/hasSameTraits';
import { createAiJobProgressStore, createAiJobStore, deleteAiJob } from '../aiJobs/aiJobStores';
import { createAvatarStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { saveAvatarHistory } from './avatarHistory';

/** The touched-up traits of unsaved results by job ID. They outlive a Retry that fails. */
export function createTouchUpStore(): StoreApi<Record<string, AvatarTraits | undefined>> {
  return createStore(() => ({}));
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

/** Deletes the job, and records its result and the declined ones in the history. */
export async function deleteFinishedJob(
  session: UserSession,
  job: AiJobRecord,
  { avatarTraits, bodyShape }: SpriteConfig,
): Promise<void> {
  await deleteAiJob(session, job.id);
  // A full disk must not keep the user on the screen of a deleted job.
  await saveAvatarHistory(session, bodyShape, [...getRejectedTraits(job), avatarTraits]).catch(
    session.services.reportError,
  );
}

/** Stores the avatar with the job's ID, then deletes the earlier avatars and the job. */
export async function keepAvatar(
  session: UserSession,
  job: AiJobRecord,
  resultConfig: SpriteConfig,
  traits: AvatarTraits,
): Promise<void> {
  const { files } = session;
  const { photoPath } = job;
  if (!photoPath) throw new Error(`photoPath of avatar job ${job.id} is null`);
  const avatarStore = session.getStore(createAvatarStore);
  const avatar: Avatar = {
    id: job.id,
    traits,
    bodyShape: resultConfig.bodyShape,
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
  await deleteFinishedJob(session, job, resultConfig);
}
