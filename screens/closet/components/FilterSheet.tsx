import React, { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { findSwatch } from '../../../common/itemColors';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { ColorSwatchPicker } from '../../../components/ColorSwatchPicker';
import { Sheet } from '../../../components/Sheet';
import type { ClosetItemList } from '../../../hooks/closet/useClosetLists';
import { EMPTY_ITEM_FILTER } from '../../../utils/closet/closetQuery';
import { countColors } from '../../../utils/closet/itemColors';
import { listUsedTags } from '../../../utils/closet/itemTags';
import { formatCount } from '../../../utils/format';
import { useTheme } from '../../../utils/theme';
import { toggleValue } from '../../../utils/toggleValue';
import { ChipSection } from './ChipSection';
import { SeasonChips } from './SeasonChips';

interface FilterSheetProps {
  itemList: ClosetItemList;
  onClose: () => void;
}

export const FilterSheet: React.FC<FilterSheetProps> = ({ itemList, onClose }) => {
  const { colors } = useTheme();
  const { allRecords, matchingRecords, query, updateQuery } = itemList;
  const colorCounts = useMemo(() => countColors(allRecords), [allRecords]);
  const usedTags = useMemo(() => listUsedTags(allRecords), [allRecords]);
  const tags = [...new Set([...usedTags, ...query.tags])];

  return (
    <Sheet
      isVisible
      label="Filter"
      hasTitleBar
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Clear"
            variant="secondary"
            onPress={() => updateQuery(EMPTY_ITEM_FILTER)}
          />
          <Button label={`Show ${formatCount(matchingRecords.length, 'item')}`} onPress={onClose} />
        </ButtonRow>
      }
    >
      <ChipSection title="Season">
        <SeasonChips
          selectedSeasons={query.seasons}
          onToggle={(season) => updateQuery({ seasons: toggleValue(query.seasons, season) })}
        />
      </ChipSection>
      {tags.length > 0 && (
        <ChipSection title="Tags">
          {tags.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={query.tags.includes(tag)}
              onPress={() => updateQuery({ tags: toggleValue(query.tags, tag) })}
            />
          ))}
        </ChipSection>
      )}
      {colorCounts.length > 0 && (
        <ChipSection title="Colour" detail={query.color ?? 'Any'}>
          <ColorSwatchPicker
            label="Colour"
            options={colorCounts.map(({ colorName }) => ({
              value: colorName,
              label: colorName,
              color: findSwatch(colorName) ?? colors.surfaceMuted,
            }))}
            value={query.color}
            onChange={(color) => updateQuery({ color: color === query.color ? null : color })}
            style={styles.swatches}
          />
        </ChipSection>
      )}
      <ChipSection title="Show only">
        <Chip
          role="checkbox"
          icon="heart-outline"
          label="Favourites"
          isSelected={query.isFavoriteOnly}
          onPress={() => updateQuery({ isFavoriteOnly: !query.isFavoriteOnly })}
        />
        <Chip
          role="checkbox"
          label="Never worn"
          isSelected={query.isNeverWornOnly}
          onPress={() => updateQuery({ isNeverWornOnly: !query.isNeverWornOnly })}
        />
      </ChipSection>
    </Sheet>
  );
};

const styles = StyleSheet.create({ swatches: { flex: 1 } });
