import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';
import type { FirebaseClients } from '../services/firebase/FirebaseClients';
import { DEV_PROJECT_ID, getEmulatorPorts, getFunctionsBaseUrl, getSecureTokenApi } from './ports';

export interface AppAddress {
  host: string;
  appPort: number;
}

/** The address that served this bundle. Metro would cache a build-time variable across checkouts. */
export function getAppAddress(): AppAddress {
  const hostUri = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is undefined. Start the app with npm run dev.');
  const { hostname, port } = new URL(`http://${hostUri}`);
  return { host: hostname, appPort: Number(port) };
}

export function connectEmulators({ host, appPort }: AppAddress): FirebaseClients {
  const ports = getEmulatorPorts(appPort);
  const firebaseApp = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' });

  const auth = initializeAuth(firebaseApp, {
    persistence:
      Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(firebaseApp);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const functions = getFunctions(firebaseApp);
  connectFunctionsEmulator(functions, host, ports.functions);

  return {
    auth,
    firestore,
    functions,
    functionsBaseUrl: getFunctionsBaseUrl(host, appPort),
    secureTokenApi: getSecureTokenApi(host, appPort),
  };
}
