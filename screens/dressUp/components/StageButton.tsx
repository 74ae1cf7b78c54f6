import React from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

interface StageButtonProps {
  icon: IconName;
  label: string;
  /** Replaces `label` in the accessible name. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A small square control that floats over the stage. */
export const StageButton: React.FC<StageButtonProps> = ({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color="primaryText" />
      <AppText variant="micro" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </PressableScale>
  );
};

const createStyles = ({ colors, radii, shadow, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      ...shadow,
      minWidth: 56,
      minHeight: 54,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.tile,
      backgroundColor: colors.surface,
    },
  });
