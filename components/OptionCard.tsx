import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme, Tone } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface OptionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  tone?: Tone;
  /** Shown beside the title. */
  badge?: React.ReactNode;
  isDisabled?: boolean;
}

export const OptionCard: React.FC<OptionCardProps> = ({
  icon,
  title,
  subtitle,
  onPress,
  tone,
  badge,
  isDisabled,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Card
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.card, isDisabled && styles.disabled]}
    >
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="headline">{title}</AppText>
          {badge}
        </View>
        <AppText variant="footnote" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={20} color="textSecondary" />
    </Card>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    disabled: { opacity: 0.5 },
    texts: { flex: 1, gap: 2 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
  });
