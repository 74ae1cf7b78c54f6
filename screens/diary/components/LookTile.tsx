import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTileColor } from '../../../components/OutfitTile';
import { SketchPaper } from '../../../components/SketchPaper';
import { getLookSpriteConfig, type Look } from '../../../utils/diary/dayLooks';
import { useTheme } from '../../../utils/theme';
import { OutfitCollage } from '../../components/OutfitCollage';
import { LookSprite } from './LookSprite';

interface LookTileProps {
  look: Look;
  /** Points per sprite pixel. */
  scale: number;
  /** Shows the cut-outs in place of a sketch. A generated outfit always shows its sprite. */
  isCollage?: boolean;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export const LookTile: React.FC<LookTileProps> = ({ look, scale, isCollage = false, style }) => {
  const { colors, radii } = useTheme();
  const sprite = <LookSprite isDeferred look={look} scale={scale} style={styles.sprite} />;
  if (!look.outfit || !getLookSpriteConfig(look)) {
    return (
      <SketchPaper style={[styles.tile, style]}>
        {isCollage ? <OutfitCollage items={look.items} style={styles.collage} /> : sprite}
      </SketchPaper>
    );
  }
  const backgroundColor = colors[getTileColor(look.outfit.id)];
  return (
    <View style={[styles.tile, { backgroundColor, borderRadius: radii.tile }, style]}>
      {sprite}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'flex-start', overflow: 'hidden' },
  // Automatic margins centre a sprite that fits, and crop the feet of one that does not.
  sprite: { marginVertical: 'auto' },
  collage: { position: 'absolute', inset: 6 },
});
