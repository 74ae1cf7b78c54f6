import React from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { PressableScale } from '../../../../components/PressableScale';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  type Theme,
} from '../../../../constants/theme';
import { useThemedStyles } from '../../../../utils/theme';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** Whether the controls of this tool are showing. Undefined for a button that acts at once. */
  isExpanded?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export const ToolButton: React.FC<ToolButtonProps> = ({
  icon,
  label,
  isExpanded,
  isDisabled,
  onPress,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale
      aria-label={label}
      aria-expanded={isExpanded}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isExpanded && styles.expanded, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color="primaryText" />
      <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
    </PressableScale>
  );
};

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      flex: 1,
      minHeight: MIN_TOUCH_TARGET,
      alignItems: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.tile,
    },
    expanded: { backgroundColor: colors.primaryTint },
    disabled: { opacity: 0.35 },
  });
