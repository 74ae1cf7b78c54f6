import React from 'react';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { ExportDataScreen } from '../../screens/account/ExportDataScreen';
import { HelpScreen } from '../../screens/account/HelpScreen';
import { LegalScreen } from '../../screens/account/LegalScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { RestoreBackupScreen } from '../../screens/account/RestoreBackupScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { RootStack } from '../rootStack';

export const accountRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="Help" component={HelpScreen} />
    <RootStack.Screen name="Legal" component={LegalScreen} />
    <RootStack.Screen name="ExportData" component={ExportDataScreen} />
    <RootStack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
