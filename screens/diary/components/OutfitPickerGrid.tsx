import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RecyclingList } from '../../../components/RecyclingList';
import { SelectableTile } from '../../../components/SelectableTile';
import { StateView } from '../../../components/StateView';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import { useOutfits } from '../../../hooks/useRecords';
import type { Outfit } from '../../../types/records';
import { OutfitPicture } from '../../components/OutfitPicture';
import { PICKER_COLUMN_COUNT, pickerGridStyles } from './pickerGridStyles';

interface OutfitPickerGridProps {
  selectedOutfitId: string | null;
  emptyMessage: string;
  onSelect: (outfit: Outfit) => void;
}

/** The saved outfits, newest first. */
export const OutfitPickerGrid: React.FC<OutfitPickerGridProps> = ({
  selectedOutfitId,
  emptyMessage,
  onSelect,
}) => {
  const { records } = useOutfits();
  const outfits = useMemo(
    () => [...records].sort((first, second) => second.createdAt - first.createdAt),
    [records],
  );

  return (
    <View style={pickerGridStyles.grid}>
      <RecyclingList
        data={outfits}
        numColumns={PICKER_COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <StateView
            size="section"
            illustration="empty-outfits"
            title="No outfits yet"
            message={emptyMessage}
          />
        }
        renderItem={({ item: outfit }) => (
          <View style={pickerGridStyles.cell}>
            <SelectableTile
              hasCheckMark
              label={outfit.name}
              isSelected={outfit.id === selectedOutfitId}
              onPress={() => onSelect(outfit)}
            >
              <OutfitPicture outfit={outfit} scale={1} style={styles.render} />
              <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.name}
              >
                {outfit.name}
              </AppText>
            </SelectableTile>
          </View>
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  render: { width: '100%', aspectRatio: 0.85, borderRadius: 0 },
  name: { maxWidth: '100%', padding: 6 },
});
