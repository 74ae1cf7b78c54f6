import { Image } from 'expo-image';
import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { APP_ICON_IMAGE } from '../../../constants/illustrations';
import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../utils/theme';

/** Below this window height, the icon would push the password field behind the keyboard. */
const MIN_ICON_WINDOW_HEIGHT = 700;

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
  const isIconVisible = useWindowDimensions().height >= MIN_ICON_WINDOW_HEIGHT && hasAppIcon;
  return (
    <View style={styles.container}>
      {isIconVisible && <Image source={APP_ICON_IMAGE} alt="Pixdrobe" style={styles.appIcon} />}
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
