import React from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPRITE_HEIGHT } from '../../../common/sprite/schemas';
import { Badge } from '../../../components/Badge';
import { SketchPaper } from '../../../components/SketchPaper';
import type { Theme } from '../../../constants/theme';
import type { Item, Outfit } from '../../../types/records';
import { getPosture } from '../../../utils/outfitKinds';
import { useThemedStyles } from '../../../utils/theme';
import { OutfitCollage } from '../../components/OutfitCollage';
import { SketchView } from '../../components/SketchView';

/** From this window width, the collage fits beside the sketch at the larger scale. */
const WIDE_WINDOW_WIDTH = 375;

interface CombinationPanelProps {
  outfit: Outfit;
  items: Item[];
}

/** The top of a combination's page: its sketch beside its collage. */
export const CombinationPanel: React.FC<CombinationPanelProps> = ({ outfit, items }) => {
  const styles = useThemedStyles(createStyles);
  const scale = useWindowDimensions().width >= WIDE_WINDOW_WIDTH ? 2.5 : 2;
  return (
    <SketchPaper style={styles.paper}>
      <SketchView
        label={`Sketch of ${outfit.name}`}
        items={items}
        posture={getPosture(outfit)}
        scale={scale}
      />
      {items.length > 0 && (
        <OutfitCollage items={items} style={[styles.collage, { height: SPRITE_HEIGHT * scale }]} />
      )}
      <Badge icon="pencil-outline" label="Sketch" style={styles.badge} />
    </SketchPaper>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    paper: {
      flexDirection: 'row',
      paddingTop: 44,
      paddingBottom: spacing.xxl,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
    },
    collage: { flex: 1, maxWidth: 220, marginRight: spacing.md },
    badge: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      backgroundColor: colors.surface,
    },
  });
