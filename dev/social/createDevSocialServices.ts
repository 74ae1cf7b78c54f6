import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { createAppLinks, type LinkSource } from '../../services/device/createAppLinks';
import {
  createFunctionMediaStore,
  type FileUploader,
} from '../../services/firebase/createFunctionMediaStore';
import type { SocialServices } from '../../services/SocialServices';
import type { DevFeatureContext } from '../DevFeatureContext';
import { createFakePush } from './createFakePush';
import { uploadBrowserFile } from './uploadBrowserFile';

/** A browser cannot open the app's scheme, so the page takes a link as `?link=pixdrobe://…`. */
const BROWSER_LINK_SOURCE: LinkSource = {
  getInitialURL: () => Promise.resolve(new URLSearchParams(window.location.search).get('link')),
  addEventListener: () => undefined,
};

const uploadFile: FileUploader = async (fileUri, request) => {
  if (Platform.OS === 'web') return uploadBrowserFile(fileUri, request);
  const { uploadDeviceFile } = await import('../../services/device/uploadDeviceFile');
  return uploadDeviceFile(fileUri, request);
};

export function createDevSocialServices(context: DevFeatureContext): SocialServices {
  const { firebaseClients, baseServices } = context;
  return {
    mediaStore: createFunctionMediaStore(firebaseClients, baseServices.fileStore, uploadFile),
    push: createFakePush(baseServices.connectivity),
    appLinks: createAppLinks(Platform.OS === 'web' ? BROWSER_LINK_SOURCE : Linking),
  };
}
