import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { TextVariant, Theme } from '../constants/theme';
import { useThemedStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface SectionHeaderProps {
  title: string;
  /** Secondary text on the right. */
  detail?: string;
  /** A link on the right. */
  action?: { label: string; onPress: () => void };
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export const SectionHeader: React.FC<SectionHeaderProps> = ({
  title,
  detail,
  action,
  variant = 'headline',
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    title: { flexShrink: 1 },
    action: { marginRight: -spacing.sm },
  });
