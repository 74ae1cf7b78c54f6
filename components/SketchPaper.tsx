import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';

const CELL_SIZE = 18;
/** Covers the largest stage. */
const LINE_COUNT = 50;
const LINE_LENGTH = CELL_SIZE * LINE_COUNT;
const GRID_PATH = Array.from({ length: LINE_COUNT }, (_, index) => {
  const offset = (index + 0.5) * CELL_SIZE + 0.5;
  return `M${offset} 0v${LINE_LENGTH}M0 ${offset}h${LINE_LENGTH}`;
}).join('');

interface SketchPaperProps {
  /** Sets the size. The content is centred and clipped. */
  style?: StyleProp<ViewStyle>;
  children?: React.ReactNode;
}

/** The grid paper behind a sketch or a collage. It stays light in the dark theme. */
export const SketchPaper: React.FC<SketchPaperProps> = ({ style, children }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.paper, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Path d={GRID_PATH} stroke={colors.sketchGrid} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    paper: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.tile,
      backgroundColor: colors.sketchPaper,
    },
  });
