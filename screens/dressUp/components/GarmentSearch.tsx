import React, { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ItemTile } from '../../../components/ItemTile';
import { RecyclingList } from '../../../components/RecyclingList';
import { SearchField } from '../../../components/SearchField';
import { SelectableTile } from '../../../components/SelectableTile';
import { StateView } from '../../../components/StateView';
import type { Theme } from '../../../constants/theme';
import { useFileUri } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';
import { EMPTY_FILTER, filterItems } from '../../../utils/closet/closetQuery';
import { useThemedStyles } from '../../../utils/theme';

interface GarmentSearchProps {
  items: Item[];
  selectedItems: Item[];
  onSelect: (item: Item) => void;
}

/** The content of a list sheet: a search field over a grid of `items`. */
export const GarmentSearch: React.FC<GarmentSearchProps> = ({ items, selectedItems, onSelect }) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();
  const [searchText, setSearchText] = useState('');
  const matchingItems = useMemo(
    () => filterItems(items, { ...EMPTY_FILTER, searchText }),
    [items, searchText],
  );

  const renderOption = ({ item }: { item: Item }): React.ReactElement => (
    <View style={styles.cell}>
      <SelectableTile
        hasCheckMark
        label={item.name}
        isSelected={selectedItems.includes(item)}
        onPress={() => onSelect(item)}
        style={styles.tile}
      >
        <ItemTile
          category={item.category}
          imageUri={getFileUri(item.thumbnailPath)}
          style={StyleSheet.absoluteFill}
        />
      </SelectableTile>
    </View>
  );

  return (
    <>
      <SearchField label="Search your closet" value={searchText} onChangeText={setSearchText} />
      {matchingItems.length > 0 ? (
        <View style={styles.grid}>
          <RecyclingList
            data={matchingItems}
            numColumns={3}
            keyExtractor={({ id }) => id}
            renderItem={renderOption}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <StateView size="section" illustration="state-no-clothing-found" title="No matches">
            <Button variant="secondary" label="Clear filters" onPress={() => setSearchText('')} />
          </StateView>
        </ScrollView>
      )}
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grid: { flex: 1, margin: -spacing.xs },
    cell: { padding: spacing.xs },
    tile: { aspectRatio: 1 },
  });
