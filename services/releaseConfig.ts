import { z } from 'zod';
import appConfig from '../app.json';
import type { AppInfo } from './AccountServices';

export interface ReleaseConfig {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
  appleServicesId: string;
  googleClientId: string;
  sentryDsn: string;
  appInfo: AppInfo;
}

const requiredSchema = z.string('is missing').trim().min(1, 'is missing');

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSchema,
  EXPO_PUBLIC_APPLE_SERVICES_ID: requiredSchema,
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: requiredSchema,
  EXPO_PUBLIC_SENTRY_DSN: requiredSchema.pipe(z.string().startsWith('https://', 'is no HTTPS URL')),
  EXPO_PUBLIC_CONTACT_EMAIL: requiredSchema.pipe(z.email('is no email address')),
});

type ReleaseSettings = Record<keyof z.infer<typeof settingsSchema>, unknown>;

/** Expo inlines a variable only where the source names it in full, so each one is listed here. */
export function readReleaseSettings(): ReleaseSettings {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  };
}

/** Throws an error that names every setting that is missing, blank or malformed. */
export function parseReleaseConfig(settings: ReleaseSettings): ReleaseConfig {
  const { data, error } = settingsSchema.safeParse(settings);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid settings in .env: ${problems.join('; ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    appleServicesId: data.EXPO_PUBLIC_APPLE_SERVICES_ID,
    googleClientId: data.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN,
    appInfo: { version: appConfig.expo.version, contactEmail: data.EXPO_PUBLIC_CONTACT_EMAIL },
  };
}
