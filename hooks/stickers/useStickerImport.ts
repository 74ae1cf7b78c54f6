import { saveReceivedSticker } from '../../stores/stickers/stickerFiles';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

export type ImportLocation = 'gallery' | 'files';

/** Nearby sharing delivers a PNG to the gallery or to the files, depending on the phone. */
export function useStickerImport(): AsyncAction<[ImportLocation]> {
  const session = useSession();
  const showToast = useToast();
  const { gallery, sharing } = session.services;

  return useAsyncAction(async (location: ImportLocation) => {
    const file =
      location === 'gallery'
        ? (await gallery.pickPhotos(1)).at(0)
        : await sharing.pickFile(['image/png']);
    if (!file) return;
    await saveReceivedSticker(session, file.uri);
    showToast({ message: 'Added to your stickers', tone: 'success' });
  });
}
