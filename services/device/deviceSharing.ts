import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { AppError } from '../../common/errors';
import type { Sharing } from '../Sharing';
import { runStorageOperation } from './runStorageOperation';

/** Android identifies a shared file by MIME type, iOS by uniform type identifier. */
const TYPE_IDENTIFIERS: Partial<Record<string, string>> = {
  'application/zip': 'public.zip-archive',
  'image/gif': 'com.compuserve.gif',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'video/mp4': 'public.mpeg-4',
  'video/quicktime': 'com.apple.quicktime-movie',
};

function throwSharingUnavailable(error: unknown): never {
  throw new AppError('sharingUnavailable', 'The share sheet did not open', { cause: error });
}

export const deviceSharing: Sharing = {
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] }).catch(throwSharingUnavailable),

  async shareText(text) {
    await Share.share({ message: text }).catch(throwSharingUnavailable);
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  async pickFile(mimeTypes) {
    // The copy turns a content:// or security-scoped URI into a file that FileStore can open.
    const { assets } = await runStorageOperation('pickFile', () =>
      getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true }),
    );
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
