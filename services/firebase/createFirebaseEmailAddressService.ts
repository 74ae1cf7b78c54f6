import {
  EmailAuthProvider,
  reload,
  sendEmailVerification,
  verifyBeforeUpdateEmail,
  type Auth,
  type User,
} from 'firebase/auth';
import { AppError } from '../../common/errors';
import type { EmailAddressService } from '../EmailAddressService';
import { awaitFirebase } from './convertFirebaseError';

export function createFirebaseEmailAddressService(auth: Auth): EmailAddressService {
  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AppError('unauthenticated', 'auth.currentUser is null');
    return auth.currentUser;
  }

  return {
    async fetchStatus() {
      const user = await requireUser();
      await awaitFirebase(reload(user));
      const hasPassword = user.providerData.some(
        ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
      );
      return { email: user.email, isVerified: user.emailVerified, hasPassword };
    },
    sendVerification: async () => awaitFirebase(sendEmailVerification(await requireUser())),
    requestChange: async (newEmail) =>
      awaitFirebase(verifyBeforeUpdateEmail(await requireUser(), newEmail)),
  };
}
