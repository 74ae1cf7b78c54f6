import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Photo } from '../types/media';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { usePermission, type Permission } from './usePermission';
import { useServices } from './useServices';
import { useToast } from './useToast';

interface ViewExport {
  share: AsyncAction<[]>;
  save: AsyncAction<[]>;
  galleryPermission: Permission;
}

/** Shares or saves a PNG of a mounted view. */
export function useViewExport(
  viewRef: RefObject<View | null>,
  size: { widthPx: number; heightPx: number },
): ViewExport {
  const { gallery, imageProcessor, sharing } = useServices();
  const galleryPermission = usePermission('galleryWrite');
  const showToast = useToast();
  const capturePng = (): Promise<Photo> =>
    imageProcessor.captureView(viewRef, { ...size, format: 'png' });

  const share = useAsyncAction(async () => {
    const { uri, mimeType } = await capturePng();
    await sharing.shareFile(uri, mimeType);
  });
  const save = useAsyncAction(async () => {
    if ((await galleryPermission.requestPermission()) !== 'granted') return;
    await gallery.saveImage((await capturePng()).uri);
    showToast({ message: 'Saved to your photos', tone: 'success' });
  });

  return { share, save, galleryPermission };
}
