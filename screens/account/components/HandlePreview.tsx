import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/Illustration';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

const CARD_HEIGHT = 136;
/** The part of the window's width that the margins and the mascot take. */
const RESERVED_WIDTH = 180;
/** The width of a wide character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.68;

interface HandlePreviewProps {
  handle: string;
}

export const HandlePreview: React.FC<HandlePreviewProps> = ({ handle }) => {
  const styles = useThemedStyles(createStyles);
  const characterWidth = (useWindowDimensions().width - RESERVED_WIDTH) / (handle.length + 1);
  const fontSize = Math.max(11, Math.min(24, characterWidth / CHARACTER_WIDTH_RATIO));
  return (
    <View style={styles.card}>
      <View style={styles.mascot}>
        <Illustration name="mascot-wave" scale={2} />
      </View>
      <View style={styles.greeting}>
        <AppText color="onTile">Hello, I’m</AppText>
        <AppText variant="title" color="onTile" allowFontScaling={false} style={{ fontSize }}>
          @{handle}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      marginBottom: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.tileLilac,
    },
    mascot: { height: CARD_HEIGHT, alignSelf: 'flex-end', overflow: 'hidden' },
    greeting: { flex: 1 },
  });
