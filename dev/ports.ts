export const DEV_PROJECT_ID = 'demo-pixdrobe';

interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
  firestoreWebsocket: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
}

/** Emulator ports follow the port that serves the app, so a bundle finds them without a setting. */
export function getEmulatorPorts(appPort: number): EmulatorPorts {
  return {
    auth: appPort + 10,
    firestore: appPort + 11,
    functions: appPort + 12,
    firestoreWebsocket: appPort + 13,
    hub: appPort + 14,
    logging: appPort + 15,
    eventarc: appPort + 16,
    tasks: appPort + 17,
  };
}

/** The URL that the names of the emulated HTTP functions are appended to. */
export function getFunctionsBaseUrl(host: string, appPort: number): string {
  return `http://${host}:${getEmulatorPorts(appPort).functions}/${DEV_PROJECT_ID}/us-central1`;
}

/** The Auth emulator refuses a deleted user's refresh token with another message than Firebase. */
export function getSecureTokenApi(
  host: string,
  appPort: number,
): { baseUrl: string; deletedUserMessage: string } {
  return {
    baseUrl: `http://${host}:${getEmulatorPorts(appPort).auth}/securetoken.googleapis.com`,
    deletedUserMessage: 'INVALID_REFRESH_TOKEN',
  };
}
