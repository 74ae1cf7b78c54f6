import type { AppleAuthorization } from '../common/callables/accountData';
import type { Unsubscribe } from '../types/subscription';

export interface AuthUser {
  uid: string;
  email: string | null;
}

export type DeviceSignInProvider = 'apple.com' | 'google.com';

export interface DeviceCredential {
  provider: DeviceSignInProvider;
  idToken: string;
  /** The value whose SHA-256 hash is the nonce of `idToken`. */
  rawNonce?: string;
  /** Lets the server revoke the app's Apple tokens. */
  appleAuthorization?: AppleAuthorization;
}

/** Every method rejects with an `AppError`. */
export interface AuthService {
  /** Calls `listener` once the persisted session is restored, and on each later change. */
  watchUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithDevice(credential: DeviceCredential): Promise<void>;
  /** Resolves, once the session is restored, to whether its account is linked to `provider`. */
  hasProvider(provider: DeviceSignInProvider): Promise<boolean>;
  /** Renews the sign-in time of the current user's ID token. */
  reauthenticate(proof: { password: string } | DeviceCredential): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}
