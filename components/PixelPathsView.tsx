import React, { useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PixelPath } from '../common/sprite/pixelPaths';
import { getImageAccessibilityProps } from './imageAccessibility';
import { snapToDevicePixels } from './pixelScale';

interface PixelPathsViewProps {
  paths: readonly PixelPath[];
  /** The size of the art, in art pixels. */
  width: number;
  height: number;
  /** Points per art pixel, snapped to whole device pixels. */
  scale: number;
  /** The accessible name. Without it the art is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Draws the result of `convertToPixelPaths` with sharp edges. */
export const PixelPathsView: React.FC<PixelPathsViewProps> = ({
  paths,
  width,
  height,
  scale,
  label,
  style,
}) => {
  const pixelSize = snapToDevicePixels(scale);
  const size = { width: width * pixelSize, height: height * pixelSize };
  const pathElements = useMemo(
    () => paths.map(({ color, path }) => <Path key={color} d={path} fill={color} />),
    [paths],
  );
  return (
    <View {...getImageAccessibilityProps(label)} style={[size, style]}>
      <Svg {...size} viewBox={`0 0 ${width} ${height}`}>
        {pathElements}
      </Svg>
    </View>
  );
};
