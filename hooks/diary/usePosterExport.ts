import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Photo } from '../../types/media';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { usePermission, type Permission } from '../usePermission';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export const POSTER_SIZE = { widthPx: 1080, heightPx: 1440 };

interface PosterExport {
  share: AsyncAction<[]>;
  save: AsyncAction<[]>;
  galleryPermission: Permission;
}

export function usePosterExport(posterRef: RefObject<View | null>): PosterExport {
  const { gallery, imageProcessor, sharing } = useServices();
  const galleryPermission = usePermission('galleryWrite');
  const showToast = useToast();
  const capturePoster = (): Promise<Photo> =>
    imageProcessor.captureView(posterRef, { ...POSTER_SIZE, format: 'png' });

  const share = useAsyncAction(async () => {
    const { uri, mimeType } = await capturePoster();
    await sharing.shareFile(uri, mimeType);
  });
  const save = useAsyncAction(async () => {
    if ((await galleryPermission.requestPermission()) !== 'granted') return;
    await gallery.saveImage((await capturePoster()).uri);
    showToast({ message: 'Saved to your photos', tone: 'success' });
  });

  return { share, save, galleryPermission };
}
