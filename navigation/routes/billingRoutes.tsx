import React from 'react';
import { PlanScreen } from '../../screens/billing/PlanScreen';
import { TokenHistoryScreen } from '../../screens/billing/TokenHistoryScreen';
import { RootStack, SLIDE_UP_OPTIONS } from '../rootStack';

export const billingRoutes = (
  <>
    <RootStack.Screen name="Plan" component={PlanScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen name="TokenHistory" component={TokenHistoryScreen} />
  </>
);
