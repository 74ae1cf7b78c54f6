import dayjs from 'dayjs';
import { UPLOAD_PHOTO_SIZE_PX } from '../../common/aiJobs';
import {
  editSharedSnapCallable,
  getSnapStateCallable,
  setVisibilityCallable,
} from '../../common/callables/snaps';
import { AppError } from '../../common/errors';
import { snapDescriptionSchema, type SharedSnap, type SnapDescription } from '../../common/social';
import type { Snap } from '../../types/records';
import { isOutcomeUnknown } from '../connection';
import type { UserSession } from '../UserSession';
import { setSharingAttempt, type VisibilityChange } from './sharingStores';
import { readSnap, updateChange } from './visibilityChanges';

/** Resolves to the URI to upload. Only a JPEG snap can be stored larger than the upload size. */
async function prepareUpload(session: UserSession, mediaPath: string): Promise<string> {
  const uri = session.files.getUri(mediaPath);
  if (!mediaPath.endsWith('.jpg')) return uri;
  const resizeOptions = { maxSizePx: UPLOAD_PHOTO_SIZE_PX, format: 'jpeg' } as const;
  return (await session.services.imageProcessor.resizeImage(uri, resizeOptions)).uri;
}

/** An absent caption has no key, because the callable protocol would send undefined as null. */
function describeSnap({ caption, ...snap }: Snap): SnapDescription {
  const isBackdated = !dayjs(snap.createdAt).isSame(snap.date, 'day');
  return snapDescriptionSchema.parse({ ...snap, isBackdated, ...(caption && { caption }) });
}

async function withdrawSnap({ services }: UserSession, snapId: string): Promise<null> {
  await services.functions.callFunction(setVisibilityCallable, { snapId, visibility: 'private' });
  return null;
}

/** `signal` aborts when a later choice replaces `change` or the session ends. */
async function publishSnap(
  session: UserSession,
  change: VisibilityChange,
  signal: AbortSignal,
): Promise<SharedSnap | null> {
  const { functions, mediaStore } = session.services;
  const snapId = change.id;
  const assertNotAborted = (): void => {
    if (signal.aborted) throw new AppError('staleRevision', `Publish of ${snapId} was aborted`);
  };

  if (change.needsWithdrawal) {
    await withdrawSnap(session, snapId);
    await updateChange(session, change, { needsWithdrawal: false });
  }
  const state = await functions.callFunction(getSnapStateCallable, { snapId });
  const snap = await readSnap(session, snapId);
  if (!snap) return state.sharedSnap;
  const description = describeSnap(snap);
  if (state.sharedSnap) {
    const { date, caption } = state.sharedSnap;
    if (date === description.date && caption === description.caption) return state.sharedSnap;
    assertNotAborted();
    return (await functions.callFunction(editSharedSnapCallable, { snapId, description }))
      .sharedSnap;
  }
  if (change.isEdit) return null;

  const revision = change.revision ?? state.revision;
  if (revision !== state.revision) {
    throw new AppError('staleRevision', `revision ${revision} is not ${state.revision}`);
  }
  await updateChange(session, change, { revision });
  const uploadUri = await prepareUpload(session, snap.mediaPath);
  assertNotAborted();

  const mediaKey = await mediaStore.put(uploadUri, {
    signal,
    onProgress(uploadProgress) {
      if (!signal.aborted) setSharingAttempt(session, snapId, { phase: 'sending', uploadProgress });
    },
  });
  try {
    await updateChange(session, change, { isExposed: true });
    assertNotAborted();
    const request = { snapId, visibility: 'friends', revision, mediaKey, description } as const;
    return (await functions.callFunction(setVisibilityCallable, request)).sharedSnap;
  } catch (error) {
    // If this fails, the server deletes the abandoned upload on its schedule.
    if (!isOutcomeUnknown(error)) mediaStore.delete(mediaKey).catch(() => undefined);
    throw error;
  }
}

/** Applies `change` on the server and resolves to the server's copy of the snap, if it has one. */
export function sendVisibilityChange(
  session: UserSession,
  change: VisibilityChange,
  signal: AbortSignal,
): Promise<SharedSnap | null> {
  return change.visibility === 'friends'
    ? publishSnap(session, change, signal)
    : withdrawSnap(session, change.id);
}
