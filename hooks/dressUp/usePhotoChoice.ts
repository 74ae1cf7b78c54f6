import { useState } from 'react';
import { UPLOAD_PHOTO_SIZE_PX } from '../../common/aiJobs';
import { useAsyncAction } from '../useAsyncAction';
import { usePhotoSource, type PhotoGuide } from '../usePhotoSource';
import { useServices } from '../useServices';

export interface PhotoChoice {
  photoUri: string | null;
  takePhoto: () => void;
  pickPhoto: () => void;
}

/** One photo from the camera or the gallery. A cancelled or unreadable choice keeps the last one. */
export function usePhotoChoice(guide: PhotoGuide): PhotoChoice {
  const { imageProcessor } = useServices();
  const { takePhotos, pickPhotos } = usePhotoSource();
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  const choosePhoto = useAsyncAction(async (source: 'camera' | 'gallery') => {
    const photo = (await (source === 'camera' ? takePhotos(guide) : pickPhotos())).at(0);
    if (!photo) return;
    // Decoding now reports a damaged file before the preview shows it.
    const resizedPhoto = await imageProcessor.resizeImage(photo.uri, {
      maxSizePx: UPLOAD_PHOTO_SIZE_PX,
      format: 'jpeg',
    });
    setPhotoUri(resizedPhoto.uri);
  });

  return {
    photoUri,
    takePhoto: () => choosePhoto.run('camera'),
    pickPhoto: () => choosePhoto.run('gallery'),
  };
}
