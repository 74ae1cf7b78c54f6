import React, { type Dispatch } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getImageAccessibilityProps } from '../../../components/imageAccessibility';
import type { ImageSize } from '../../../utils/fitImageSize';
import type { EditorAction } from '../../../utils/stickers/editorState';
import {
  describePlacement,
  listPlacementCommands,
} from '../../../utils/stickers/placementCommands';
import {
  getPlacementSize,
  getViewTransform,
  type Placement,
} from '../../../utils/stickers/placementGeometry';
import { StickerArtView } from './StickerArtView';

export interface LivePlacementProps {
  placement: Placement;
  livePlacements: SharedValue<Placement[]>;
  canvas: ImageSize;
  dispatch: Dispatch<EditorAction>;
}

export const PlacedSticker: React.FC<LivePlacementProps> = ({
  placement,
  livePlacements,
  canvas,
  dispatch,
}) => {
  // The layout is constant, so a gesture changes the transform only.
  const viewSize = getPlacementSize({ size: 1, aspectRatio: placement.aspectRatio }, canvas);
  const animatedStyle = useAnimatedStyle(() => {
    const livePlacement = livePlacements.get().find(({ id }) => id === placement.id) ?? placement;
    return { transform: getViewTransform(livePlacement, viewSize, canvas) };
  });

  const commands = listPlacementCommands(placement);
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const command = commands.find(({ label }) => label === nativeEvent.actionName);
    dispatch(command?.action ?? { type: 'select', id: placement.id });
  };

  return (
    <Animated.View
      {...getImageAccessibilityProps(`${placement.label}, ${describePlacement(placement)}`)}
      accessibilityActions={[
        { name: 'activate', label: 'Select' },
        ...commands.map(({ label }) => ({ name: label, label })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.sticker, viewSize, animatedStyle]}
    >
      <StickerArtView art={placement.art} size={viewSize} isFlipped={placement.isFlipped} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sticker: { position: 'absolute', top: 0, left: 0 },
});
