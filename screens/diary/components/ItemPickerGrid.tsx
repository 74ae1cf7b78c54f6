import React, { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../common/category';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ItemTile } from '../../../components/ItemTile';
import { RecyclingList } from '../../../components/RecyclingList';
import { SelectableTile } from '../../../components/SelectableTile';
import { StateView } from '../../../components/StateView';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { useFileUri, useItems } from '../../../hooks/useRecords';
import { useTheme } from '../../../utils/theme';
import { PICKER_COLUMN_COUNT, pickerGridStyles } from './pickerGridStyles';

interface ItemPickerGridProps {
  selectedItemIds: string[];
  onChange: (itemIds: string[]) => void;
}

/** The items that are not archived, newest first, with a filter by category. */
export const ItemPickerGrid: React.FC<ItemPickerGridProps> = ({ selectedItemIds, onChange }) => {
  const { spacing } = useTheme();
  const { records } = useItems();
  const getFileUri = useFileUri();
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);
  const items = useMemo(
    () =>
      records
        .filter(({ isArchived }) => !isArchived)
        .sort((first, second) => second.createdAt - first.createdAt),
    [records],
  );
  const categories = CATEGORIES.filter((value) => items.some(({ category }) => category === value));

  const toggleItem = (itemId: string): void => {
    const otherIds = selectedItemIds.filter((id) => id !== itemId);
    onChange(selectedItemIds.includes(itemId) ? otherIds : [...otherIds, itemId]);
  };

  return (
    <>
      {categories.length > 1 && (
        <ChipRow label="Category" parentPadding={spacing.xl}>
          {[null, ...categories].map((category) => (
            <Chip
              key={category}
              role="radio"
              label={category ? CATEGORY_DETAILS[category].pluralLabel : 'All'}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ChipRow>
      )}
      <View style={pickerGridStyles.grid}>
        <RecyclingList
          key={selectedCategory}
          data={items.filter(({ category }) => !selectedCategory || category === selectedCategory)}
          numColumns={PICKER_COLUMN_COUNT}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={
            <StateView
              size="section"
              illustration="empty-closet"
              title="No items yet"
              message="Add clothes to your closet to choose them here."
            />
          }
          renderItem={({ item }) => (
            <View style={pickerGridStyles.cell}>
              <SelectableTile
                hasCheckMark
                role="checkbox"
                label={item.name}
                isSelected={selectedItemIds.includes(item.id)}
                onPress={() => toggleItem(item.id)}
              >
                <ItemTile
                  category={item.category}
                  imageUri={getFileUri(item.thumbnailPath)}
                  style={styles.tile}
                />
              </SelectableTile>
            </View>
          )}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({ tile: { width: '100%', aspectRatio: 1 } });
