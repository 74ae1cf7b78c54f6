import React, { useState } from 'react';
import { Button } from '../../../components/Button';
import { OptionCard } from '../../../components/OptionCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useStickerList } from '../../../hooks/stickers/useStickerList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCount } from '../../../utils/format';
import { LoadFailureState } from '../../components/LoadFailureState';
import { ScrollableState } from '../../components/ScrollableState';
import { UnreadableNotice } from '../../components/UnreadableNotice';
import { ImportStickerSheet } from './ImportStickerSheet';
import { StickerGrid, StickerGridSkeleton } from './StickerGrid';
import { StickerSheet } from './StickerSheet';

/** The Closet's Stickers segment. */
export const StickerTray: React.FC = () => {
  const navigation = useAppNavigation();
  const { status, records: stickers, unreadableCount, retryLoad } = useStickerList();
  const [openStickerId, setOpenStickerId] = useState<string | null>(null);
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);
  const openSticker = stickers.find(({ id }) => id === openStickerId);
  const openMaker = (): void => navigation.navigate('StickerMaker');
  const openEditor = (): void => navigation.navigate('StickerEditor');
  const openImportSheet = (): void => setIsImportSheetOpen(true);

  if (status === 'loading') return <StickerGridSkeleton />;
  if (status === 'failed') return <LoadFailureState subject="your stickers" onRetry={retryLoad} />;
  return (
    <>
      <UnreadableNotice unreadableCount={unreadableCount} recordName="sticker" />
      {stickers.length === 0 ? (
        <ScrollableState
          illustration="empty-stickers"
          title="No stickers yet"
          message="Turn your avatar, an outfit or an item into a sticker. It’s free."
        >
          <Button icon="add" label="Make a sticker" onPress={openMaker} />
          <Button
            variant="secondary"
            icon="image-outline"
            label="Decorate a photo"
            onPress={openEditor}
          />
          <Button variant="text" label="Add one from a friend" onPress={openImportSheet} />
        </ScrollableState>
      ) : (
        <StickerGrid
          stickers={stickers}
          onNewPress={openMaker}
          onStickerPress={({ id }) => setOpenStickerId(id)}
          header={
            <>
              <OptionCard
                icon="image"
                title="Decorate a photo"
                subtitle="Put your stickers on any picture"
                onPress={openEditor}
              />
              <SectionHeader
                variant="label"
                title={formatCount(stickers.length, 'sticker')}
                action={{ label: 'Add from a friend', onPress: openImportSheet }}
              />
            </>
          }
        />
      )}
      {openSticker && <StickerSheet sticker={openSticker} onClose={() => setOpenStickerId(null)} />}
      <ImportStickerSheet
        isVisible={isImportSheetOpen}
        onClose={() => setIsImportSheetOpen(false)}
      />
    </>
  );
};
