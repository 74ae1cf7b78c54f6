import React, { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SPRITE_HEIGHT, SPRITE_WIDTH } from '../../../common/sprite/schemas';
import { Badge } from '../../../components/Badge';
import { IdleSprite } from '../../../components/IdleSprite';
import { SketchPaper } from '../../../components/SketchPaper';
import type { Theme } from '../../../constants/theme';
import type { OutfitSlots } from '../../../hooks/dressUp/useOutfitSlots';
import { createSketchConfig } from '../../../utils/dressUp/sketchConfig';
import { useThemedStyles } from '../../../utils/theme';

const MIN_HEIGHT = 200;
const MAX_HEIGHT = 440;
const MIN_SCALE = 2;
const MAX_SCALE = 4;
/** The width that the controls on both sides leave unused. */
const CONTROLS_WIDTH = 112;

function fitScale({ width, height }: LayoutRectangle): number {
  const scale = Math.min((width - CONTROLS_WIDTH) / SPRITE_WIDTH, height / (SPRITE_HEIGHT + 3));
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, Math.floor(scale * 2) / 2));
}

interface SketchStageProps {
  slots: Pick<OutfitSlots, 'figure' | 'items'>;
  isPaused: boolean;
  /** Overlays. */
  children: React.ReactNode;
}

/** The avatar in the contents of the slots. It takes its column's free height. */
export const SketchStage: React.FC<SketchStageProps> = ({
  slots: { figure, items },
  isPaused,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const [scale, setScale] = useState(MIN_SCALE);
  const itemNames = items.map(({ name }) => name).join(', ');

  return (
    <View
      onLayout={({ nativeEvent }) => setScale(fitScale(nativeEvent.layout))}
      style={styles.area}
    >
      <SketchPaper style={styles.paper}>
        <View>
          <View
            style={[styles.shadow, { width: 44 * scale, height: 8 * scale, bottom: -2 * scale }]}
          />
          <IdleSprite
            isSketch
            isPaused={isPaused}
            label={`Sketch of your avatar in ${itemNames || 'base clothes'}`}
            config={createSketchConfig(figure, items)}
            scale={scale}
          />
        </View>
        <Badge icon="pencil-outline" label="Sketch · free" style={styles.badge} />
        {children}
      </SketchPaper>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    area: { flexGrow: 1, flexBasis: MIN_HEIGHT, minHeight: MIN_HEIGHT, maxHeight: MAX_HEIGHT },
    paper: {
      ...StyleSheet.absoluteFill,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
    },
    shadow: {
      position: 'absolute',
      alignSelf: 'center',
      borderRadius: '50%',
      backgroundColor: colors.sketchGrid,
    },
    badge: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      backgroundColor: colors.surface,
    },
  });
