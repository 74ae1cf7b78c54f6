import { useState } from 'react';
import { normalizePhoto } from '../../stores/aiJobs/normalizePhoto';
import { useAsyncAction } from '../useAsyncAction';
import { usePhotoSource, type PhotoGuide } from '../usePhotoSource';
import { useServices } from '../useServices';

export interface PhotoChoice {
  photoUri: string | null;
  /** True while a chosen photo is decoded. `photoUri` is still the previous one. */
  isDecoding: boolean;
  takePhoto: () => void;
  pickPhoto: () => void;
  /** Takes a photo that the app has already decoded, such as a snap's. */
  setPhotoUri: (uri: string) => void;
}

/** One photo from the camera or the gallery. A cancelled or unreadable choice keeps the last one. */
export function usePhotoChoice(guide: PhotoGuide): PhotoChoice {
  const services = useServices();
  const { takePhotos, pickPhotos } = usePhotoSource();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [isDecoding, setIsDecoding] = useState(false);

  const choosePhoto = useAsyncAction(async (source: 'camera' | 'gallery') => {
    const photo = (await (source === 'camera' ? takePhotos(guide) : pickPhotos())).at(0);
    if (!photo) return;
    setIsDecoding(true);
    try {
      // Decoding now reports a damaged file before the preview shows it.
      setPhotoUri((await normalizePhoto(services, photo.uri)).uri);
    } finally {
      setIsDecoding(false);
    }
  });

  return {
    photoUri,
    isDecoding,
    setPhotoUri,
    takePhoto: () => choosePhoto.run('camera'),
    pickPhoto: () => choosePhoto.run('gallery'),
  };
}
