import React from 'react';
import { HelpScreen } from '../../screens/HelpScreen';
import { LegalScreen } from '../../screens/LegalScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { RootStack } from '../rootStack';

export const accountRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="Help" component={HelpScreen} />
    <RootStack.Screen name="Legal" component={LegalScreen} />
  </>
);
