import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppImage } from '../../../components/AppImage';
import { Illustration } from '../../../components/Illustration';
import { Stage } from '../../../components/Stage';
import { SAMPLE_IMAGES } from '../../../constants/illustrations';
import { THEMES, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

/** The height under the stage has a fixed part and a part that grows with the font scale. */
const RESERVED_FIXED_HEIGHT = 150;
const RESERVED_TEXT_HEIGHT = 160;
const STAGE_ROW_COUNT = 124;

const GARMENT_CARDS = [
  { source: SAMPLE_IMAGES.bomber, position: { left: '4%', top: '20%' }, rotate: '-8deg' },
  { source: SAMPLE_IMAGES.stripedTee, position: { right: '4%', top: '24%' }, rotate: '8deg' },
  { source: SAMPLE_IMAGES.goldSkirt, position: { left: '4%', top: '61%' }, rotate: '6deg' },
  { source: SAMPLE_IMAGES.trainers, position: { right: '4%', top: '63%' }, rotate: '-7deg' },
] as const;

/** The mascot among photos of the garments that it wears. */
export const WelcomeStage: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const windowSize = useWindowDimensions();
  const reservedHeight = RESERVED_FIXED_HEIGHT + RESERVED_TEXT_HEIGHT * windowSize.fontScale;
  const availableHeight = windowSize.height - useSafeAreaInsets().bottom - reservedHeight;
  const fittingScale = Math.floor(availableHeight / STAGE_ROW_COUNT);
  const scale = Math.min(4, Math.max(2, fittingScale));
  const height = Math.min(160 * scale, Math.max(STAGE_ROW_COUNT * scale, availableHeight));
  const cardSize = Math.min(88, windowSize.width * 0.22);

  return (
    <Stage
      scale={scale}
      sprite={<Illustration name="mascot-peace" scale={scale} />}
      style={[styles.stage, { height }]}
    >
      {GARMENT_CARDS.map(({ source, position, rotate }) => (
        <View
          key={rotate}
          aria-hidden
          style={[styles.card, position, { width: cardSize, transform: [{ rotate }] }]}
        >
          <AppImage source={source} contentFit="contain" style={styles.garment} />
        </View>
      ))}
    </Stage>
  );
};

const createStyles = ({ radii, shadow, spacing }: Theme) =>
  StyleSheet.create({
    stage: { borderRadius: 0 },
    card: {
      position: 'absolute',
      aspectRatio: 1,
      padding: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: THEMES.light.colors.surface,
      ...shadow,
    },
    garment: { flex: 1 },
  });
