import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import {
  ClosedAccountScreen,
  type ClosedAccountScreenProps,
} from '../screens/account/ClosedAccountScreen';
import { ExportDataScreen } from '../screens/account/ExportDataScreen';

const Stack = createNativeStackNavigator<{ ClosedAccount: undefined; ExportData: undefined }>();

export const ClosedAccountNavigator: React.FC<ClosedAccountScreenProps> = (props) => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="ClosedAccount">{() => <ClosedAccountScreen {...props} />}</Stack.Screen>
    <Stack.Screen name="ExportData" component={ExportDataScreen} />
  </Stack.Navigator>
);
