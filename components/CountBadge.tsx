import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, type Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. The enclosing control includes the count in its accessible name. */
export const CountBadge: React.FC<CountBadgeProps> = ({ count, style }) => {
  const styles = useThemedStyles(createStyles);
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="micro" color="onFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      minHeight: 18,
      paddingHorizontal: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.destructive,
    },
  });
