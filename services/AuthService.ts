import type { Unsubscribe } from '../types/subscription';

export interface AuthUser {
  uid: string;
  email: string | null;
}

/** Every method rejects with an `AppError`. */
export interface AuthService {
  /** Calls `listener` once the persisted session is restored, and on each later change. */
  watchUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}
