import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import React, { useMemo } from 'react';
import { useDeletionStatus, useIsDeletingAccount } from '../hooks/account/useAccountDeletion';
import { useAccountStatus } from '../hooks/useAccount';
import { AccountLoadingScreen } from '../screens/account/AccountLoadingScreen';
import { ChooseIdScreen } from '../screens/account/ChooseIdScreen';
import { DeletionStatusScreen } from '../screens/account/DeletionStatusScreen';
import { useTheme } from '../utils/theme';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

const SignedInNavigator: React.FC = () => {
  const { status } = useAccountStatus();
  const isDeletingAccount = useIsDeletingAccount();
  if (status === 'ready') return <MainNavigator />;
  if (status !== 'missing') return <AccountLoadingScreen />;
  return isDeletingAccount ? <DeletionStatusScreen /> : <ChooseIdScreen />;
};

const SignedOutNavigator: React.FC = () => {
  const { isErasing, hasFinished } = useDeletionStatus();
  return isErasing || hasFinished ? <DeletionStatusScreen /> : <OnboardingNavigator />;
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
