import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { DevAccountUpdate } from './devCallables';

/** The document `devSettings/{uid}`. The emulator's function processes share no memory. */
type DevSettings = Pick<DevAccountUpdate, 'aiMode' | 'aiServiceUrl'>;

export function getDevSettingsReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<DevSettings> {
  return firestore.collection('devSettings').doc(uid);
}
