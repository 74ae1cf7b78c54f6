import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTileColor } from '../../../components/OutfitTile';
import { SpriteView } from '../../../components/SpriteView';
import type { Outfit } from '../../../types/records';
import { useTheme } from '../../../utils/theme';

interface OutfitSpriteTileProps {
  outfit: Outfit;
  /** Points per sprite pixel. */
  scale: number;
  style?: StyleProp<ViewStyle>;
  /** Overlays. */
  children?: React.ReactNode;
}

/** Draws the outfit from its sprite config, which stays crisp at any scale. */
export const OutfitSpriteTile: React.FC<OutfitSpriteTileProps> = ({
  outfit,
  scale,
  style,
  children,
}) => {
  const { colors, radii } = useTheme();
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
});
