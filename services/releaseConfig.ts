export interface ReleaseConfig {
  firebaseOptions: { apiKey: string; projectId: string; appId: string };
}

/** Expo inlines a variable only where the source names it in full, so each one is listed here. */
export function readReleaseSettings(): Record<string, string | undefined> {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}

/** Throws an error that names the first required setting that is missing or blank. */
export function parseReleaseConfig(settings: Record<string, string | undefined>): ReleaseConfig {
  const getRequiredSetting = (name: string): string => {
    const value = settings[name]?.trim();
    if (!value) throw new Error(`Setting ${name} is missing. Define it in .env; see .env.example.`);
    return value;
  };
  return {
    firebaseOptions: {
      apiKey: getRequiredSetting('EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: getRequiredSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
      appId: getRequiredSetting('EXPO_PUBLIC_FIREBASE_APP_ID'),
    },
  };
}
