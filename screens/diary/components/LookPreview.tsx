import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPRITE_HEIGHT } from '../../../common/sprite/schemas';
import { getImageAccessibilityProps } from '../../../components/imageAccessibility';
import { SketchPaper } from '../../../components/SketchPaper';
import { getLookName, type Look } from '../../../utils/diary/dayLooks';
import { OutfitCollage } from '../../components/OutfitCollage';
import { LookSprite } from './LookSprite';

/** The figure is narrower than its sprite, whose empty sides may lie under the collage. */
const FIGURE_WIDTH = 54;
const VERTICAL_PADDING = 8;

/** The avatar in `look`, beside the real garments. `scale` is in points per sprite pixel. */
export const LookPreview: React.FC<{ look: Look; scale: number }> = ({ look, scale }) => (
  <View
    {...getImageAccessibilityProps(
      look.items.map(({ name }) => name).join(', ') || getLookName(look),
    )}
  >
    <SketchPaper style={[styles.paper, { height: SPRITE_HEIGHT * scale + 2 * VERTICAL_PADDING }]}>
      <View style={[styles.figure, { width: FIGURE_WIDTH * scale }]}>
        <LookSprite look={look} scale={scale} />
      </View>
      {look.items.length > 0 && <OutfitCollage items={look.items} style={styles.collage} />}
    </SketchPaper>
  </View>
);

const styles = StyleSheet.create({
  paper: { flexDirection: 'row', gap: 4, paddingLeft: 4, paddingRight: 10 },
  figure: { alignItems: 'center' },
  collage: { flex: 1, maxWidth: 180, height: '76%', maxHeight: 196, marginTop: 16 },
});
