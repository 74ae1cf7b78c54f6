import { createStickerStore } from '../../stores/recordStores';
import { shareSticker } from '../../stores/stickers/stickerFiles';
import type { Sticker } from '../../types/records';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface StickerActions {
  sharing: AsyncAction<[]>;
  deletion: AsyncAction<[]>;
}

/** The caller shows the actions' errors. */
export function useStickerActions(sticker: Sticker): StickerActions {
  const session = useSession();
  const showToast = useToast();
  return {
    sharing: useAsyncAction(() => shareSticker(session, sticker), 'inline'),
    deletion: useAsyncAction(async () => {
      await session.getStore(createStickerStore).deleteRecord(sticker.id);
      showToast({ message: 'Sticker deleted', tone: 'success' });
    }, 'inline'),
  };
}
