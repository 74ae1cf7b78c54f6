import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { backdropSchema, type Backdrop } from '../../../common/scenes/backdrops';
import { AppText } from '../../../components/AppText';
import { BackdropView } from '../../../components/BackdropView';
import { RecyclingList } from '../../../components/RecyclingList';
import { SelectableTile } from '../../../components/SelectableTile';
import { SCENE_LABELS } from '../../../constants/sceneLabels';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

const TILE_SIZE = 60;

const BACKDROP_LABELS: Record<Backdrop, string> = {
  ...SCENE_LABELS,
  pink: 'Pink studio',
  blue: 'Blue studio',
  lilac: 'Lilac studio',
};

interface BackdropPickerProps {
  value: Backdrop;
  onChange: (backdrop: Backdrop) => void;
}

/** Every backdrop, starting with the one that was selected when the picker appeared. */
export const BackdropPicker: React.FC<BackdropPickerProps> = ({ value, onChange }) => {
  const styles = useThemedStyles(createStyles);
  const [backdrops] = useState(() => [...new Set([value, ...backdropSchema.options])]);
  return (
    <View style={styles.picker}>
      <AppText variant="footnoteStrong">
        Backdrop
        <AppText variant="footnote" color="textSecondary">{`  ${BACKDROP_LABELS[value]}`}</AppText>
      </AppText>
      <View role="radiogroup" aria-label="Backdrop" style={styles.strip}>
        <RecyclingList
          horizontal
          data={backdrops}
          keyExtractor={(backdrop) => backdrop}
          drawDistance={TILE_SIZE}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({ item: backdrop }) => (
            <SelectableTile
              hasCheckMark
              label={BACKDROP_LABELS[backdrop]}
              isSelected={backdrop === value}
              onPress={() => onChange(backdrop)}
              style={styles.tile}
            >
              <BackdropView backdrop={backdrop} scale={0.5} />
            </SelectableTile>
          )}
        />
      </View>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    picker: { gap: spacing.xs },
    strip: { height: TILE_SIZE, marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.lg - 3 },
    tile: { width: TILE_SIZE, height: TILE_SIZE, marginHorizontal: 3 },
  });
