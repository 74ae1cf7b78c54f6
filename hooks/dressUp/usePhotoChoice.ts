import { useState } from 'react';
import { normalizePhoto } from '../../stores/aiJobs/normalizePhoto';
import { createSnapStore } from '../../stores/recordStores';
import { useAsyncAction } from '../useAsyncAction';
import { usePhotoSource, type PhotoGuide } from '../usePhotoSource';
import { useSession } from '../useSession';

export interface PhotoChoice {
  photoUri: string | null;
  /** The snap that the photo belongs to. */
  snapId: string | undefined;
  /** True while a chosen photo is decoded. `photoUri` is still the previous one. */
  isDecoding: boolean;
  takePhoto: () => void;
  pickPhoto: () => void;
  chooseSnap: (snapId: string) => void;
}

/** One photo from the camera or the gallery. A cancelled or unreadable choice keeps the last one. */
export function usePhotoChoice(guide: PhotoGuide): PhotoChoice {
  const session = useSession();
  const { takePhotos, pickPhotos } = usePhotoSource();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [snapId, setSnapId] = useState<string>();
  const [isDecoding, setIsDecoding] = useState(false);

  const choosePhoto = useAsyncAction(async (source: 'camera' | 'gallery') => {
    const photo = (await (source === 'camera' ? takePhotos(guide) : pickPhotos())).at(0);
    if (!photo) return;
    setIsDecoding(true);
    try {
      // Decoding now reports a damaged file before the preview shows it.
      setPhotoUri((await normalizePhoto(session.services, photo.uri)).uri);
      setSnapId(undefined);
    } finally {
      setIsDecoding(false);
    }
  });

  const chooseSnap = (id: string): void => {
    const snap = session.getStore(createSnapStore).findRecord(id);
    if (!snap) return;
    setPhotoUri(session.files.getUri(snap.mediaPath));
    setSnapId(id);
  };

  return {
    photoUri,
    snapId,
    isDecoding,
    chooseSnap,
    takePhoto: () => choosePhoto.runAction('camera'),
    pickPhoto: () => choosePhoto.runAction('gallery'),
  };
}
