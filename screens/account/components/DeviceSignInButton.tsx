import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, BUTTON_HEIGHT } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import type { Theme } from '../../../constants/theme';
import { useDeviceSignIn } from '../../../hooks/account/useDeviceSignIn';
import { useServices } from '../../../hooks/useServices';
import { PROVIDER_LABELS } from '../../../utils/account/providerLabels';
import { useTheme, useThemedStyles } from '../../../utils/theme';

/** "or", then the phone's own sign-in option. It follows an email form. */
export const DeviceSignInButton: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const { colorScheme } = useTheme();
  const { provider, Button: ProviderButton } = useServices().deviceSignIn;
  const { name, icon } = PROVIDER_LABELS[provider];
  const signIn = useDeviceSignIn();
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="footnote" color="textSecondary">
          or
        </AppText>
        <View style={styles.line} />
      </View>
      {signIn.errorMessage && <InlineMessage tone="error" message={signIn.errorMessage} />}
      {ProviderButton && !signIn.isRunning ? (
        <ProviderButton
          colorScheme={colorScheme}
          height={BUTTON_HEIGHT}
          onPress={() => signIn.runAction()}
        />
      ) : (
        <Button
          variant="outline"
          icon={icon}
          label={`Continue with ${name}`}
          isBusy={signIn.isRunning}
          onPress={signIn.runAction}
        />
      )}
    </>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    divider: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
  });
