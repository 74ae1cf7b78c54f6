import type { Photo } from '../../types/media';
import { useAsyncAction } from '../useAsyncAction';
import { usePhotoSource } from '../usePhotoSource';

export interface PhotoChoice {
  takePhotos: () => void;
  pickPhotos: () => void;
}

/** Opens the camera or the gallery for photos of clothes. `onChoose` is not called on a cancel. */
export function usePhotoChoice(
  maxPhotoCount: number,
  onChoose: (photos: Photo[]) => void,
): PhotoChoice {
  const photoSource = usePhotoSource();
  const choose = useAsyncAction(async (requestPhotos: () => Promise<Photo[]>) => {
    const photos = await requestPhotos();
    if (photos.length > 0) onChoose(photos);
  });
  return {
    takePhotos: () => choose.run(() => photoSource.takePhotos('garments', maxPhotoCount)),
    pickPhotos: () => choose.run(() => photoSource.pickPhotos(maxPhotoCount)),
  };
}
