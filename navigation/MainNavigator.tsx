import React from 'react';
import { AiGateSheets } from '../screens/aiJobs/components/AiGateSheets';
import { BillingBackground } from '../screens/billing/components/BillingBackground';
import { PhotoCameraScreen } from '../screens/PhotoCameraScreen';
import { SocialBackground } from '../screens/social/components/SocialBackground';
import { RootStack, SLIDE_UP_OPTIONS } from './rootStack';
import { accountRoutes } from './routes/accountRoutes';
import { addItemRoutes } from './routes/addItemRoutes';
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
      <RootStack.Screen
        name="PhotoCamera"
        component={PhotoCameraScreen}
        options={SLIDE_UP_OPTIONS}
      />
      {closetRoutes}
      {addItemRoutes}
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
