import type { Backdrop } from '../../common/scenes/backdrops';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { shareImage } from '../../stores/temporaryImages';
import { encodeOutfitAnimation, encodeOutfitPicture } from '../../utils/dressUp/outfitExport';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

interface OutfitSharing {
  sharePicture: AsyncAction<[]>;
  shareAnimation: AsyncAction<[]>;
}

/** Lets the button show its spinner before the encoder blocks the JavaScript thread. */
function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

export function useOutfitSharing(config: SpriteConfig, backdrop: Backdrop): OutfitSharing {
  const session = useSession();
  return {
    sharePicture: useAsyncAction(async () => {
      await waitForNextFrame();
      await shareImage(session, 'outfit', 'png', encodeOutfitPicture(config, backdrop));
    }),
    shareAnimation: useAsyncAction(async () => {
      await waitForNextFrame();
      await shareImage(session, 'outfit', 'gif', encodeOutfitAnimation(config, backdrop));
    }),
  };
}
