import type { Photo } from '../types/media';

export interface Gallery {
  /** Opens the system picker. Resolves to an empty list when the user cancels. */
  pickPhotos(maxPhotoCount: number): Promise<Photo[]>;
  /** Resolves, once, to the photos of a pick during which Android ended the app. */
  takeInterruptedPick(): Promise<Photo[]>;
  /** Needs the 'galleryWrite' permission; otherwise rejects with 'galleryPermissionDenied'. */
  saveImage(uri: string): Promise<void>;
}
