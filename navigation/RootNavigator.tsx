import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import React, { useMemo } from 'react';
import {
  useDeletionStatus,
  useIsAccountDeleted,
  useIsDeletingAccount,
} from '../hooks/account/useAccountDeletion';
import { useDeletedUserSession } from '../hooks/account/useDeletedUserSession';
import { useAccountStatus } from '../hooks/useAccount';
import { SessionContext } from '../hooks/useSession';
import { AccountLoadingScreen } from '../screens/account/AccountLoadingScreen';
import { ChooseIdScreen } from '../screens/account/ChooseIdScreen';
import { DeletionStatusScreen } from '../screens/account/DeletionStatusScreen';
import { useTheme } from '../utils/theme';
import { ClosedAccountNavigator } from './ClosedAccountNavigator';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

const SignedInNavigator: React.FC = () => {
  const { status } = useAccountStatus();
  const isDeletingAccount = useIsDeletingAccount();
  const isAccountDeleted = useIsAccountDeleted();
  if (status === 'ready') return <MainNavigator />;
  if (status !== 'missing') return <AccountLoadingScreen />;
  if (isDeletingAccount) return <DeletionStatusScreen />;
  return isAccountDeleted ? <ClosedAccountNavigator /> : <ChooseIdScreen />;
};

const VisitorNavigator: React.FC = () => {
  const { session, dismissSession } = useDeletedUserSession();
  if (!session) return <OnboardingNavigator />;
  return (
    <SessionContext value={session}>
      <ClosedAccountNavigator onDismiss={dismissSession} />
    </SessionContext>
  );
};

const SignedOutNavigator: React.FC = () => {
  const { isErasing, hasFinished } = useDeletionStatus();
  return isErasing || hasFinished ? <DeletionStatusScreen /> : <VisitorNavigator />;
};

interface RootNavigatorProps {
  isSignedIn: boolean;
}

export const RootNavigator: React.FC<RootNavigatorProps> = ({ isSignedIn }) => {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
};
