import { useEffect, useRef } from 'react';
import { resolvePhotoRequest } from '../stores/photoRequestStore';
import type { Photo } from '../types/media';
import { useSession } from './useSession';

/**
 * Answers `takePhotos` when the calling screen unmounts, however it was closed. Returns the
 * function that sets the answer, which is an empty list by default.
 */
export function usePhotoResponse(): (photos: Photo[]) => void {
  const session = useSession();
  const photosRef = useRef<Photo[]>([]);
  useEffect(() => () => resolvePhotoRequest(session, photosRef.current), [session]);
  return (photos) => {
    photosRef.current = photos;
  };
}
