import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import React from 'react';
import { App } from './App';
import { createDeviceServices } from './services/device/createDeviceServices';
import { createServerServices } from './services/firebase/createServerServices';
import { createAccountServices } from './services/release/createAccountServices';
import { createBillingServices } from './services/release/createBillingServices';
import { createSocialServices } from './services/release/createSocialServices';
import { parseReleaseConfig, readReleaseSettings } from './services/releaseConfig';
import type { Services } from './services/Services';

const { firebaseOptions } = parseReleaseConfig(readReleaseSettings());
const firebaseApp = initializeApp(firebaseOptions);
const functions = getFunctions(firebaseApp);

const firebaseClients = {
  auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
  firestore: getFirestore(firebaseApp),
  functions,
  functionsBaseUrl: `https://${functions.region}-${firebaseOptions.projectId}.cloudfunctions.net`,
};
const baseServices = { ...createDeviceServices(), ...createServerServices(firebaseClients) };
const featureContext = { firebaseClients, baseServices };

const services: Services = {
  ...baseServices,
  ...createAccountServices(featureContext),
  ...createBillingServices(featureContext),
  ...createSocialServices(featureContext),
  reportError: (error) => console.error(error),
};

const ReleaseRoot: React.FC = () => <App services={services} />;

registerRootComponent(ReleaseRoot);
