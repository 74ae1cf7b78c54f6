import { useMemo, useState } from 'react';
import type { SpriteConfig } from '../../common/sprite/schemas';
import type { Item } from '../../types/records';
import type { StickerRouteParams } from '../../types/routes/stickers';
import { isGenerated } from '../../utils/outfitKinds';
import type { SpriteFraming } from '../../utils/stickers/stickerArtwork';
import { AVATAR_PRESETS } from '../../utils/stickers/stickerOptions';
import type { LoadState } from '../combineLoadStates';
import { useAvatarLoadState } from '../dressUp/useAvatarLoadState';
import { useCurrentAvatar } from '../useCurrentAvatar';
import { useItems, useOutfits } from '../useRecords';

export type SourceType = 'avatar' | 'outfit' | 'item';

export type SourceOption = { id: string; name: string; sourceId: string | null } & (
  { spriteConfig: SpriteConfig; framing: SpriteFraming } | { item: Item }
);

export interface StickerSource extends Pick<LoadState, 'status' | 'retryLoad'> {
  sourceType: SourceType;
  setSourceType: (sourceType: SourceType) => void;
  /** Applies to the avatar only. */
  framing: SpriteFraming;
  setFraming: (framing: SpriteFraming) => void;
  /** Empty until `status` is 'ready'. */
  options: SourceOption[];
  /** Undefined while `options` is empty. */
  selectedOption: SourceOption | undefined;
  selectOption: (id: string) => void;
}

/** Orders newest first, after the record `firstId`, which is then visible without scrolling. */
function sortSources<Value extends { id: string; createdAt: number }>(
  records: Value[],
  firstId: string | undefined,
): Value[] {
  return [...records].sort(
    (first, second) =>
      Number(second.id === firstId) - Number(first.id === firstId) ||
      second.createdAt - first.createdAt,
  );
}

/** What the Sticker Maker can make a sticker of, and the user's choice for each source type. */
export function useStickerSource(params: StickerRouteParams['StickerMaker']): StickerSource {
  const { avatar, avatarTraits, bodyShape } = useCurrentAvatar();
  const avatarLoadState = useAvatarLoadState();
  const outfitList = useOutfits();
  const itemList = useItems();
  const [sourceType, setSourceType] = useState<SourceType>(params?.sourceType ?? 'avatar');
  const [framing, setFraming] = useState<SpriteFraming>('figure');
  const [selectedIds, setSelectedIds] = useState<Partial<Record<SourceType, string>>>({});
  const requestedId = params?.sourceId;
  const loadStates = { avatar: avatarLoadState, outfit: outfitList, item: itemList };
  const { status, retryLoad } = loadStates[sourceType];

  const options = useMemo((): SourceOption[] => {
    if (status !== 'ready') return [];
    switch (sourceType) {
      case 'avatar':
        return AVATAR_PRESETS.map(({ id, name, pose }) => ({
          id,
          name,
          sourceId: avatar?.id ?? null,
          spriteConfig: { avatarTraits, bodyShape, pose, expression: id, garments: [] },
          framing,
        }));
      case 'outfit':
        return sortSources(outfitList.records.filter(isGenerated), requestedId).map(
          ({ id, name, spriteConfig }) => ({
            id,
            name,
            sourceId: id,
            spriteConfig,
            framing: 'figure',
          }),
        );
      case 'item':
        return sortSources(itemList.records, requestedId)
          .filter(({ id, isArchived }) => !isArchived || id === requestedId)
          .map((item) => ({ id: item.id, name: item.name, sourceId: item.id, item }));
    }
  }, [
    status,
    sourceType,
    framing,
    avatar,
    avatarTraits,
    bodyShape,
    outfitList,
    itemList,
    requestedId,
  ]);

  return {
    status,
    retryLoad,
    sourceType,
    setSourceType,
    framing,
    setFraming,
    options,
    selectedOption: options.find(({ id }) => id === selectedIds[sourceType]) ?? options.at(0),
    selectOption: (id) => setSelectedIds({ ...selectedIds, [sourceType]: id }),
  };
}
