import { openPhotoRequest } from '../stores/photoRequestStore';
import type { Photo } from '../types/media';
import type { RootStackParams } from '../types/navigation';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';
import { useSession } from './useSession';

export type PhotoGuide = RootStackParams['PhotoCamera']['guide'];

/** Both methods resolve to an empty list when the user cancels. `maxPhotoCount` defaults to 1. */
interface PhotoSource {
  /** Opens the photo camera, and resolves after it has closed. */
  takePhotos: (guide: PhotoGuide, maxPhotoCount?: number) => Promise<Photo[]>;
  pickPhotos: (maxPhotoCount?: number) => Promise<Photo[]>;
}

export function usePhotoSource(): PhotoSource {
  const { gallery } = useServices();
  const session = useSession();
  const navigation = useAppNavigation();

  return {
    takePhotos(guide, maxPhotoCount = 1) {
      const photoRequest = openPhotoRequest(session);
      navigation.navigate('PhotoCamera', { guide, maxPhotoCount });
      return photoRequest;
    },
    pickPhotos: (maxPhotoCount = 1) => gallery.pickPhotos(maxPhotoCount),
  };
}
