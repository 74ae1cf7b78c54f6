import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The SDK instances of one Firebase app. The entry point creates and configures them. */
export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL that the HTTP functions' names are appended to, without a trailing slash. */
  functionsBaseUrl: string;
  /** Auth's REST API for refresh tokens, and the error message that it gives for a deleted user. */
  secureTokenApi: { baseUrl: string; deletedUserMessage: string };
}
