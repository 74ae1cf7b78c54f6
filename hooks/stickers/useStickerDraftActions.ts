import { saveSticker, type StickerDraft } from '../../stores/stickers/stickerFiles';
import { writeTemporaryImage } from '../../stores/temporaryImages';
import { encodeSticker } from '../../utils/stickers/stickerArtwork';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useHiddenCapture, type CaptureRequest } from '../useHiddenCapture';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export type StickerCaptureRequest = CaptureRequest<StickerDraft>;

interface StickerDraftActions {
  /** Closes the screen once the sticker is stored. */
  save: AsyncAction<[StickerDraft]>;
  share: AsyncAction<[StickerDraft]>;
  /** Non-null while a `StickerCapture` must be mounted. */
  captureRequest: StickerCaptureRequest | null;
}

/** Encoding pixel art blocks the JavaScript thread, so the busy state must be drawn before it. */
function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useStickerDraftActions(): StickerDraftActions {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { request, captureContent } = useHiddenCapture<StickerDraft>();

  /** Resolves to the URI of a temporary file. */
  const writeDraftPng = async (draft: StickerDraft): Promise<string> => {
    const { artwork, outlineColor } = draft;
    if (!artwork.photo) {
      await waitForNextFrame();
      return writeTemporaryImage(session, 'sticker', 'png', encodeSticker(artwork, outlineColor));
    }
    const { uri } = await captureContent(draft, {
      widthPx: artwork.image.width * artwork.outputScale,
      heightPx: artwork.image.height * artwork.outputScale,
      format: 'png',
    });
    return uri;
  };

  const save = useAsyncAction(async (draft: StickerDraft) => {
    await saveSticker(session, draft, await writeDraftPng(draft));
    session.services.haptics.playEffect('success');
    showToast({ message: 'Saved to Stickers in your closet', tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });
  const share = useAsyncAction(async (draft: StickerDraft) => {
    await session.services.sharing.shareFile(await writeDraftPng(draft), 'image/png');
  });
  return { save, share, captureRequest: request };
}
