import type { Snap } from '../../types/records';
import { createSnapStore } from '../recordStores';
import type { UserSession } from '../UserSession';
import { createSharedSnapStore } from './sharedSnapStore';
import { createVisibilityChangeStore } from './sharingStores';
import { getSharingFields } from './visibilityChanges';

/** Copies the server's visibility, media key and like count into each snap without a queued change. */
export function startSnapMirror(session: UserSession): void {
  const snapStore = session.getStore(createSnapStore);
  const changeStore = session.getStore(createVisibilityChangeStore);
  const sharedSnapStore = session.getStore(createSharedSnapStore);
  const stores = [snapStore, changeStore, sharedSnapStore];
  let isRunning = false;
  let isOutdated = false;

  function listOutdatedSnaps(): Snap[] {
    const sharedSnaps = new Map(
      sharedSnapStore.getState().documents.map((snap) => [snap.id, snap]),
    );
    return snapStore.getState().records.filter((snap) => {
      const fields = getSharingFields(sharedSnaps.get(snap.id) ?? null);
      const isCurrent =
        snap.visibility === fields.visibility &&
        snap.remoteKey === fields.remoteKey &&
        snap.likeCount === fields.likeCount;
      return !isCurrent && !changeStore.findRecord(snap.id);
    });
  }

  // This runs when the write's turn comes, by which time the owner may have made a choice.
  function getServerFields({ id }: Snap): Partial<Snap> {
    const sharedSnap = sharedSnapStore.getState().documents.find((snap) => snap.id === id);
    return changeStore.findRecord(id) ? {} : getSharingFields(sharedSnap ?? null);
  }

  async function updateSnaps(): Promise<void> {
    isOutdated = true;
    if (isRunning) return;
    isRunning = true;
    try {
      while (isOutdated && stores.every((store) => store.getState().status === 'ready')) {
        isOutdated = false;
        for (const { id } of listOutdatedSnaps()) {
          if (!session.hasEnded()) await snapStore.updateRecord(id, getServerFields);
        }
      }
    } finally {
      isRunning = false;
    }
  }

  const handleChange = (): void => void updateSnaps().catch(session.services.reportError);
  for (const store of stores) session.onEnd(store.subscribe(handleChange));
  handleChange();
}
