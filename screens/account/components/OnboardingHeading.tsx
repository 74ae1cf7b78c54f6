import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppImage } from '../../../components/AppImage';
import { AppText } from '../../../components/AppText';
import { APP_ICON_IMAGE } from '../../../constants/illustrations';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';
import { useHasSpaceAboveKeyboard } from './useHasSpaceAboveKeyboard';

interface OnboardingHeadingProps {
  title: string;
  subtitle: string;
  hasAppIcon?: boolean;
}

export const OnboardingHeading: React.FC<OnboardingHeadingProps> = ({
  title,
  subtitle,
  hasAppIcon = true,
}) => {
  const styles = useThemedStyles(createStyles);
  const isIconVisible = useHasSpaceAboveKeyboard() && hasAppIcon;
  return (
    <View style={styles.container}>
      {isIconVisible && <AppImage source={APP_ICON_IMAGE} style={styles.appIcon} />}
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.xs, marginBottom: spacing.md },
    appIcon: { width: 72, height: 72, marginBottom: spacing.md },
  });
