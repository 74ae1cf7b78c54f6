import { useState } from 'react';
import type { Photo } from '../../types/media';
import type { Placement } from '../../utils/stickers/placementGeometry';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useHiddenCapture, type CaptureRequest } from '../useHiddenCapture';
import { usePermission, type Permission } from '../usePermission';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface Composition {
  photo: Photo;
  placements: Placement[];
}

export type ExportRequest = CaptureRequest<Composition>;

interface StickerExport {
  save: AsyncAction<[Composition]>;
  share: AsyncAction<[Composition]>;
  /** Non-null while an `ExportView` must be mounted. */
  request: ExportRequest | null;
  lastExported: Composition | null;
  permission: Permission;
}

export function useStickerExport(): StickerExport {
  const { gallery, haptics, sharing } = useServices();
  const permission = usePermission('galleryWrite');
  const showToast = useToast();
  const { request, captureContent } = useHiddenCapture<Composition>();
  const [lastExported, setLastExported] = useState<Composition | null>(null);

  const captureComposition = (composition: Composition): Promise<Photo> => {
    const { width, height, mimeType } = composition.photo;
    const format = mimeType === 'image/png' ? 'png' : 'jpeg';
    return captureContent(composition, { widthPx: width, heightPx: height, format });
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
