import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { AppError } from '../../common/errors';
import { createSnapStore } from '../../stores/recordStores';
import type { Photo } from '../../types/media';
import { getSnapMimeType } from '../../utils/snapMedia';
import { useAsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

const MAX_EXPORT_SIZE_PX = 2048;

type PhotoFile = Pick<Photo, 'uri' | 'mimeType'> & { date?: string };

export interface EditorPhoto {
  /** Upright, and of the size and type that the export has. */
  photo: Photo | null;
  /** The day of the snap that `photo` came from. */
  snapDate: string | undefined;
  isLoading: boolean;
  pickPhoto: () => void;
  openSnap: (snapId: string) => void;
}

/** A photo that fails to load shows a toast and leaves the current photo in place. */
export function useEditorPhoto(initialSnapId: string | undefined): EditorPhoto {
  const session = useSession();
  const { gallery, imageProcessor } = session.services;
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [snapDate, setSnapDate] = useState<string>();

  const loading = useAsyncAction(async (chooseFile: () => Promise<PhotoFile | undefined>) => {
    const file = await chooseFile();
    if (!file) return;
    // JPEG would blur pixel art and blacken transparent areas.
    const format = file.mimeType === 'image/png' ? 'png' : 'jpeg';
    setPhoto(await imageProcessor.resizeImage(file.uri, { maxSizePx: MAX_EXPORT_SIZE_PX, format }));
    setSnapDate(file.date);
  });

  const openSnap = (snapId: string): void =>
    loading.runAction(async () => {
      const snaps = await session.getStore(createSnapStore).readRecords();
      const snap = snaps.find(({ id }) => id === snapId);
      if (!snap) throw new AppError('notFound', `snapId ${snapId} has no record`);
      return {
        uri: session.files.getUri(snap.mediaPath),
        mimeType: getSnapMimeType(snap),
        date: snap.date,
      };
    });

  const openInitialSnap = useEffectEvent(openSnap);
  // A layout effect starts loading before the screen can show its state without a photo.
  useLayoutEffect(() => {
    if (initialSnapId) openInitialSnap(initialSnapId);
  }, [initialSnapId]);

  return {
    photo,
    snapDate,
    isLoading: loading.isRunning,
    pickPhoto: () => loading.runAction(async () => (await gallery.pickPhotos(1)).at(0)),
    openSnap,
  };
}
