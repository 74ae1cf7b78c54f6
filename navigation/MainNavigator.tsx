import React from 'react';
import { AiGateSheets } from '../screens/components/ai/AiGateSheets';
import { BillingBackground } from '../screens/components/billing/BillingBackground';
import { SocialBackground } from '../screens/components/social/SocialBackground';
import { RootStack } from './rootStack';
import { accountRoutes } from './routes/accountRoutes';
import { billingRoutes } from './routes/billingRoutes';
import { closetRoutes } from './routes/closetRoutes';
import { diaryRoutes } from './routes/diaryRoutes';
import { dressUpRoutes } from './routes/dressUpRoutes';
import { socialRoutes } from './routes/socialRoutes';
import { stickerRoutes } from './routes/stickerRoutes';
import { TabNavigator } from './TabNavigator';

export const MainNavigator: React.FC = () => (
  <>
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {closetRoutes}
      {dressUpRoutes}
      {diaryRoutes}
      {socialRoutes}
      {billingRoutes}
      {stickerRoutes}
      {accountRoutes}
    </RootStack.Navigator>
    <AiGateSheets />
    <BillingBackground />
    <SocialBackground />
  </>
);
