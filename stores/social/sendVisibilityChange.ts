import { UPLOAD_PHOTO_SIZE_PX } from '../../common/aiJobs';
import { getSnapStateCallable, setVisibilityCallable } from '../../common/callables/snaps';
import { AppError } from '../../common/errors';
import { snapDescriptionSchema, type SharedSnap } from '../../common/social';
import { isOutcomeUnknown } from '../connection';
import { createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { setSharingAttempt, type VisibilityChange } from './sharingStores';
import { updateChange } from './visibilityChanges';

/** Resolves to the URI to upload. Only a JPEG snap can be stored larger than the upload size. */
async function prepareUpload(session: UserSession, mediaPath: string): Promise<string> {
  const uri = session.files.getUri(mediaPath);
  if (!mediaPath.endsWith('.jpg')) return uri;
  const resizeOptions = { maxSizePx: UPLOAD_PHOTO_SIZE_PX, format: 'jpeg' } as const;
  return (await session.services.imageProcessor.resizeImage(uri, resizeOptions)).uri;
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

  const state = await functions.callFunction(getSnapStateCallable, { snapId });
  const snaps = await session.getStore(createSnapStore).readRecords();
  const snap = snaps.find(({ id }) => id === snapId);
  if (state.sharedSnap || !snap) return state.sharedSnap;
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
    const description = snapDescriptionSchema.parse(snap);
    const request = { snapId, visibility: 'friends', revision, mediaKey, description } as const;
    return (await functions.callFunction(setVisibilityCallable, request)).sharedSnap;
  } catch (error) {
    // If this fails, the server deletes the abandoned upload on its schedule.
    if (!isOutcomeUnknown(error)) mediaStore.delete(mediaKey).catch(() => undefined);
    throw error;
  }
}

/** Applies `change` on the server and resolves to the server's copy of the snap, if it has one. */
export async function sendVisibilityChange(
  session: UserSession,
  change: VisibilityChange,
  signal: AbortSignal,
): Promise<SharedSnap | null> {
  if (change.visibility === 'friends') return publishSnap(session, change, signal);
  const request = { snapId: change.id, visibility: 'private' } as const;
  return (await session.services.functions.callFunction(setVisibilityCallable, request)).sharedSnap;
}
