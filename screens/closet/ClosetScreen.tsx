import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { useClosetItems, useClosetOutfits } from '../../hooks/closet/useClosetLists';
import { useItemSelection } from '../../hooks/closet/useItemSelection';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { ClosetSegment, TabParams } from '../../types/navigation';
import { TabBanner } from '../components/TabBanner';
import { StickerTray } from '../stickers/components/StickerTray';
import { ClosetHeader } from './components/ClosetHeader';
import { ItemsSegment } from './components/ItemsSegment';
import { OrganizeSheet } from './components/OrganizeSheet';
import { OutfitsSegment } from './components/OutfitsSegment';
import { SelectionActions } from './components/SelectionActions';
import { SelectionHeader } from './components/SelectionHeader';
import { SORT_OPTIONS } from './components/sortOptions';

const SEGMENT_OPTIONS: SegmentOption<ClosetSegment>[] = [
  { value: 'items', label: 'Items' },
  { value: 'outfits', label: 'Outfits' },
  { value: 'stickers', label: 'Stickers' },
];

export const ClosetScreen: React.FC<BottomTabScreenProps<TabParams, 'Closet'>> = ({
  navigation,
  route,
}) => {
  // Pressing the tab clears the params, which must not change the segment.
  const segment = useLastDefined(route.params?.segment) ?? 'items';
  const itemList = useClosetItems();
  const outfitList = useClosetOutfits();
  const selection = useItemSelection(itemList.allRecords);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const isSelecting = selection.selectedIds !== null;
  const activeList = { items: itemList, outfits: outfitList, stickers: null }[segment];

  return (
    <Screen
      isTabScreen
      isPadded={false}
      header={
        isSelecting ? (
          <SelectionHeader selection={selection} visibleItems={itemList.matchingRecords} />
        ) : (
          <ClosetHeader
            queryState={activeList?.allRecords.length ? activeList : null}
            searchLabel={`Search ${segment}`}
            sortLabel={segment === 'items' ? 'Organise' : 'Sort'}
            onSortPress={() => setIsSheetOpen(true)}
          />
        )
      }
      banner={<TabBanner />}
      hasFooterBar
      footer={isSelecting && <SelectionActions selection={selection} />}
    >
      <SegmentedControl
        label="Closet section"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(newSegment) => {
          selection.endSelection();
          navigation.setParams({ segment: newSegment });
        }}
        style={styles.segments}
      />
      {segment === 'items' && <ItemsSegment itemList={itemList} selection={selection} />}
      {segment === 'outfits' && <OutfitsSegment outfitList={outfitList} />}
      {segment === 'stickers' && <StickerTray />}

      {isSheetOpen && segment === 'items' && (
        <OrganizeSheet
          itemList={itemList}
          onStartSelection={() => selection.selectItems([])}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        isVisible={isSheetOpen && segment === 'outfits'}
        title="Sort by"
        options={SORT_OPTIONS}
        value={outfitList.query.sortOrder}
        onSelect={(sortOrder) => outfitList.updateQuery({ sortOrder })}
        onClose={closeSheet}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  segments: { marginHorizontal: 16, marginTop: 2, marginBottom: 6 },
});
