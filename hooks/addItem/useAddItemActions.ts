import type { Photo } from '../../types/media';
import { useAppNavigation } from '../useAppNavigation';
import { usePhotoChoice, type PhotoChoice } from './usePhotoChoice';

export const MAX_BATCH_PHOTO_COUNT = 30;

/** Starts adding items with AI, from any screen. Several photos make a batch. */
export function useAddItemActions(): PhotoChoice {
  const navigation = useAppNavigation();
  const openPhotos = (photos: Photo[]): void => navigation.navigate('AddItem', { photos });
  return usePhotoChoice(MAX_BATCH_PHOTO_COUNT, openPhotos);
}
