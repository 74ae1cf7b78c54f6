import React, { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DelayedReveal } from '../../components/DelayedReveal';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { Wordmark } from '../../components/Wordmark';
import { useAccountStatus } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../utils/theme';

/** A normal load ends sooner, so it does not flash the sign-out button. */
const SIGN_OUT_BUTTON_DELAY_MS = 3000;

/** Shown from sign-in until the account arrives, on a phone that has no cached copy of it. */
export const AccountLoadingScreen: React.FC = () => {
  const { colors } = useTheme();
  const { auth } = useServices();
  const { status, retryLoad } = useAccountStatus();
  const isOnline = useIsOnline();
  const signOut = useAsyncAction(() => auth.signOut());
  const signOutButton = <Button variant="text" label="Sign out" onPress={signOut.runAction} />;
  const [isLoadSlow, setIsLoadSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsLoadSlow(true), SIGN_OUT_BUTTON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (status === 'loading' && isOnline) {
    return (
      <Screen footer={isLoadSlow && signOutButton}>
        <DelayedReveal label="Opening your closet" style={styles.loading}>
          <Wordmark />
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        </DelayedReveal>
      </Screen>
    );
  }
  return (
    <Screen isScrollable footer={signOutButton}>
      <StateView
        isAlert
        illustration={isOnline ? 'state-failed' : 'state-offline'}
        title={isOnline ? 'We couldn’t open your account' : 'You’re offline'}
        message={
          isOnline
            ? 'Please try again in a moment.'
            : 'Pixdrobe needs a connection the first time you sign in on a phone.'
        }
      >
        <Button variant="secondary" icon="refresh" label="Try again" onPress={retryLoad} />
      </StateView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 24 },
});
