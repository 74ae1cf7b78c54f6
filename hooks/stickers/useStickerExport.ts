import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { AppError } from '../../common/errors';
import type { Photo } from '../../types/media';
import type { Placement } from '../../utils/stickers/placementGeometry';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { usePermission, type Permission } from '../usePermission';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface Composition {
  photo: Photo;
  placements: Placement[];
}

/** A composition to render for capture. Every image reports to one of the callbacks. */
export interface ExportRequest extends Composition {
  viewRef: RefObject<View | null>;
  onImageDisplay: (imageId: string) => void;
  onImageError: (imageId: string) => void;
}

interface StickerExport {
  save: AsyncAction<[Composition]>;
  share: AsyncAction<[Composition]>;
  /** Non-null while an `ExportView` must be mounted. */
  request: ExportRequest | null;
  lastExported: Composition | null;
  permission: Permission;
}

export function useStickerExport(): StickerExport {
  const { gallery, haptics, imageProcessor, sharing } = useServices();
  const permission = usePermission('galleryWrite');
  const showToast = useToast();
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<ExportRequest | null>(null);
  const [lastExported, setLastExported] = useState<Composition | null>(null);

  /** Resolves once the photo and every sticker are displayed. */
  const mountExportView = (composition: Composition): Promise<void> =>
    new Promise((resolve, reject) => {
      const displayedIds = new Set<string>();
      setRequest({
        ...composition,
        viewRef,
        onImageDisplay(imageId) {
          displayedIds.add(imageId);
          if (displayedIds.size > composition.placements.length) resolve();
        },
        onImageError: (imageId) =>
          reject(new AppError('unsupportedImage', `imageId ${imageId} failed to load`)),
      });
    });

  const captureComposition = async (composition: Composition): Promise<Photo> => {
    const { width, height, mimeType } = composition.photo;
    const format = mimeType === 'image/png' ? 'png' : 'jpeg';
    try {
      await mountExportView(composition);
      return await imageProcessor.captureView(viewRef, {
        widthPx: width,
        heightPx: height,
        format,
      });
    } finally {
      setRequest(null);
    }
  };

  const save = useAsyncAction(async (composition: Composition) => {
    if ((await permission.requestPermission()) !== 'granted') return;
    await gallery.saveImage((await captureComposition(composition)).uri);
    setLastExported(composition);
    haptics.playEffect('success');
    showToast({ message: 'Saved to your photos', tone: 'success' });
  });

  const share = useAsyncAction(async (composition: Composition) => {
    const { uri, mimeType } = await captureComposition(composition);
    await sharing.shareFile(uri, mimeType);
    setLastExported(composition);
  });

  return { save, share, request, lastExported, permission };
}
