import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { getErrorCode } from '../../common/errors';
import type { AuthService } from '../AuthService';
import { awaitFirebase } from './convertFirebaseError';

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
