import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPRITE_HEIGHT, SPRITE_WIDTH } from '../common/sprite/schemas';
import type { Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { Illustration } from './Illustration';
import { snapToDevicePixels } from './pixelScale';

/** Art pixels between the sprite's bottom edge and the stage's; the sprite is centred. */
const SPRITE_BOTTOM_MARGIN = 8;
const DEFAULT_VISIBLE_ROW_COUNT = 112;

interface StageProps {
  variant?: 'blue' | 'lilac' | 'pink';
  /** Points per art pixel, from 2 to 4. Draw `sprite` at the same scale. */
  scale: number;
  /** Adds the plant and the cat of a result screen. */
  hasProps?: boolean;
  /** A full-size sprite, which stands on the podium. */
  sprite?: React.ReactNode;
  /** The height is 112 × `scale` by default and at most 160 × `scale`. */
  style?: StyleProp<ViewStyle>;
  /** Overlays, laid out in the stage's box. */
  children?: React.ReactNode;
}

export const Stage: React.FC<StageProps> = ({
  variant = 'blue',
  scale,
  hasProps = false,
  sprite,
  style,
  children,
}) => {
  const { colorScheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const pixelSize = snapToDevicePixels(scale);
  return (
    <View style={[styles.stage, { height: DEFAULT_VISIBLE_ROW_COUNT * pixelSize }, style]}>
      <View style={styles.scene}>
        <Illustration
          name={colorScheme === 'dark' ? 'stage-dark' : `stage-${variant}`}
          scale={pixelSize}
          style={styles.layer}
        />
        {hasProps && <Illustration name="stage-props" scale={pixelSize} style={styles.layer} />}
        <View
          style={[
            styles.layer,
            {
              bottom: SPRITE_BOTTOM_MARGIN * pixelSize,
              width: SPRITE_WIDTH * pixelSize,
              height: SPRITE_HEIGHT * pixelSize,
            },
          ]}
        >
          {sprite}
        </View>
      </View>
      {children}
    </View>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    stage: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
    scene: { ...StyleSheet.absoluteFill, alignItems: 'center' },
    layer: { position: 'absolute', bottom: 0 },
  });
