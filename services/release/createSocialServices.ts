import * as Linking from 'expo-linking';
import { createAppLinks } from '../device/createAppLinks';
import { uploadDeviceFile } from '../device/uploadDeviceFile';
import { createFunctionMediaStore } from '../firebase/createFunctionMediaStore';
import type { SocialServices } from '../SocialServices';
import type { FeatureContext } from './FeatureContext';

export function createSocialServices(context: FeatureContext): SocialServices {
  const { firebaseClients, baseServices } = context;
  return {
    mediaStore: createFunctionMediaStore(firebaseClients, baseServices.fileStore, uploadDeviceFile),
    push: null,
    appLinks: createAppLinks(Linking),
  };
}
