import { randomUUID } from 'node:crypto';
import { AppError } from '../../../../common/errors';
import { getAccountReference } from '../../accounts/accountDocuments';
import { readAccount } from '../../accounts/lockAccount';
import type { BlobMetadata } from '../../media/BlobStore';
import { sanitizeMedia } from '../../media/sanitizeMedia';
import { processDueDocuments } from '../../processDueDocuments';
import type { ServerContext } from '../../ServerContext';
import { runUnlessSuspended } from '../moderation/suspension';
import { countRequest, enforceRateLimit } from '../rateLimits';
import { getFriendshipReference, getUserCollection, queryExpiredUploads } from '../socialDocuments';

export const UPLOAD_LIFETIME_MS = 60 * 60 * 1000;
/** The `expiresAt` of an upload whose deletion has begun. */
export const EXPIRED_TIME = 0;

/** Stores `bytes` without their metadata and resolves to the new media key. */
export async function storeUpload(
  context: ServerContext,
  uid: string,
  bytes: Buffer,
): Promise<string> {
  const { firestore, blobStore } = context;
  await enforceRateLimit(context, uid, 'upload');
  const { mediaType, contentType, bytes: sanitizedBytes } = await sanitizeMedia(bytes);
  const mediaKey = `snap-${randomUUID()}`;
  // The record comes first, so that the schedule finds the blob of an interrupted upload.
  await runUnlessSuspended(context, uid, async ({ transaction, nowMs }) => {
    await countRequest(context, transaction, uid, 'storedUpload', sanitizedBytes.length);
    const upload = { ownerId: uid, mediaType, expiresAt: nowMs + UPLOAD_LIFETIME_MS };
    transaction.set(getUserCollection(firestore, uid, 'uploads').doc(mediaKey), upload);
  });
  await blobStore.putBlob(mediaKey, sanitizedBytes, { ownerId: uid, contentType });
  try {
    await readAccount(context, uid);
  } catch (error) {
    // An account that was deleted during the write may have lost the record.
    await blobStore.deleteBlob(mediaKey);
    throw error;
  }
  return mediaKey;
}

/** Deletes the upload `mediaKey` of `uid`, unless there is none or a shared snap shows it. */
export async function discardUpload(
  { firestore, blobStore }: ServerContext,
  uid: string,
  mediaKey: string,
): Promise<void> {
  const reference = getUserCollection(firestore, uid, 'uploads').doc(mediaKey);
  const isUnused = await firestore.runTransaction(async (transaction) => {
    const upload = (await transaction.get(reference)).data();
    if (!upload || upload.expiresAt === null) return false;
    transaction.update(reference, { expiresAt: EXPIRED_TIME });
    return true;
  });
  if (!isUnused) return;
  await blobStore.deleteBlob(mediaKey);
  await reference.delete();
}

export function deleteAbandonedUploads(context: ServerContext): Promise<void> {
  const expiredUploads = queryExpiredUploads(context.firestore, context.clock.getNowMs());
  return processDueDocuments(expiredUploads, (upload) =>
    discardUpload(context, upload.data().ownerId, upload.id),
  );
}

/** Rejects with 'notFound' unless `mediaKey` is shared now, by `uid` or by a friend who is not suspended. */
export async function authorizeDownload(
  { firestore, blobStore }: ServerContext,
  uid: string,
  mediaKey: string,
): Promise<BlobMetadata> {
  const metadata = await blobStore.getMetadata(mediaKey);
  if (metadata) {
    const [upload, friendship, owner] = await Promise.all([
      getUserCollection(firestore, metadata.ownerId, 'uploads').doc(mediaKey).get(),
      getFriendshipReference(firestore, uid, metadata.ownerId).get(),
      getAccountReference(firestore, metadata.ownerId).get(),
    ]);
    const isShared = upload.data()?.expiresAt === null;
    // A deleted account's friendships and uploads remain until its deletion has finished.
    const isOwnerActive = owner.exists && !owner.data()?.isSuspended;
    const isOpenToFriend = friendship.data()?.status === 'accepted' && isOwnerActive;
    const isReader = uid === metadata.ownerId || isOpenToFriend;
    if (isShared && isReader) return metadata;
  }
  throw new AppError('notFound', `mediaKey ${mediaKey} is not shared with uid ${uid}`);
}
