import React from 'react';
import { useBackgroundGrantToast } from '../hooks/billing/useGrantToast';
import { useSignUpInvite } from '../hooks/billing/useInvitations';
import { usePushBanners } from '../hooks/social/usePushBanners';
import { useRefusedSnapToast } from '../hooks/social/useRefusedSnapToast';
import { PasswordRemovalSheet } from '../screens/account/components/PasswordRemovalSheet';
import { AiGateSheets } from '../screens/aiJobs/components/AiGateSheets';
import { InterruptedPickSheet } from '../screens/components/InterruptedPickSheet';
import { PhotoCameraScreen } from '../screens/PhotoCameraScreen';
import { FriendLinkSheet } from '../screens/social/components/FriendLinkSheet';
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

export const MainNavigator: React.FC = () => {
  useBackgroundGrantToast();
  useSignUpInvite();
  useRefusedSnapToast();
  usePushBanners();

  return (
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
      <FriendLinkSheet />
      <InterruptedPickSheet />
      <PasswordRemovalSheet />
    </>
  );
};
