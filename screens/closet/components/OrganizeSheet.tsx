import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSwatch } from '../../../common/itemColors';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ColorSwatchPicker } from '../../../components/ColorSwatchPicker';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import type { ClosetItemList } from '../../../hooks/closet/useClosetLists';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { countColors } from '../../../utils/closet/itemColors';
import { formatCount } from '../../../utils/format';
import { useTheme } from '../../../utils/theme';
import { SORT_OPTIONS } from './sortOptions';

interface OrganizeSheetProps {
  itemList: ClosetItemList;
  onStartSelection: () => void;
  onClose: () => void;
}

/** The sort order and color filter of the items, and the links to selection and the archive. */
export const OrganizeSheet: React.FC<OrganizeSheetProps> = ({
  itemList,
  onStartSelection,
  onClose,
}) => {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { allRecords, matchingRecords, archivedCount, query, updateQuery } = itemList;
  const colorCounts = useMemo(() => countColors(allRecords), [allRecords]);
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet
      isVisible
      label="Organise"
      hasTitleBar
      onClose={onClose}
      footer={
        <Button label={`Show ${formatCount(matchingRecords.length, 'item')}`} onPress={onClose} />
      }
    >
      <View style={styles.section}>
        <SectionHeader title="Sort by" variant="label" />
        <View role="radiogroup" aria-label="Sort by" style={styles.chips}>
          {SORT_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === query.sortOrder}
              onPress={() => updateQuery({ sortOrder: value })}
            />
          ))}
        </View>
      </View>
      {colorCounts.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title="Colour" variant="label" detail={query.color ?? 'Any'} />
          <ColorSwatchPicker
            label="Colour"
            options={colorCounts.map(({ colorName }) => ({
              value: colorName,
              label: colorName,
              color: findSwatch(colorName) ?? colors.surfaceMuted,
            }))}
            value={query.color}
            onChange={(color) => updateQuery({ color: color === query.color ? null : color })}
          />
        </View>
      )}
      <ListGroup color="background">
        <ListRow
          title="Select items"
          icon="checkmark-circle-outline"
          onPress={closeAndRun(onStartSelection)}
        />
        <ListRow
          title="Archive"
          icon="archive-outline"
          value={archivedCount > 0 ? formatCount(archivedCount, 'item') : undefined}
          onPress={closeAndRun(() => navigation.navigate('Archive'))}
        />
      </ListGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  section: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
