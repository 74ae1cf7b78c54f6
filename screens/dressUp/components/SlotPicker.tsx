import React, { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Category } from '../../../common/category';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { RecyclingList } from '../../../components/RecyclingList';
import { SearchField } from '../../../components/SearchField';
import { SelectableTile } from '../../../components/SelectableTile';
import { StateView } from '../../../components/StateView';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import { useFileUri, useItems } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';
import { EMPTY_FILTER, filterItems, sortRecords } from '../../../utils/closet/closetQuery';
import { getSlot, type Slot } from '../../../utils/dressUp/outfitSlots';
import { useTheme, useThemedStyles } from '../../../utils/theme';

const TOP_SLOT_CATEGORIES = ['top', 'dress'] as const;
const MIN_SEARCHABLE_ITEM_COUNT = 12;

/** The Top picker opens on Dresses when a dress is worn, or when the closet has only dresses. */
function getInitialCategory(slot: Slot, slotItems: Item[], selectedItem?: Item): Category {
  const item =
    selectedItem ?? slotItems.find(({ category }) => category === slot) ?? slotItems.at(0);
  return item?.category ?? slot;
}

interface SlotPickerProps {
  slot: Slot;
  selectedItem: Item | undefined;
  /** Receives null for None. */
  onSelect: (item: Item | null) => void;
  onAddItem?: () => void;
}

/** The content of a slot's sheet: None, then the slot's unarchived items, newest first. */
export const SlotPicker: React.FC<SlotPickerProps> = ({
  slot,
  selectedItem,
  onSelect,
  onAddItem,
}) => {
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();
  const { records } = useItems();
  const slotItems = useMemo(
    () =>
      sortRecords(
        records.filter((item) => getSlot(item.category) === slot && !item.isArchived),
        'newest',
      ),
    [records, slot],
  );
  const [category, setCategory] = useState(() => getInitialCategory(slot, slotItems, selectedItem));
  const [searchText, setSearchText] = useState('');
  const matchingItems = useMemo(
    () => filterItems(slotItems, { ...EMPTY_FILTER, category, searchText }),
    [slotItems, category, searchText],
  );

  const renderOption = ({ item }: { item: Item | null }): React.ReactElement => (
    <View style={styles.cell}>
      <SelectableTile
        label={item?.name ?? 'None'}
        isSelected={item?.id === selectedItem?.id}
        hasCheckMark={item !== null}
        onPress={() => onSelect(item)}
        style={styles.tile}
      >
        {item ? (
          <ItemTile
            category={item.category}
            imageUri={getFileUri(item.thumbnailPath)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <>
            <Icon name="ban-outline" color="textSecondary" />
            <AppText variant="footnoteStrong" color="textSecondary">
              None
            </AppText>
          </>
        )}
      </SelectableTile>
    </View>
  );

  return (
    <>
      {slot === 'top' && slotItems.length > 0 && (
        <ChipRow label="Category" parentPadding={spacing.xl}>
          {TOP_SLOT_CATEGORIES.map((option) => (
            <Chip
              key={option}
              label={CATEGORY_DETAILS[option].pluralLabel}
              illustration={CATEGORY_DETAILS[option].illustration}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipRow>
      )}
      {slotItems.length >= MIN_SEARCHABLE_ITEM_COUNT && (
        <SearchField label="Search your closet" value={searchText} onChangeText={setSearchText} />
      )}
      {matchingItems.length > 0 ? (
        <View style={styles.grid}>
          <RecyclingList
            key={category}
            data={[null, ...matchingItems]}
            numColumns={3}
            keyExtractor={(item) => item?.id ?? 'none'}
            getItemType={(item) => (item ? 'item' : 'none')}
            renderItem={renderOption}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {searchText ? (
            <StateView size="section" illustration="state-no-clothing-found" title="No matches">
              <Button variant="secondary" label="Clear filters" onPress={() => setSearchText('')} />
            </StateView>
          ) : (
            <StateView
              size="section"
              illustration="empty-closet"
              title="Nothing here yet"
              message="Add a piece to your closet and your avatar can wear it."
            >
              {onAddItem && <Button icon="camera" label="Add an item" onPress={onAddItem} />}
            </StateView>
          )}
        </ScrollView>
      )}
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grid: { flex: 1, margin: -spacing.xs },
    cell: { padding: spacing.xs },
    tile: { aspectRatio: 1, gap: spacing.xs },
  });
