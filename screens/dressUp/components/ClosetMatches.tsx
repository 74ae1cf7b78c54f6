import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WornGarment } from '../../../common/sprite/schemas';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ItemTile } from '../../../components/ItemTile';
import { SelectableTile } from '../../../components/SelectableTile';
import { Sheet } from '../../../components/Sheet';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import { useFileUri, useItemLookup, useItems } from '../../../hooks/useRecords';
import type { Item } from '../../../types/records';
import { matchGarments, toggleLink, type GarmentMatch } from '../../../utils/dressUp/matchGarments';
import { useThemedStyles } from '../../../utils/theme';
import { GarmentSearch } from './GarmentSearch';

const SUGGESTION_COUNT = 3;
const TILE_SIZE = 64;

interface ClosetMatchesProps {
  /** The garments that were read from a photo. */
  garments: WornGarment[];
  itemIds: string[];
  onChange: (itemIds: string[]) => void;
}

/** The linked item replaces the last suggestion if it ranks below it. */
function listSuggestions({ candidates, linkedItem }: GarmentMatch): Item[] {
  const suggestions = candidates.slice(0, SUGGESTION_COUNT);
  return !linkedItem || suggestions.includes(linkedItem)
    ? suggestions
    : [...suggestions.slice(0, -1), linkedItem];
}

/** Offers the closest closet items for each garment. It is empty if the closet has none. */
export const ClosetMatches: React.FC<ClosetMatchesProps> = ({ garments, itemIds, onChange }) => {
  const styles = useThemedStyles(createStyles);
  const getFileUri = useFileUri();
  const matches = matchGarments(garments, useItems().records, useItemLookup()(itemIds));
  const [searchedIndex, setSearchedIndex] = useState<number | null>(null);
  const searchedMatch = matches.find((_, index) => index === searchedIndex);
  const handleSelect = (match: GarmentMatch, item: Item): void =>
    onChange(toggleLink(itemIds, matches, match, item));

  if (matches.length === 0) return null;
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="headline">
          Which are yours?
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          Tap the ones you own, so their wears count.
        </AppText>
      </View>
      {matches.map((match, index) => {
        const { label, pluralLabel } = CATEGORY_DETAILS[match.garment.category];
        return (
          <View key={index} role="group" aria-label={label} style={styles.match}>
            <View style={styles.row}>
              <View
                style={[styles.swatch, { backgroundColor: match.garment.appearance.baseColor }]}
              />
              <AppText variant="footnoteStrong" style={styles.title}>
                {match.linkedItem ? `${label} · ${match.linkedItem.name}` : label}
              </AppText>
            </View>
            <View style={styles.row}>
              {listSuggestions(match).map((item) => (
                <SelectableTile
                  key={item.id}
                  hasCheckMark={item === match.linkedItem}
                  role="checkbox"
                  label={item.name}
                  isSelected={item === match.linkedItem}
                  onPress={() => handleSelect(match, item)}
                >
                  <ItemTile
                    category={item.category}
                    imageUri={getFileUri(item.thumbnailPath)}
                    size={TILE_SIZE}
                  />
                </SelectableTile>
              ))}
              {match.candidates.length > SUGGESTION_COUNT && (
                <IconButton
                  variant="muted"
                  icon="ellipsis-horizontal"
                  label={`More ${pluralLabel}`}
                  onPress={() => setSearchedIndex(index)}
                />
              )}
            </View>
          </View>
        );
      })}
      {searchedMatch && (
        <Sheet
          isVisible
          hasTitleBar
          layout="list"
          label={CATEGORY_DETAILS[searchedMatch.garment.category].pluralLabel}
          onClose={() => setSearchedIndex(null)}
        >
          <GarmentSearch
            items={searchedMatch.candidates}
            selectedItems={searchedMatch.linkedItem ? [searchedMatch.linkedItem] : []}
            onSelect={(item) => {
              setSearchedIndex(null);
              handleSelect(searchedMatch, item);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    match: { gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flex: 1 },
    swatch: {
      width: 14,
      height: 14,
      borderWidth: 1,
      borderRadius: radii.pill,
      borderColor: colors.borderStrong,
    },
  });
