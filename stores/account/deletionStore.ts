import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
  type AppleAuthorization,
} from '../../common/callables/accountData';
import type { Services } from '../../services/Services';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { getUserDirectoryPath } from '../../services/storage/UserFiles';
import type { Unsubscribe } from '../../types/subscription';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { ignoreDiskFull } from '../../utils/ignoreDiskFull';
import { assertOnline, isOutcomeUnknown } from '../connection';

/** A marker is this prefix and a uid. Its value is `CONFIRMED`, or the request's time and ID. */
const MARKER_PREFIX = 'pixdrobe/deletions/';
const CONFIRMED = 'confirmed';
/** A request that has not reached the server after this time never will. */
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

function parseMarker(marker: string | null): { requestedAt: number; requestId?: string } {
  const [requestedAt, requestId] = marker?.split(' ') ?? [];
  return { requestedAt: Number(requestedAt), requestId };
}

export interface DeletionState {
  /** The users whose deletion this phone has requested and not finished. */
  pendingUids: string[];
  isRunning: boolean;
  /** True while local data is being erased, during which the user is already signed out. */
  isErasing: boolean;
  /** True from the end of a deletion until the user dismisses the notice. */
  hasFinished: boolean;
}

export interface DeletionStore extends StoreApi<DeletionState> {
  /** Deletes the signed-in user `uid` on the server, then signs out and erases the local data. */
  deleteAccount(uid: string, appleAuthorization?: AppleAuthorization): Promise<void>;
  /** Erases this phone's data of `uid`, whose account was closed elsewhere. */
  eraseLocalData(uid: string): Promise<void>;
  /** Finishes each interrupted deletion that the server carried out. */
  resumeDeletions(): Promise<void>;
  /** Resumes deletions at launch, on each change of user and on each reconnection. */
  watchDeletions(): Unsubscribe;
}

/** Outlives the user's session. Local data is erased only after the server confirms the deletion. */
export function createDeletionStore(services: Services): DeletionStore {
  const { archiveFiles, auth, connectivity, fileStore, functions, keyValueStore } = services;
  const store = createStore<DeletionState>(() => ({
    pendingUids: [],
    isRunning: false,
    isErasing: false,
    hasFinished: false,
  }));
  const enqueue = createTaskQueue();
  let signedInUid: string | undefined;

  const runSerially = (task: () => Promise<void>): Promise<void> =>
    enqueue(() => {
      store.setState({ isRunning: true });
      return task().finally(() => store.setState({ isRunning: false, isErasing: false }));
    });

  async function deleteMarker(uid: string): Promise<void> {
    await keyValueStore.deleteKeys([MARKER_PREFIX + uid]);
    store.setState(({ pendingUids }) => ({ pendingUids: pendingUids.filter((id) => id !== uid) }));
  }

  async function eraseLocalData(uid: string): Promise<void> {
    store.setState({ isErasing: true });
    // A full disk must not stop the step that frees it.
    await keyValueStore.writeValue(MARKER_PREFIX + uid, CONFIRMED).catch(services.reportError);
    // Signing out first ends the background work that writes the user's data.
    if (signedInUid === uid) await auth.signOut();
    await fileStore.deleteDirectory(getUserDirectoryPath(uid));
    await archiveFiles.deleteExports();
    await archiveFiles.deleteCachedMedia();
    await keyValueStore.deleteKeys(await keyValueStore.listKeys(getUserKeyPrefix(uid)));
    store.setState({ hasFinished: signedInUid === undefined });
    await deleteMarker(uid);
  }

  async function checkDeletion(requestId: string | undefined): Promise<boolean> {
    if (!requestId) return false;
    assertOnline(services);
    return (await functions.callFunction(checkAccountDeletionCallable, { requestId })).isDeleted;
  }

  async function deleteAccount(
    uid: string,
    appleAuthorization?: AppleAuthorization,
  ): Promise<void> {
    assertOnline(services);
    // An earlier request whose reply was lost may have been accepted, so its ID is kept.
    const [marker] = await keyValueStore.readValues([MARKER_PREFIX + uid]);
    const { requestId = services.createId() } = parseMarker(marker);
    // Without the marker, an interrupted deletion ends like one from another phone.
    await keyValueStore
      .writeValue(MARKER_PREFIX + uid, `${Date.now()} ${requestId}`)
      .catch(ignoreDiskFull);
    store.setState(({ pendingUids }) => ({ pendingUids: [...pendingUids, uid] }));
    try {
      await functions.callFunction(deleteAccountCallable, { requestId, appleAuthorization });
    } catch (error) {
      if (!isOutcomeUnknown(error)) await deleteMarker(uid);
      if (!isOutcomeUnknown(error) || !(await checkDeletion(requestId))) throw error;
    }
    await eraseLocalData(uid);
  }

  async function resumeDeletions(): Promise<void> {
    const keys = await keyValueStore.listKeys(MARKER_PREFIX);
    const markers = await keyValueStore.readValues(keys);
    const pendingUids = keys.map((key) => key.slice(MARKER_PREFIX.length));
    store.setState({ pendingUids });
    for (const [index, uid] of pendingUids.entries()) {
      const marker = markers[index];
      const { requestedAt, requestId } = parseMarker(marker);
      if (marker === CONFIRMED || (await checkDeletion(requestId))) await eraseLocalData(uid);
      else if (Date.now() - requestedAt > REQUEST_TIMEOUT_MS) await deleteMarker(uid);
    }
  }

  function resumeInBackground(): void {
    // The marker stays after a failure, so the next launch or reconnection tries again.
    runSerially(resumeDeletions).catch(() => undefined);
  }

  return {
    ...store,
    deleteAccount: (uid, authorization) => runSerially(() => deleteAccount(uid, authorization)),
    eraseLocalData: (uid) => runSerially(() => eraseLocalData(uid)),
    resumeDeletions: () => runSerially(resumeDeletions),
    watchDeletions() {
      let isAuthRestored = false;
      const unwatchUser = auth.watchUser((user) => {
        isAuthRestored = true;
        signedInUid = user?.uid;
        if (user) store.setState({ hasFinished: false });
        resumeInBackground();
      });
      const unwatchConnection = connectivity.subscribe(() => {
        // Without `signedInUid`, an erasure would not sign its user out.
        if (isAuthRestored) resumeInBackground();
      });
      return () => {
        unwatchUser();
        unwatchConnection();
      };
    },
  };
}
