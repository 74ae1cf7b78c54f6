import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';
import { AppError, getErrorCode } from '../../common/errors';
import type { AuthService, DeviceCredential } from '../AuthService';
import { awaitFirebase } from './convertFirebaseError';

function createOAuthCredential({ provider, idToken, rawNonce }: DeviceCredential): AuthCredential {
  return provider === 'google.com'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider(provider).credential({ idToken, rawNonce });
}

/** Firebase reports a rejected ID token with the code of a wrong password. */
function throwDeviceSignInError(error: unknown): never {
  if (getErrorCode(error) !== 'invalidCredentials') throw error;
  throw new AppError('signInRefused', 'Firebase rejected the ID token', { cause: error });
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    watchUser: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),
    async signUp(email, password) {
      await awaitFirebase(createUserWithEmailAndPassword(auth, email, password));
    },
    async signIn(email, password) {
      await awaitFirebase(signInWithEmailAndPassword(auth, email, password));
    },
    async signInWithDevice(deviceCredential) {
      const credential = createOAuthCredential(deviceCredential);
      await awaitFirebase(signInWithCredential(auth, credential)).catch(throwDeviceSignInError);
    },
    async hasProvider(provider) {
      await auth.authStateReady();
      const linkedProviders = auth.currentUser?.providerData ?? [];
      return linkedProviders.some(({ providerId }) => providerId === provider);
    },
    async reauthenticate(proof) {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user) throw new AppError('unauthenticated', 'reauthenticate needs a signed-in user');
      if ('password' in proof) {
        const credential = EmailAuthProvider.credential(user.email ?? '', proof.password);
        await awaitFirebase(reauthenticateWithCredential(user, credential));
      } else {
        const credential = createOAuthCredential(proof);
        await awaitFirebase(reauthenticateWithCredential(user, credential)).catch(
          throwDeviceSignInError,
        );
      }
    },
    async sendPasswordReset(email) {
      try {
        await awaitFirebase(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // An unknown address succeeds, so that the form does not reveal who has an account.
        if (getErrorCode(error) !== 'invalidCredentials') throw error;
      }
    },
    signOut: () => awaitFirebase(signOut(auth)),
  };
}
