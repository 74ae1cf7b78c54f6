import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTileColor } from '../../components/OutfitTile';
import { SketchPaper } from '../../components/SketchPaper';
import { SpriteView } from '../../components/SpriteView';
import { useItemLookup } from '../../hooks/useRecords';
import type { Outfit } from '../../types/records';
import { useTheme } from '../../utils/theme';
import { OutfitCollage } from './OutfitCollage';

interface OutfitPictureProps {
  outfit: Outfit;
  /** Points per pixel of the 64 × 96 sprite. A collage fills the tile at any scale. */
  scale: number;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
  /** Overlays. */
  children?: React.ReactNode;
}

/** A tile of any outfit: its sprite on a pastel color, or a combination's collage on grid paper. */
export const OutfitPicture: React.FC<OutfitPictureProps> = ({ outfit, scale, style, children }) => {
  const { colors, radii } = useTheme();
  const findItems = useItemLookup();

  if (!outfit.spriteConfig) {
    return (
      <SketchPaper style={style}>
        <OutfitCollage items={findItems(outfit.itemIds)} style={styles.collage} />
        {children}
      </SketchPaper>
    );
  }
  const backgroundColor = colors[getTileColor(outfit.id)];
  return (
    <View style={[styles.tile, { backgroundColor, borderRadius: radii.tile }, style]}>
      {/* The key stops a recycled tile from showing its previous outfit while this one is drawn. */}
      <SpriteView key={outfit.id} config={outfit.spriteConfig} scale={scale} isDeferred />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  collage: { position: 'absolute', top: '7%', right: '6%', bottom: '7%', left: '6%' },
});
