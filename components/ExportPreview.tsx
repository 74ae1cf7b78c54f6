import React from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { THEMES } from '../constants/theme';
import { ThemeProvider } from '../utils/theme';
import { FittedArea } from './FittedArea';
import { getImageAccessibilityProps } from './imageAccessibility';

interface ExportPreviewProps {
  /** The view to capture. */
  viewRef: React.Ref<View>;
  label: string;
  widthPx: number;
  heightPx: number;
  /** Receives the size of one exported pixel, in points. */
  children: (pointsPerPixel: number) => React.ReactNode;
}

/**
 * Shows a picture that is about to be exported, scaled to fit its parent and in the light theme.
 * It is laid out at one device pixel per exported pixel, because Android captures a view at the
 * screen's density.
 */
export const ExportPreview: React.FC<ExportPreviewProps> = ({
  viewRef,
  label,
  widthPx,
  heightPx,
  children,
}) => {
  const pointsPerPixel = 1 / PixelRatio.get();
  const layoutSize = { width: widthPx * pointsPerPixel, height: heightPx * pointsPerPixel };
  return (
    <FittedArea aspectRatio={widthPx / heightPx}>
      {(size) => (
        <View {...getImageAccessibilityProps(label)} style={[styles.frame, size]}>
          <View style={[styles.scaler, { transform: [{ scale: size.width / layoutSize.width }] }]}>
            <View ref={viewRef} collapsable={false} style={[styles.picture, layoutSize]}>
              <ThemeProvider colorScheme="light">{children(pointsPerPixel)}</ThemeProvider>
            </View>
          </View>
        </View>
      )}
    </FittedArea>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: THEMES.light.radii.card },
  scaler: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  picture: { overflow: 'hidden' },
});
