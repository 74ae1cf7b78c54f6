import type { RgbaImage } from '../../common/rgbaImage';
import type { Backdrop } from '../../common/scenes/backdrops';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { shareImage } from '../../stores/temporaryImages';
import {
  encodeOutfitAnimation,
  PICTURE_SCALE,
  renderOutfitPicture,
} from '../../utils/dressUp/outfitExport';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useHiddenCapture, type CaptureRequest } from '../useHiddenCapture';
import { useSession } from '../useSession';

interface OutfitSharing {
  sharePicture: AsyncAction<[]>;
  shareAnimation: AsyncAction<[]>;
  /** Non-null while an `OutfitPictureCapture` must be mounted. */
  captureRequest: CaptureRequest<RgbaImage> | null;
}

/** Lets the button show its spinner before the encoder blocks the JavaScript thread. */
function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

export function useOutfitSharing(config: SpriteConfig, backdrop: Backdrop): OutfitSharing {
  const session = useSession();
  const { request, captureContent } = useHiddenCapture<RgbaImage>();
  return {
    captureRequest: request,
    sharePicture: useAsyncAction(async () => {
      const picture = renderOutfitPicture(config, backdrop);
      const { uri, mimeType } = await captureContent(picture, {
        widthPx: picture.width * PICTURE_SCALE,
        heightPx: picture.height * PICTURE_SCALE,
        format: 'png',
      });
      await session.services.sharing.shareFile(uri, mimeType);
    }),
    shareAnimation: useAsyncAction(async () => {
      await waitForNextFrame();
      await shareImage(session, 'outfit', 'gif', encodeOutfitAnimation(config, backdrop));
    }),
  };
}
