import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/Illustration';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

const CARD_HEIGHT = 136;
const LONG_HANDLE_LENGTH = 11;

interface HandlePreviewProps {
  handle: string;
}

export const HandlePreview: React.FC<HandlePreviewProps> = ({ handle }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.mascot}>
        <Illustration name="mascot-wave" scale={2} />
      </View>
      <View style={styles.greeting}>
        <AppText color="onTile">Hello, I’m</AppText>
        <AppText variant={handle.length > LONG_HANDLE_LENGTH ? 'label' : 'title'} color="onTile">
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
