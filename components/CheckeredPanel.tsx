import React, { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../utils/theme';

/** A panel whose checkerboard shows through the transparent parts of an image. */
export const CheckeredPanel: React.FC<ViewProps> = ({ style, children, ...viewProps }) => {
  const { colors, radii } = useTheme();
  const patternId = useId();
  return (
    <View
      {...viewProps}
      style={[styles.panel, { borderRadius: radii.card, backgroundColor: colors.tileLilac }, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={patternId} width={24} height={24} patternUnits="userSpaceOnUse">
              <Path d="M0 0h12v12h-12zM12 12h12v12h-12z" fill={colors.ai} fillOpacity={0.1} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
});
