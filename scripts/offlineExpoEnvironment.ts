/** Stops the Expo CLI from contacting Expo's services. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_LOCAL: '1',
};
