import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  getFirestore,
  onSnapshot,
} from 'firebase/firestore';
import { pushMessageSchema, type PushMessage } from '../../common/social';
import type { Connectivity } from '../../services/Connectivity';
import { followConnectivity } from '../../services/firebase/followConnectivity';
import type { Push } from '../../services/SocialServices';
import { getAppAddress } from '../connectEmulators';
import { DEV_PROJECT_ID, getEmulatorPorts } from '../ports';
import { getPushInboxPath } from './devPushInbox';

/** Delivers each message of the user's inbox once. It reads the emulator as its administrator. */
export function createFakePush(connectivity: Connectivity): Push {
  const { host, appPort } = getAppAddress();
  const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }, 'fakePush'));
  connectFirestoreEmulator(firestore, host, getEmulatorPorts(appPort).firestore, {
    mockUserToken: 'owner',
  });
  followConnectivity(firestore, connectivity);
  const listeners = new Set<(message: PushMessage) => void>();

  return {
    register: (uid) =>
      onSnapshot(collection(firestore, getPushInboxPath(uid)), (snapshot) => {
        for (const { type, doc: document } of snapshot.docChanges()) {
          if (type !== 'added') continue;
          const message = pushMessageSchema.parse(document.data());
          void deleteDoc(document.ref);
          for (const listener of listeners) listener(message);
        }
      }),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
