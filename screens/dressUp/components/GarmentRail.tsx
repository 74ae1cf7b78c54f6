import type { FlashListRef } from '@shopify/flash-list';
import React, { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { RecyclingList } from '../../../components/RecyclingList';
import { SelectableTile } from '../../../components/SelectableTile';
import { Sheet } from '../../../components/Sheet';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import { useItems } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';
import { sortRecords } from '../../../utils/closet/closetQuery';
import {
  getSectionCategory,
  listWornItems,
  type RailSection,
} from '../../../utils/dressUp/railSections';
import { useThemedStyles } from '../../../utils/theme';
import { GarmentSearch } from './GarmentSearch';
import { RailTile } from './RailTile';

const MIN_SEARCHABLE_ITEM_COUNT = 12;

interface GarmentRailProps {
  slots: OutfitSlots;
  section: RailSection;
  hasLocks: boolean;
  onAddItem?: () => void;
}

/** The unarchived items of one section, newest first. A tap wears one. */
export const GarmentRail: React.FC<GarmentRailProps> = ({
  slots,
  section,
  hasLocks,
  onAddItem,
}) => {
  const styles = useThemedStyles(createStyles);
  const height = useIsWindowShort() ? 66 : 104;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { records } = useItems();
  const category = getSectionCategory(section);
  const items = useMemo(
    () =>
      sortRecords(
        records.filter((item) => item.category === category && !item.isArchived),
        'newest',
      ),
    [records, category],
  );
  const wornItems = listWornItems(section, slots.itemsBySlot);
  const { pluralLabel } = CATEGORY_DETAILS[category];
  const listRef = useRef<FlashListRef<Item>>(null);
  // Several accessories can be worn, so no single one is followed.
  const wornIndex =
    section === 'accessory' ? -1 : items.findIndex((item) => wornItems.includes(item));

  /** Shuffle and Search can select an item that is out of view. */
  const revealWornItem = useCallback(() => {
    const list = listRef.current;
    if (!list || wornIndex < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (wornIndex < startIndex || wornIndex > endIndex) {
      void list.scrollToIndex({ index: wornIndex, viewPosition: 0.5 });
    }
  }, [wornIndex]);
  useEffect(revealWornItem, [revealWornItem]);

  if (items.length === 0) {
    return (
      <View style={[styles.emptyRail, { minHeight: height }]}>
        <AppText color="textSecondary" style={styles.emptyText}>
          Nothing in {pluralLabel} yet.
        </AppText>
        {onAddItem && (
          <Button
            size="small"
            variant="secondary"
            icon="camera"
            label="Add item"
            onPress={onAddItem}
          />
        )}
      </View>
    );
  }

  const handleItemPress = (item: Item): void => {
    if (section === 'accessory' && wornItems.includes(item)) slots.removeItems([item]);
    else slots.wearItem(item, { isUndershirt: section === 'undershirt' });
  };
  const renderCaption = (icon: IconName, caption: string): React.ReactNode => (
    <>
      <Icon name={icon} size={22} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {caption}
      </AppText>
    </>
  );
  const header = (
    <View style={[styles.header, { height }]}>
      <SelectableTile
        label="None"
        isSelected={wornItems.length === 0}
        onPress={() => slots.removeItems(wornItems)}
        style={styles.action}
      >
        {renderCaption('ban-outline', 'None')}
      </SelectableTile>
      {items.length >= MIN_SEARCHABLE_ITEM_COUNT && (
        <PressableScale
          aria-label={`Search ${pluralLabel}`}
          onPress={() => setIsSearchOpen(true)}
          style={[styles.action, styles.search]}
        >
          {renderCaption('search', 'Search')}
        </PressableScale>
      )}
    </View>
  );

  return (
    <View role="group" aria-label={pluralLabel} style={[styles.rail, { height }]}>
      <RecyclingList
        key={section}
        ref={listRef}
        onLoad={revealWornItem}
        horizontal
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => {
          const isWorn = wornItems.includes(item);
          const isLocked = slots.lockedItems.includes(item);
          const onToggle = (): void => slots.toggleLock(item);
          return (
            <RailTile
              item={item}
              size={height}
              isWorn={isWorn}
              onPress={() => handleItemPress(item)}
              lock={hasLocks && isWorn ? { isLocked, onToggle } : undefined}
            />
          );
        }}
      />
      {isSearchOpen && (
        <Sheet
          isVisible
          hasTitleBar
          layout="list"
          label={pluralLabel}
          onClose={() => setIsSearchOpen(false)}
        >
          <GarmentSearch
            items={items}
            selectedItems={wornItems}
            onSelect={(item) => {
              setIsSearchOpen(false);
              handleItemPress(item);
            }}
          />
        </Sheet>
      )}
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    rail: { marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.lg },
    header: { flexDirection: 'row', gap: spacing.sm },
    action: { width: 60, gap: spacing.xs },
    search: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceMuted,
    },
    emptyRail: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderRadius: radii.tile,
      borderColor: colors.borderStrong,
    },
    emptyText: { flexGrow: 1, flexBasis: 100 },
  });
