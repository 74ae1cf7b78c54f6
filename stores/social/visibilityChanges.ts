import { getErrorCode } from '../../common/errors';
import type { SharedSnap } from '../../common/social';
import type { Snap, Visibility } from '../../types/records';
import { createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { createSharedSnapStore } from './sharedSnapStore';
import {
  createVisibilityChangeStore,
  setSharingAttempt,
  type VisibilityChange,
} from './sharingStores';

// An update that spans a change and its snap runs in the queue 'visibilityChanges'.

/** The fields of a local snap that follow the server. `sharedSnap` is null for a private snap. */
export function getSharingFields(
  sharedSnap: SharedSnap | null,
): Pick<Snap, 'visibility' | 'remoteKey' | 'likeCount'> {
  return sharedSnap
    ? { visibility: 'friends', remoteKey: sharedSnap.mediaKey, likeCount: sharedSnap.likeCount }
    : { visibility: 'private', remoteKey: null, likeCount: 0 };
}

export function isLatestChange(session: UserSession, { id, changeId }: VisibilityChange): boolean {
  return session.getStore(createVisibilityChangeStore).findRecord(id)?.changeId === changeId;
}

async function queueChange(
  session: UserSession,
  snapId: string,
  visibility: Visibility,
): Promise<void> {
  const changeStore = session.getStore(createVisibilityChangeStore);
  const snapStore = session.getStore(createSnapStore);
  await Promise.all([changeStore.readRecords(), snapStore.readRecords()]);
  const previousChange = changeStore.findRecord(snapId);
  if (previousChange?.visibility === visibility) return;

  const sharedSnaps = session.getStore(createSharedSnapStore).getState();
  const isExposed =
    Boolean(previousChange?.isExposed || snapStore.findRecord(snapId)?.remoteKey) ||
    sharedSnaps.documents.some(({ id }) => id === snapId);
  // A restored snap can be on the server without a remoteKey, which only the server's list rules out.
  const isKnownPrivate = !isExposed && !previousChange && sharedSnaps.status === 'ready';
  if (visibility === 'private' && isKnownPrivate) return;

  const changeId = session.services.createId();
  setSharingAttempt(session, snapId, undefined);
  const needsWithdrawal = previousChange?.visibility === 'private' && previousChange.isExposed;
  const change = { id: snapId, changeId, visibility, revision: null, isExposed, needsWithdrawal };
  try {
    await changeStore.saveRecord(change);
  } catch (error) {
    if (visibility !== 'private' || getErrorCode(error) !== 'diskFull') throw error;
    // A stored publish must go, because a restart would send it in place of this withdrawal.
    await changeStore.deleteRecord(snapId);
    await changeStore.saveUrgentRecord(change);
  }
}

/** Stores the choice and queues it for the server, in place of any earlier one. */
export function setSnapVisibility(
  session: UserSession,
  snapId: string,
  visibility: Visibility,
): Promise<void> {
  return session.enqueueTask('visibilityChanges', async () => {
    await queueChange(session, snapId, visibility);
    await session.getStore(createSnapStore).updateRecord(snapId, { visibility });
  });
}

async function queueEdit(session: UserSession, snap: Snap): Promise<void> {
  const changeStore = session.getStore(createVisibilityChangeStore);
  await changeStore.readRecords();
  const { id, visibility } = snap;
  const edit = { id, visibility, revision: null, isExposed: true, isEdit: true };
  // A queued publish sends the snap as it is then, but one that has started must start again.
  const change = changeStore.findRecord(id) ?? edit;
  if (change.visibility === 'private') return;
  await changeStore.saveRecord({ ...change, changeId: session.services.createId() });
}

/** Updates the snap, and queues a changed day or caption for the friends who can see it. */
export function updateSnap(
  session: UserSession,
  snapId: string,
  fields: Partial<Snap> & Pick<Snap, 'date' | 'caption'>,
): Promise<void> {
  return session.enqueueTask('visibilityChanges', async () => {
    const snapStore = session.getStore(createSnapStore);
    const snap = (await snapStore.readRecords()).find(({ id }) => id === snapId);
    if (snap && (snap.date !== fields.date || snap.caption !== fields.caption)) {
      await queueEdit(session, snap);
    }
    await snapStore.updateRecord(snapId, fields);
  });
}

/** Reads the snap after any `updateSnap` that is under way. */
export function readSnap(session: UserSession, snapId: string): Promise<Snap | undefined> {
  return session.enqueueTask('visibilityChanges', async () =>
    (await session.getStore(createSnapStore).readRecords()).find(({ id }) => id === snapId),
  );
}

/** Queues the withdrawal first, so that no interruption leaves only the server's copy. */
export function deleteSnap(session: UserSession, snapId: string): Promise<void> {
  return session.enqueueTask('visibilityChanges', async () => {
    await queueChange(session, snapId, 'private');
    await session.getStore(createSnapStore).deleteRecord(snapId);
  });
}

/** Updates the stored `change`, unless a later choice has replaced it. */
export function updateChange(
  session: UserSession,
  change: VisibilityChange,
  fields: Partial<VisibilityChange>,
): Promise<void> {
  return session.enqueueTask('visibilityChanges', async () => {
    if (!isLatestChange(session, change)) return;
    await session.getStore(createVisibilityChangeStore).updateRecord(change.id, fields);
  });
}

/** Records `sharedSnap` as the server's state and dequeues `change`, unless it was replaced. */
export function completeChange(
  session: UserSession,
  change: VisibilityChange,
  sharedSnap: SharedSnap | null,
): Promise<void> {
  return session.enqueueTask('visibilityChanges', async () => {
    if (!isLatestChange(session, change)) return;
    const { id } = change;
    // The listener can lag behind the reply, and its old state would be mirrored into the snap.
    session.getStore(createSharedSnapStore).setState(({ documents }) => {
      const otherDocuments = documents.filter((document) => document.id !== id);
      if (!sharedSnap) return { documents: otherDocuments };
      const isListed = documents.some(({ mediaKey }) => mediaKey === sharedSnap.mediaKey);
      return isListed ? {} : { documents: [{ ...sharedSnap, id }, ...otherDocuments] };
    });
    await session.getStore(createSnapStore).updateRecord(id, getSharingFields(sharedSnap));
    await session.getStore(createVisibilityChangeStore).deleteRecord(id);
  });
}
