import React from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import {
  getHandlePosition,
  getPlacementSize,
  getViewTransform,
  type Point,
} from '../../../utils/stickers/placementGeometry';
import { useThemedStyles } from '../../../utils/theme';
import type { LivePlacementProps } from './PlacedSticker';

interface SelectionFrameProps extends LivePlacementProps {
  handleGesture: PanGesture;
}

function getHandleStyle({ x, y }: Point): {
  transform: [{ translateX: number }, { translateY: number }];
} {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** The outline of the selected sticker, with a remove button and a scale-and-rotate handle. */
export const SelectionFrame: React.FC<SelectionFrameProps> = ({
  placement,
  livePlacements,
  canvas,
  dispatch,
  handleGesture,
}) => {
  const styles = useThemedStyles(createStyles);
  const livePlacement = useDerivedValue(
    () => livePlacements.get().find(({ id }) => id === placement.id) ?? placement,
  );
  const frameStyle = useAnimatedStyle(() => {
    const size = getPlacementSize(livePlacement.get(), canvas);
    return { ...size, transform: getViewTransform(livePlacement.get(), size, canvas) };
  });
  const removeButtonStyle = useAnimatedStyle(() =>
    getHandleStyle(getHandlePosition(livePlacement.get(), 'topLeft', canvas)),
  );
  const transformHandleStyle = useAnimatedStyle(() =>
    getHandleStyle(getHandlePosition(livePlacement.get(), 'bottomRight', canvas)),
  );

  return (
    <>
      <Animated.View style={[styles.frame, frameStyle]} />
      <Animated.View style={[styles.handle, removeButtonStyle]}>
        <PressableScale
          aria-label="Remove sticker"
          onPress={() => dispatch({ type: 'remove', id: placement.id })}
          style={styles.touchTarget}
        >
          <View style={styles.disc}>
            <Icon name="close" size={18} color="destructive" />
          </View>
        </PressableScale>
      </Animated.View>
      <GestureDetector gesture={handleGesture}>
        <Animated.View
          aria-hidden
          testID="transform-handle"
          style={[styles.handle, styles.touchTarget, transformHandleStyle]}
        >
          <View style={[styles.disc, styles.mirrored]}>
            <Icon name="resize" size={18} color="primary" />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
};

const createStyles = ({ colors, radii }: Theme) => {
  const boxShadow = `0 0 3px ${colors.scrim}`;
  return StyleSheet.create({
    frame: {
      position: 'absolute',
      top: 0,
      left: 0,
      pointerEvents: 'none',
      borderRadius: radii.thumbnail,
      borderWidth: 2,
      borderColor: colors.onFill,
      boxShadow,
    },
    handle: { position: 'absolute', top: -MIN_TOUCH_TARGET / 2, left: -MIN_TOUCH_TARGET / 2 },
    touchTarget: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disc: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.onFill,
      boxShadow,
    },
    mirrored: { transform: [{ scaleX: -1 }] },
  });
};
