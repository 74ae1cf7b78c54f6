import { useMemo, type Dispatch } from 'react';
import type { SpriteConfig } from '../../common/sprite/schemas';
import { writeTemporaryImage } from '../../stores/temporaryImages';
import type { EditorAction } from '../../utils/stickers/editorState';
import type { StickerArt } from '../../utils/stickers/stickerArt';
import { createSpriteArtwork, encodeSticker } from '../../utils/stickers/stickerArtwork';
import { OUTLINE_COLORS } from '../../utils/stickers/stickerOptions';
import {
  listAvatarEntries,
  listBuiltInEntries,
  listSavedEntries,
  NEW_STICKER_ENTRY,
  type TrayEntry,
} from '../../utils/stickers/trayEntries';
import type { LoadState } from '../combineLoadStates';
import { useAsyncAction } from '../useAsyncAction';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useOutfits } from '../useRecords';
import { useSession } from '../useSession';
import { useStickerList } from './useStickerList';

interface EditorTray {
  /** The user's stickers, newest first, then the ones that every user has. */
  entries: TrayEntry[];
  savedState: Pick<LoadState, 'status' | 'retryLoad'>;
  addArt: (label: string, art: StickerArt, aspectRatio: number) => void;
  /** Encodes the sprite first, so that it scales and exports like a saved sticker. */
  addAvatar: (label: string, config: SpriteConfig) => void;
}

export function useEditorTray(date: string, dispatch: Dispatch<EditorAction>): EditorTray {
  const session = useSession();
  const stickerList = useStickerList();
  const { avatarTraits, bodyShape } = useCurrentAvatar();
  const { records: outfits } = useOutfits();
  const entries = useMemo(
    () => [
      ...listSavedEntries(stickerList.records),
      ...listAvatarEntries({ avatarTraits, bodyShape }, outfits),
      ...listBuiltInEntries(date),
      NEW_STICKER_ENTRY,
    ],
    [stickerList, avatarTraits, bodyShape, outfits, date],
  );

  const addArt = (label: string, art: StickerArt, aspectRatio: number): void =>
    dispatch({
      type: 'add',
      sticker: { id: session.services.createId(), label, art, aspectRatio },
    });

  const addAvatar = useAsyncAction(async (label: string, config: SpriteConfig) => {
    const artwork = createSpriteArtwork(config, 'figure');
    const png = encodeSticker(artwork, OUTLINE_COLORS[0].value);
    const uri = await writeTemporaryImage(session, 'sticker', 'png', png);
    addArt(label, { kind: 'file', uri }, artwork.image.width / artwork.image.height);
  });

  return { entries, savedState: stickerList, addArt, addAvatar: addAvatar.runAction };
}
