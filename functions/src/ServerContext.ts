import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { systemClock, type Clock } from './Clock';
import type { BlobStore } from './media/BlobStore';
import { createFirestoreBlobStore } from './media/createFirestoreBlobStore';

/** The services that every feature of the server uses. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  blobStore: BlobStore;
}

export function createServerContext(app: App, clock: Clock = systemClock): ServerContext {
  const firestore = getFirestore(app);
  return { firestore, auth: getAuth(app), clock, blobStore: createFirestoreBlobStore(firestore) };
}
