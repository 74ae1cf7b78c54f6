import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvatarTraits } from '../../../common/sprite/schemas';
import { SelectableTile } from '../../../components/SelectableTile';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';
import { HeadView } from './HeadView';

interface LookPickerProps {
  looks: AvatarTraits[];
  lookIndex: number;
  onSelect: (lookIndex: number) => void;
}

/** A column of the looks of one result, along the left edge of the stage. */
export const LookPicker: React.FC<LookPickerProps> = ({ looks, lookIndex, onSelect }) => {
  const styles = useThemedStyles(createStyles);
  const isWindowShort = useIsWindowShort();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="radiogroup" aria-label="Looks" style={styles.column}>
      {looks.map((look, index) => (
        <SelectableTile
          key={index}
          label={`Look ${index + 1}`}
          isLabelVisible={!isWindowShort && !isTextLarge}
          isSelected={index === lookIndex}
          onPress={() => onSelect(index)}
          style={styles.tile}
        >
          <HeadView traits={look} crop="head" />
        </SelectableTile>
      ))}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    column: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: spacing.sm,
      justifyContent: 'center',
      gap: spacing.sm,
    },
    tile: { minWidth: 58, paddingTop: 2 },
  });
