import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import React from 'react';
import { App } from './App';
import { createSentryOptions } from './services/crashReports/createSentryOptions';
import { createDeviceServices } from './services/device/createDeviceServices';
import { createServerServices } from './services/firebase/createServerServices';
import { followConnectivity } from './services/firebase/followConnectivity';
import { createAccountServices } from './services/release/createAccountServices';
import { createBillingServices } from './services/release/createBillingServices';
import { createSocialServices } from './services/release/createSocialServices';
import { parseReleaseConfig, readReleaseSettings } from './services/releaseConfig';
import type { Services } from './services/Services';
import { reserveSpace } from './services/storage/reservedSpace';
import { markSignIns } from './services/storage/signInMarkers';
import { ignoreDiskFull } from './utils/ignoreDiskFull';

const config = parseReleaseConfig(readReleaseSettings());
Sentry.init(createSentryOptions(config.sentryDsn, config.appInfo.version));

const { firebaseOptions } = config;
const firebaseApp = initializeApp(firebaseOptions);
const functions = getFunctions(firebaseApp);

const firebaseClients = {
  auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
  firestore: getFirestore(firebaseApp),
  functions,
  functionsBaseUrl: `https://${functions.region}-${firebaseOptions.projectId}.cloudfunctions.net`,
  secureTokenApi: {
    baseUrl: 'https://securetoken.googleapis.com',
    deletedUserMessage: 'USER_NOT_FOUND',
  },
};
const baseServices = { ...createDeviceServices(), ...createServerServices(firebaseClients) };
followConnectivity(firebaseClients.firestore, baseServices.connectivity);
const featureContext = { firebaseClients, baseServices };

const services: Services = {
  ...baseServices,
  ...createAccountServices(featureContext, config),
  ...createBillingServices(),
  ...createSocialServices(featureContext),
  auth: markSignIns(baseServices),
  reportError: (error) => void Sentry.captureException(error),
};

// No stored record refers to the cache, so at launch its photos and videos are unused copies.
// The reserve is staged in the cache, so it is written afterwards.
services.archiveFiles
  .deleteCachedMedia()
  .then(() => reserveSpace(services.fileStore).catch(ignoreDiskFull))
  .catch(services.reportError);

const ReleaseRoot: React.FC = () => <App services={services} />;

registerRootComponent(ReleaseRoot);
