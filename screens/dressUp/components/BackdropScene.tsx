import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Backdrop } from '../../../common/scenes/backdrops';
import { STANDING_POINT } from '../../../common/scenes/sceneConfig';
import { BackdropView } from '../../../components/BackdropView';
import { SPRITE_ORIGIN, SPRITE_SHADOW } from '../../../utils/dressUp/outfitExport';

interface BackdropSceneProps {
  backdrop: Backdrop;
  /** Points per art pixel, in whole device pixels. */
  scale: number;
  style?: StyleProp<ViewStyle>;
  /** A full-size sprite at `scale`. */
  children: React.ReactNode;
}

/** A sprite on its shadow in front of a backdrop, placed as in a shared picture. */
export const BackdropScene: React.FC<BackdropSceneProps> = ({
  backdrop,
  scale,
  style,
  children,
}) => {
  const { radiusX, radiusY } = SPRITE_SHADOW;
  const shadowLayout = {
    left: (STANDING_POINT.x - radiusX) * scale,
    top: (STANDING_POINT.y - radiusY) * scale,
    width: 2 * radiusX * scale,
    height: 2 * radiusY * scale,
  };
  return (
    <View style={style}>
      <BackdropView backdrop={backdrop} scale={scale} />
      <View style={[styles.shadow, shadowLayout]} />
      <View
        style={[styles.sprite, { left: SPRITE_ORIGIN.x * scale, top: SPRITE_ORIGIN.y * scale }]}
      >
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    borderRadius: '50%',
    backgroundColor: 'black',
    opacity: SPRITE_SHADOW.opacity,
  },
  sprite: { position: 'absolute' },
});
