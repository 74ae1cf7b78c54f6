import type { Auth } from 'firebase/auth';
import { createFirebaseAuthService } from './createFirebaseAuthService';

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({}));

it('reads the linked providers only after Auth has restored the user', async () => {
  const auth = {
    currentUser: null as object | null,
    async authStateReady() {
      auth.currentUser = { providerData: [{ providerId: 'apple.com' }] };
    },
  };

  const service = createFirebaseAuthService(auth as unknown as Auth);

  expect(await service.hasProvider('apple.com')).toBe(true);
});
