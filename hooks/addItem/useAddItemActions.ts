import type { Photo } from '../../types/media';
import { useAppNavigation } from '../useAppNavigation';
import { useGarmentPhotoPicker, type PhotoPicker } from './useGarmentPhotoPicker';

export const MAX_BATCH_PHOTO_COUNT = 30;

/** Starts adding items with AI, from any screen. Several photos make a batch. */
export function useAddItemActions(): PhotoPicker {
  const navigation = useAppNavigation();
  const openPhotos = (photos: Photo[]): void => navigation.navigate('AddItem', { photos });
  return useGarmentPhotoPicker(MAX_BATCH_PHOTO_COUNT, openPhotos);
}
