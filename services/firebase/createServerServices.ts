import type { ServerServices } from '../Services';
import { createFirebaseAuthService } from './createFirebaseAuthService';
import { createFirebaseEmailAddressService } from './createFirebaseEmailAddressService';
import { createFirebaseFunctionCaller } from './createFirebaseFunctionCaller';
import { createFirebaseRefreshTokenService } from './createFirebaseRefreshTokenService';
import { createFirestoreDatabase } from './createFirestoreDatabase';
import type { FirebaseClients } from './FirebaseClients';

export function createServerServices(clients: FirebaseClients): ServerServices {
  return {
    auth: createFirebaseAuthService(clients.auth),
    database: createFirestoreDatabase(clients.firestore),
    emailAddress: createFirebaseEmailAddressService(clients.auth),
    functions: createFirebaseFunctionCaller(clients.functions),
    refreshTokens: createFirebaseRefreshTokenService(clients),
  };
}
