import {
  saveSticker,
  shareStickerDraft,
  type StickerDraft,
} from '../../stores/stickers/stickerFiles';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface StickerDraftActions {
  /** Closes the screen once the sticker is stored. */
  save: AsyncAction<[StickerDraft]>;
  share: AsyncAction<[StickerDraft]>;
}

/** Encoding blocks the JavaScript thread, so the button's busy state must be drawn before it. */
function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useStickerDraftActions(): StickerDraftActions {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();

  const save = useAsyncAction(async (draft: StickerDraft) => {
    await waitForNextFrame();
    await saveSticker(session, draft);
    session.services.haptics.playEffect('success');
    showToast({ message: 'Saved to Stickers in your closet', tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });
  const share = useAsyncAction(async (draft: StickerDraft) => {
    await waitForNextFrame();
    await shareStickerDraft(session, draft);
  });
  return { save, share };
}
