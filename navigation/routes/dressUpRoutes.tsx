import React from 'react';
import { AvatarBuilderScreen } from '../../screens/dressUp/AvatarBuilderScreen';
import { AvatarJobScreen } from '../../screens/dressUp/AvatarJobScreen';
import { AvatarScreen } from '../../screens/dressUp/AvatarScreen';
import { DressUpJobScreen } from '../../screens/dressUp/DressUpJobScreen';
import { PixelLookScreen } from '../../screens/dressUp/PixelLookScreen';
import { getJobScreenId, JOB_SCREEN_OPTIONS, RootStack } from '../rootStack';

// From iOS 26 a rightward drag anywhere goes back, which would compete with the builder's sliders.
const BUILDER_OPTIONS = { fullScreenGestureEnabled: false };

export const dressUpRoutes = (
  <>
    <RootStack.Screen
      name="DressUpJob"
      component={DressUpJobScreen}
      options={JOB_SCREEN_OPTIONS}
      getId={getJobScreenId}
    />
    <RootStack.Screen name="Avatar" component={AvatarScreen} options={BUILDER_OPTIONS} />
    <RootStack.Screen
      name="AvatarBuilder"
      component={AvatarBuilderScreen}
      options={BUILDER_OPTIONS}
    />
    <RootStack.Screen
      name="AvatarJob"
      component={AvatarJobScreen}
      options={JOB_SCREEN_OPTIONS}
      getId={getJobScreenId}
    />
    <RootStack.Screen name="PixelLook" component={PixelLookScreen} />
  </>
);
