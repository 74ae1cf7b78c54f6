/** Stops the Expo CLI from contacting Expo's services. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_LOCAL: '1',
};

/**
 * Returns the environment of `expo start`. Expo Go opens a project only for the account that the
 * CLI is logged in to, and `EXPO_OFFLINE` and `EXPO_LOCAL` each hide that login.
 */
export function getMetroEnvironment(isLan: boolean): NodeJS.ProcessEnv {
  const loginOverrides = isLan ? { EXPO_OFFLINE: undefined, EXPO_LOCAL: undefined } : {};
  return { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, ...loginOverrides };
}
