import React, { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../common/category';
import {
  SPRITE_HEIGHT,
  type Figure,
  type GarmentAppearance,
  type SpriteConfig,
} from '../../../common/sprite/schemas';
import { AppImage } from '../../../components/AppImage';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { SpriteView } from '../../../components/SpriteView';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import type { Theme } from '../../../constants/theme';
import type { CorrectedGarment } from '../../../types/aiJobRecords';
import {
  changeCategory,
  listWornGarments,
  replaceGarment,
} from '../../../utils/dressUp/garmentCorrections';
import { useThemedStyles } from '../../../utils/theme';
import { ChoiceRow } from './OptionRows';
import { PixelLookOptions } from './PixelLookOptions';

const CATEGORY_LABELS = Object.fromEntries(
  CATEGORIES.map((category) => [category, CATEGORY_DETAILS[category].label]),
) as Record<Category, string>;

interface GarmentCorrectionSheetProps {
  figure: Figure;
  garments: CorrectedGarment[];
  /** Of the garment in `garments` that the sheet edits. */
  index: number;
  photoUri: string;
  /** Closing the sheet in any way keeps the changes. */
  onFinish: (garment: CorrectedGarment) => void;
}

export const GarmentCorrectionSheet: React.FC<GarmentCorrectionSheetProps> = ({
  figure,
  garments,
  index,
  photoUri,
  onFinish,
}) => {
  const styles = useThemedStyles(createStyles);
  const scale = useIsWindowShort() ? 1 : 2;
  const [original] = useState(garments[index]);
  const [garment, setGarment] = useState(original);
  const [hiddenPattern, setHiddenPattern] = useState<GarmentAppearance['pattern']>();

  const getConfig = (appearance: GarmentAppearance): SpriteConfig => ({
    ...figure,
    garments: listWornGarments(replaceGarment(garments, index, { ...garment, appearance })),
  });

  return (
    <Sheet
      isVisible
      hasTitleBar
      layout="list"
      label="Fix this piece"
      onClose={() => onFinish(garment)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="trash-outline"
            label="Remove"
            onPress={() => onFinish({ ...original, isRemoved: true })}
          />
          <Button label="Done" onPress={() => onFinish(garment)} />
        </ButtonRow>
      }
    >
      <View style={styles.preview}>
        <AppImage
          source={{ uri: photoUri }}
          label="Your photo"
          style={[styles.photo, { height: SPRITE_HEIGHT * scale }]}
        />
        <SpriteView
          label="Your avatar with this change"
          config={getConfig(garment.appearance)}
          scale={scale}
        />
      </View>
      <ScrollView persistentScrollbar style={styles.options} contentContainerStyle={styles.rows}>
        <ChoiceRow
          title="Worn as"
          options={CATEGORIES}
          labels={CATEGORY_LABELS}
          value={garment.category}
          onChange={(category) => setGarment(changeCategory(garment, category, original))}
        />
        <PixelLookOptions
          category={garment.category}
          look={{ appearance: garment.appearance, hiddenPattern }}
          original={original.appearance}
          getConfig={getConfig}
          onChange={(look) => {
            setGarment({ ...garment, appearance: look.appearance });
            setHiddenPattern(look.hiddenPattern);
          }}
        />
      </ScrollView>
    </Sheet>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    preview: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.tilePink,
    },
    photo: { aspectRatio: 2 / 3, borderRadius: radii.thumbnail },
    options: { marginHorizontal: -spacing.xl },
    rows: { gap: spacing.xs, paddingLeft: spacing.sm },
  });
