import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../../common/errors';
import type { DeviceSignIn } from '../../services/AccountServices';
import type { DeviceServices } from '../../services/Services';

const SUBJECT_KEY = 'pixdrobe-dev/deviceSubject';

export type SignInOutcome = 'succeed' | 'cancel' | 'refuse';

/** The panel can run in another frame than the app, so it reaches the store through the service. */
export interface FakeDeviceSignIn extends DeviceSignIn {
  outcomeStore: StoreApi<{ outcome: SignInOutcome }>;
}

/** Issues unsigned ID tokens, which only the Auth emulator accepts, for one identity per device. */
export function createFakeDeviceSignIn({
  keyValueStore,
  createId,
}: DeviceServices): FakeDeviceSignIn {
  const outcomeStore = createStore<{ outcome: SignInOutcome }>(() => ({ outcome: 'succeed' }));
  const provider = Platform.OS === 'android' ? 'google.com' : 'apple.com';
  return {
    provider,
    outcomeStore,
    async requestCredential() {
      const { outcome } = outcomeStore.getState();
      if (outcome === 'cancel') return null;
      if (outcome === 'refuse') throw new AppError('signInRefused', 'outcome is "refuse"');
      const [storedSubject] = await keyValueStore.readValues([SUBJECT_KEY]);
      const subject = storedSubject ?? createId().slice(0, 8);
      await keyValueStore.writeValue(SUBJECT_KEY, subject);
      const claims = { sub: subject, email: `${subject}@pixdrobe.test`, email_verified: true };
      return { provider, idToken: JSON.stringify(claims) };
    },
  };
}
