import { useEffect, useMemo, useState } from 'react';
import { getErrorCode } from '../../common/errors';
import { getErrorMessage } from '../../constants/errorMessages';
import { loadItemArtwork } from '../../stores/stickers/stickerFiles';
import { createSpriteArtwork, type StickerArtwork } from '../../utils/stickers/stickerArtwork';
import { useSession } from '../useSession';
import type { SourceOption } from './useStickerSource';

/** Both fields are absent while the artwork loads. */
export interface ArtworkResult {
  artwork?: StickerArtwork;
  errorMessage?: string;
}

/** Pixel art is ready at once; an item's photo is decoded first. */
export function useStickerArtwork(option: SourceOption | undefined): ArtworkResult {
  const session = useSession();
  const [itemResult, setItemResult] = useState<ArtworkResult & { imagePath: string }>();
  const imagePath = option && 'item' in option ? option.item.imagePath : undefined;

  useEffect(() => {
    if (imagePath === undefined) return;
    let isCurrent = true;
    loadItemArtwork(session, { imagePath }).then(
      (artwork) => isCurrent && setItemResult({ imagePath, artwork }),
      (error: unknown) => {
        if (getErrorCode(error) === 'unknown') session.services.reportError(error);
        if (isCurrent) setItemResult({ imagePath, errorMessage: getErrorMessage(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [imagePath, session]);

  const spriteArtwork = useMemo(
    () =>
      option && 'spriteConfig' in option
        ? createSpriteArtwork(option.spriteConfig, option.framing)
        : undefined,
    [option],
  );

  return itemResult && itemResult.imagePath === imagePath ? itemResult : { artwork: spriteArtwork };
}
