import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import React, { useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { APP_FONTS } from './components/appFonts';
import { HapticsContext } from './components/HapticsContext';
import { SheetHost } from './components/SheetHost';
import { useAppColorScheme } from './hooks/account/useAppearance';
import { AppStoresContext, useCreatedAppStores } from './hooks/account/useAppStores';
import { useAuthSession } from './hooks/useAuthSession';
import { ServicesContext } from './hooks/useServices';
import { SessionContext } from './hooks/useSession';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/account/components/CrashBoundary';
import { ToastHost } from './screens/components/ToastHost';
import type { Services } from './services/Services';
import { setRegionalFormats } from './utils/regionalFormats';
import { ThemeProvider } from './utils/theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export const App: React.FC<AppProps> = ({ services }) => {
  // Set before the first render of any screen. A changed region applies from the next launch.
  useState(() => setRegionalFormats(services.region.getSettings()));
  const appStores = useCreatedAppStores(services);
  const colorScheme = useAppColorScheme(appStores.appearance);
  const [areFontsLoaded, fontError] = useFonts(APP_FONTS);
  const { isRestored, session } = useAuthSession(services);
  const isReady = isRestored && colorScheme !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider colorScheme={colorScheme}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <ServicesContext value={services}>
            <HapticsContext value={services.haptics.playEffect}>
              <AppStoresContext value={appStores}>
                {/* The key discards every screen, sheet and toast of the previous user. */}
                <SessionContext key={session?.user.uid} value={session}>
                  <CrashBoundary onError={services.reportError}>
                    <ToastHost>
                      <SheetHost>
                        <RootNavigator isSignedIn={session !== null} />
                      </SheetHost>
                    </ToastHost>
                  </CrashBoundary>
                </SessionContext>
              </AppStoresContext>
            </HapticsContext>
          </ServicesContext>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
};
