import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import type { Theme } from '../../../constants/theme';
import { useDeviceSignIn } from '../../../hooks/account/useDeviceSignIn';
import { useServices } from '../../../hooks/useServices';
import { PROVIDER_LABELS } from '../../../utils/account/providerLabels';
import { useThemedStyles } from '../../../utils/theme';

/** "or", then the phone's own sign-in option. It follows an email form. */
export const DeviceSignInButton: React.FC = () => {
  const styles = useThemedStyles(createStyles);
  const { name, icon } = PROVIDER_LABELS[useServices().deviceSignIn.provider];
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
      <Button
        variant="outline"
        icon={icon}
        label={`Continue with ${name}`}
        isBusy={signIn.isRunning}
        onPress={signIn.run}
      />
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
