import { Platform } from 'react-native';
import { SIGN_IN_RELAY_NAME } from '../../common/callables/accountData';
import type { AccountServices } from '../AccountServices';
import { createAppleSignIn, createGoogleSignIn } from '../device/createDeviceSignIn';
import { deviceArchiveFiles } from '../device/deviceArchiveFiles';
import { setNativeColorScheme } from '../device/setNativeColorScheme';
import type { ReleaseConfig } from '../releaseConfig';
import type { FeatureContext } from './FeatureContext';

export function createAccountServices(
  { firebaseClients, baseServices }: FeatureContext,
  { appInfo, appleServicesId, googleClientId }: ReleaseConfig,
): AccountServices {
  const redirectUri = `${firebaseClients.functionsBaseUrl}/${SIGN_IN_RELAY_NAME}`;
  return {
    appInfo,
    archiveFiles: deviceArchiveFiles,
    deviceSignIn:
      Platform.OS === 'ios'
        ? createAppleSignIn({ clientId: appleServicesId, redirectUri })
        : createGoogleSignIn({ clientId: googleClientId, redirectUri }, baseServices.functions),
    setNativeColorScheme,
  };
}
