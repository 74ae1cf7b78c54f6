import React from 'react';
import { AvatarBuilderScreen } from '../../screens/AvatarBuilderScreen';
import { AvatarJobScreen } from '../../screens/AvatarJobScreen';
import { AvatarScreen } from '../../screens/AvatarScreen';
import { DressUpJobScreen } from '../../screens/DressUpJobScreen';
import { PixelLookScreen } from '../../screens/PixelLookScreen';
import { getJobScreenId, JOB_SCREEN_OPTIONS, RootStack } from '../rootStack';

export const dressUpRoutes = (
  <>
    <RootStack.Screen
      name="DressUpJob"
      component={DressUpJobScreen}
      options={JOB_SCREEN_OPTIONS}
      getId={getJobScreenId}
    />
    <RootStack.Screen name="Avatar" component={AvatarScreen} />
    <RootStack.Screen name="AvatarBuilder" component={AvatarBuilderScreen} />
    <RootStack.Screen
      name="AvatarJob"
      component={AvatarJobScreen}
      options={JOB_SCREEN_OPTIONS}
      getId={getJobScreenId}
    />
    <RootStack.Screen name="PixelLook" component={PixelLookScreen} />
  </>
);
