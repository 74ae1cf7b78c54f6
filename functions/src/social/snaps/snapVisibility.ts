import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { PublishRequest } from '../../../../common/callables/snaps';
import { cleanSingleLineText } from '../../../../common/displayName';
import { AppError } from '../../../../common/errors';
import type { SharedSnap, SnapDescription } from '../../../../common/social';
import { maskOffensiveWords } from '../../../../common/wordFilter';
import { runAccountTransaction } from '../../accounts/lockAccount';
import { DAY_MS, HOUR_MS } from '../../consumeQuota';
import type { ServerContext } from '../../ServerContext';
import { runUnlessSuspended } from '../moderation/suspension';
import { countRequest } from '../rateLimits';
import { getLikeCollection, getUserCollection } from '../socialDocuments';
import { discardUpload, EXPIRED_TIME } from '../uploads/uploads';
import { updateRecentSnapTimes } from './recentSnapTimes';

export const UNSHARED_REVISION_LIFETIME_MS = 90 * DAY_MS;
const MAX_ASPECT_RATIO = 10;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

interface SnapState {
  revision: number;
  sharedSnap: SharedSnap | null;
}

async function readSnapState(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  snapId: string,
): Promise<SnapState> {
  const [revisionDocument, snapDocument] = await Promise.all([
    transaction.get(getUserCollection(firestore, uid, 'snapRevisions').doc(snapId)),
    transaction.get(getUserCollection(firestore, uid, 'snaps').doc(snapId)),
  ]);
  return {
    revision: revisionDocument.data()?.revision ?? 0,
    sharedSnap: snapDocument.data() ?? null,
  };
}

export function getSnapState(
  context: ServerContext,
  uid: string,
  snapId: string,
): Promise<SnapState> {
  return runAccountTransaction(context, uid, ({ transaction }) =>
    readSnapState(context.firestore, transaction, uid, snapId),
  );
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** A wrong device clock must not pin a snap to the top of the feed, nor any value break its layout. */
function sanitizeDescription(description: SnapDescription, nowMs: number): SnapDescription {
  const { date, mode, createdAt, aspectRatio, durationMs, isBackdated } = description;
  const caption = maskOffensiveWords(cleanSingleLineText(description.caption ?? ''));
  const latestDate = new Date(nowMs + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
  return {
    // Firestore refuses undefined values.
    ...(caption && { caption }),
    ...(isBackdated !== undefined && { isBackdated }),
    date: date > latestDate ? latestDate : date,
    mode,
    createdAt: clampValue(Math.round(createdAt), 0, nowMs),
    aspectRatio: clampValue(aspectRatio, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO),
    durationMs: durationMs && Math.min(durationMs, DAY_MS),
  };
}

/**
 * Shares the caller's upload `mediaKey` as `snapId`. Rejects with 'staleRevision' if the snap was
 * withdrawn since `revision`. A snap that is already shared keeps its media and likes.
 */
export function publishSnap(
  context: ServerContext,
  uid: string,
  { snapId, revision, mediaKey, description }: Omit<PublishRequest, 'visibility'>,
): Promise<SharedSnap> {
  const { firestore } = context;
  const uploadReference = getUserCollection(firestore, uid, 'uploads').doc(mediaKey);
  return runUnlessSuspended(context, uid, async (account) => {
    const { transaction, nowMs } = account;
    const state = await readSnapState(firestore, transaction, uid, snapId);
    if (state.revision !== revision) {
      throw new AppError('staleRevision', `revision ${revision} is not ${state.revision}`);
    }
    if (state.sharedSnap) return state.sharedSnap;

    const upload = (await transaction.get(uploadReference)).data();
    if (!upload || upload.expiresAt === null || upload.expiresAt <= nowMs) {
      throw new AppError('notFound', `mediaKey ${mediaKey} is not an unused upload of uid ${uid}`);
    }
    const sharedSnap: SharedSnap = {
      ...sanitizeDescription(description, nowMs),
      mediaKey,
      mediaType: upload.mediaType,
      likeCount: 0,
      publishedAt: nowMs,
    };
    await updateRecentSnapTimes(firestore, account, { snapId, sharedSnap });
    transaction
      .create(getUserCollection(firestore, uid, 'snaps').doc(snapId), sharedSnap)
      .set(getUserCollection(firestore, uid, 'snapRevisions').doc(snapId), { revision })
      .update(uploadReference, { expiresAt: null });
    return sharedSnap;
  });
}

/** Replaces the description of `snapId`. Resolves to null, and shares nothing, if it is private. */
export function editSharedSnap(
  context: ServerContext,
  uid: string,
  snapId: string,
  description: SnapDescription,
): Promise<SharedSnap | null> {
  const reference = getUserCollection(context.firestore, uid, 'snaps').doc(snapId);
  return runUnlessSuspended(context, uid, async (account) => {
    const storedSnap = (await account.transaction.get(reference)).data();
    if (!storedSnap) return null;
    const { mediaKey, mediaType, likeCount, publishedAt } = storedSnap;
    const sharedSnap: SharedSnap = {
      ...sanitizeDescription(description, account.nowMs),
      mediaKey,
      mediaType,
      likeCount,
      publishedAt,
    };
    await updateRecentSnapTimes(context.firestore, account, { snapId, sharedSnap });
    account.transaction.set(reference, sharedSnap);
    return sharedSnap;
  });
}

/** Deletes the server's copy of `snapId`, if any, with its likes, and increments its revision. */
export async function withdrawSnap(
  context: ServerContext,
  uid: string,
  snapId: string,
): Promise<void> {
  const { firestore } = context;
  const snapReference = getUserCollection(firestore, uid, 'snaps').doc(snapId);
  const mediaKey = await runAccountTransaction(context, uid, async (account) => {
    const { transaction, nowMs } = account;
    const sharedSnap = (await transaction.get(snapReference)).data();
    const revisionReference = getUserCollection(firestore, uid, 'snapRevisions').doc(snapId);
    const previousRevision = (await transaction.get(revisionReference)).data();
    const revision = (previousRevision?.revision ?? 0) + 1;
    if (!sharedSnap) {
      await countRequest(context, transaction, uid, 'unsharedWithdrawal');
      const isNeverShared = !previousRevision || previousRevision.expiresAt !== undefined;
      const expiresAt = nowMs + UNSHARED_REVISION_LIFETIME_MS;
      transaction.set(revisionReference, isNeverShared ? { revision, expiresAt } : { revision });
      return null;
    }

    const likes = await transaction.get(getLikeCollection(snapReference));
    await updateRecentSnapTimes(firestore, account, { snapId, sharedSnap: null });
    transaction.set(revisionReference, { revision });
    for (const like of likes.docs) transaction.delete(like.ref);
    const uploadReference = getUserCollection(firestore, uid, 'uploads').doc(sharedSnap.mediaKey);
    transaction.delete(snapReference).update(uploadReference, { expiresAt: EXPIRED_TIME });
    return sharedSnap.mediaKey;
  });
  if (mediaKey) await discardUpload(context, uid, mediaKey);
}
