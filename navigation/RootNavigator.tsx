import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import React, { useMemo } from 'react';
import { useAccountStatus } from '../hooks/useAccount';
import { AccountLoadingScreen } from '../screens/AccountLoadingScreen';
import { ChooseIdScreen } from '../screens/ChooseIdScreen';
import { useTheme } from '../utils/theme';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

const DOCUMENT_TITLE = { formatter: () => 'Pixdrobe' };

const SignedInNavigator: React.FC = () => {
  const { status } = useAccountStatus();
  if (status === 'ready') return <MainNavigator />;
  return status === 'missing' ? <ChooseIdScreen /> : <AccountLoadingScreen />;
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
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      {isSignedIn ? <SignedInNavigator /> : <OnboardingNavigator />}
    </NavigationContainer>
  );
};
