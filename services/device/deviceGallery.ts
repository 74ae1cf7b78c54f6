import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { AppError } from '../../common/errors';
import type { Photo } from '../../types/media';
import type { Gallery } from '../Gallery';
import { devicePermissions } from './devicePermissions';
import { runStorageOperation } from './runStorageOperation';

function createPhoto({ uri, width, height, mimeType = 'image/jpeg' }: ImagePickerAsset): Photo {
  return { uri, width, height, mimeType };
}

/** The system picker runs outside the app, so it needs no permission on either platform. */
async function pickPhotos(maxPhotoCount: number): Promise<Photo[]> {
  const { assets } = await runStorageOperation('pickPhotos', () =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxPhotoCount > 1,
      selectionLimit: maxPhotoCount,
      orderedSelection: true,
      // With these two options the picker copies each file to the cache without decoding it.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    }),
  );
  return (assets ?? []).map(createPhoto);
}

async function takeInterruptedPick(): Promise<Photo[]> {
  const result = await runStorageOperation('takeInterruptedPick', getPendingResultAsync);
  return result && 'assets' in result ? (result.assets ?? []).map(createPhoto) : [];
}

async function saveImage(uri: string): Promise<void> {
  const status = await devicePermissions.getStatus('galleryWrite');
  if (status !== 'granted') {
    throw new AppError('galleryPermissionDenied', `galleryWrite permission is ${status}`);
  }
  await runStorageOperation('saveImage', () => Asset.create(uri));
}

export const deviceGallery: Gallery = { pickPhotos, takeInterruptedPick, saveImage };
