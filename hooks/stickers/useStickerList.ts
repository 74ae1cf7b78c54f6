import { useMemo } from 'react';
import { labelStickers, type LabeledSticker } from '../../utils/stickers/labelStickers';
import { useStickers, type RecordList } from '../useRecords';

/** The user's stickers, newest first. */
export function useStickerList(): RecordList<LabeledSticker> {
  const stickerList = useStickers();
  return useMemo(
    () => ({ ...stickerList, records: labelStickers(stickerList.records) }),
    [stickerList],
  );
}
