import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { COMPACT_FONT_SCALE_LIMIT, THEMES } from '../../../constants/theme';
import { ThemeProvider } from '../../../utils/theme';

interface CameraFrameProps {
  preview: React.ReactNode;
  /** Covers the preview and receives no touches. */
  overlay: React.ReactNode;
  /** A row over the top of the preview. */
  topControls: React.ReactNode;
  /** A centred column under the preview. */
  bottomControls: React.ReactNode;
  hint?: string;
  /** The last row, under the hint. */
  shutterRow: React.ReactNode;
}

/** The camera's geometry. It and its slots use the dark theme in both color schemes. */
export const CameraFrame: React.FC<CameraFrameProps> = ({
  preview,
  overlay,
  topControls,
  bottomControls,
  hint,
  shutterRow,
}) => (
  <ThemeProvider colorScheme="dark">
    <Screen isPadded={false}>
      <View style={styles.viewfinder}>
        {preview}
        <View style={styles.overlay}>{overlay}</View>
        <View style={styles.topControls}>{topControls}</View>
      </View>
      <View style={styles.bottomControls}>
        {bottomControls}
        {hint ? (
          <AppText
            variant="footnote"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {hint}
          </AppText>
        ) : null}
        {shutterRow}
      </View>
    </Screen>
  </ThemeProvider>
);

const { colors, radii, spacing } = THEMES.dark;

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  topControls: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bottomControls: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
