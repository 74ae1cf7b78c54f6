import React from 'react';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { ExportDataScreen } from '../../screens/ExportDataScreen';
import { HelpScreen } from '../../screens/HelpScreen';
import { LegalScreen } from '../../screens/LegalScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { RestoreBackupScreen } from '../../screens/RestoreBackupScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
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
