import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, TONE_COLORS, type Theme, type Tone } from '../constants/theme';
import { useTheme, useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Badge: React.FC<BadgeProps> = ({ label, tone = 'neutral', icon, style }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="caption"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      minHeight: 24,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.pill,
    },
    label: { fontWeight: '600' },
  });
