import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Photo } from '../types/media';
import type { UserSession } from './UserSession';

interface PhotoRequestState {
  /** Set while a caller waits for the photo camera. Route params cannot carry a function. */
  resolveRequest: ((photos: Photo[]) => void) | null;
}

function createPhotoRequestStore(): StoreApi<PhotoRequestState> {
  return createStore<PhotoRequestState>(() => ({ resolveRequest: null }));
}

export function resolvePhotoRequest(session: UserSession, photos: Photo[]): void {
  const store = session.getStore(createPhotoRequestStore);
  store.getState().resolveRequest?.(photos);
  store.setState({ resolveRequest: null });
}

/** An earlier request that is still open resolves to no photos. */
export function openPhotoRequest(session: UserSession): Promise<Photo[]> {
  resolvePhotoRequest(session, []);
  return new Promise((resolveRequest) =>
    session.getStore(createPhotoRequestStore).setState({ resolveRequest }),
  );
}
