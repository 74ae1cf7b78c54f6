import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AvatarTraits } from '../../../common/sprite/schemas';
import { changeTraits } from '../../../common/traitCorrections';
import { SelectableTile } from '../../../components/SelectableTile';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../../../constants/theme';
import type { TileGroup } from '../../../utils/dressUp/touchUpOptions';
import { useTheme, useThemedStyles } from '../../../utils/theme';
import { HeadView } from './HeadView';

const GAP = 3;
/** With their gaps. A face tile also holds its label. */
const MIN_CELL_WIDTHS = { head: 60, face: 82 };

interface TraitTileGroupProps {
  group: TileGroup;
  traits: AvatarTraits;
  crop: keyof typeof MIN_CELL_WIDTHS;
  onChange: (changes: Partial<AvatarTraits>) => void;
}

/** A grid that shows each option on the user's own head. */
export const TraitTileGroup: React.FC<TraitTileGroupProps> = ({
  group,
  traits,
  crop,
  onChange,
}) => {
  const styles = useThemedStyles(createStyles);
  const { spacing } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasLabels = crop === 'face';
  const labelScale = hasLabels ? Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE_LIMIT) : 1;
  const gridWidth = windowWidth - 2 * (spacing.lg + spacing.md - GAP);
  const columnCount = Math.floor(gridWidth / (MIN_CELL_WIDTHS[crop] * labelScale));

  return (
    <View
      role={group.role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={group.title}
      style={styles.grid}
    >
      {group.options.map(({ label, isSelected, preview, changes }) => (
        <View key={label} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <SelectableTile
            role={group.role}
            label={label}
            isLabelVisible={hasLabels}
            isSelected={isSelected}
            hasCheckMark={group.role === 'checkbox' && isSelected}
            onPress={() => onChange(changes)}
            style={styles.tile}
          >
            <HeadView traits={changeTraits(traits, preview)} crop={crop} />
          </SelectableTile>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md - GAP },
    cell: { padding: GAP },
    tile: { flexGrow: 1, justifyContent: 'flex-start' },
  });
