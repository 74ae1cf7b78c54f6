import { Platform } from 'react-native';
import appConfig from '../../app.json';
import type { AccountServices, ArchiveFiles } from '../../services/AccountServices';
import { setNativeColorScheme } from '../../services/device/setNativeColorScheme';
import type { DevFeatureContext } from '../DevFeatureContext';
import { createFakeDeviceSignIn } from './fakeDeviceSignIn';

/** Each platform's adapter imports libraries that throw on the other, so both load on demand. */
async function loadArchiveFiles(): Promise<ArchiveFiles> {
  return Platform.OS === 'web'
    ? (await import('./browserArchiveFiles')).browserArchiveFiles
    : (await import('../../services/device/deviceArchiveFiles')).deviceArchiveFiles;
}

export function createDevAccountServices({ baseServices }: DevFeatureContext): AccountServices {
  const archiveFilesPromise = loadArchiveFiles();
  return {
    appInfo: { version: appConfig.expo.version, contactEmail: 'hello@pixdrobe.test' },
    archiveFiles: {
      readRange: async (...range) => (await archiveFilesPromise).readRange(...range),
      deletePickedCopy: async (uri) => (await archiveFilesPromise).deletePickedCopy(uri),
      deleteExports: async () => (await archiveFilesPromise).deleteExports(),
      deleteCachedMedia: async () => (await archiveFilesPromise).deleteCachedMedia(),
    },
    deviceSignIn: createFakeDeviceSignIn(baseServices),
    // react-native-web has no Appearance.setColorScheme.
    setNativeColorScheme: Platform.OS === 'web' ? () => undefined : setNativeColorScheme,
  };
}
