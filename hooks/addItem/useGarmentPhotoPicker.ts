import type { Photo } from '../../types/media';
import { useAsyncAction } from '../useAsyncAction';
import { usePhotoSource } from '../usePhotoSource';

export interface PhotoPicker {
  takePhotos: () => void;
  pickPhotos: () => void;
}

/** Opens the camera or the gallery for photos of clothes. `onChoose` is not called on a cancel. */
export function useGarmentPhotoPicker(
  maxPhotoCount: number,
  onChoose: (photos: Photo[]) => void,
): PhotoPicker {
  const photoSource = usePhotoSource();
  const choose = useAsyncAction(async (requestPhotos: () => Promise<Photo[]>) => {
    const photos = await requestPhotos();
    if (photos.length > 0) onChoose(photos);
  });
  return {
    takePhotos: () => choose.runAction(() => photoSource.takePhotos('garments', maxPhotoCount)),
    pickPhotos: () => choose.runAction(() => photoSource.pickPhotos(maxPhotoCount)),
  };
}
