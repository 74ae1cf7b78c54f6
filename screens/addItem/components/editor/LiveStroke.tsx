import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { formatPath, type BrushMode, type Point } from '../../../../utils/addItem/editor/strokes';
import type { ImageSize } from '../../../../utils/fitImageSize';
import { useTheme } from '../../../../utils/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LiveStrokeProps {
  /** From the centre of the canvas. */
  points: SharedValue<Point[]>;
  mode: BrushMode;
  brushSize: number;
  canvasSize: ImageSize;
}

/** Highlights the stroke in progress, so that the masked picture is redrawn only once a stroke. */
export const LiveStroke: React.FC<LiveStrokeProps> = ({ points, mode, brushSize, canvasSize }) => {
  const { colors, radii } = useTheme();
  const { width, height } = canvasSize;
  const pathProps = useAnimatedProps(() => ({ d: formatPath(points.get()) }));
  const cursorStyle = useAnimatedStyle(() => {
    const point = points.get().at(-1);
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  return (
    <View style={styles.overlay}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <AnimatedPath
          animatedProps={pathProps}
          fill="none"
          stroke={mode === 'erase' ? colors.like : colors.primary}
          strokeOpacity={0.5}
          strokeWidth={brushSize}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View
        style={[
          styles.cursor,
          { width: brushSize, height: brushSize },
          { borderRadius: radii.pill, borderColor: colors.onTile },
          cursorStyle,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  cursor: { position: 'absolute', borderWidth: 1.5 },
});
