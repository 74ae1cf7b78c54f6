import React from 'react';
import { DressUpJobScreen } from '../../screens/DressUpJobScreen';
import { getJobScreenId, JOB_SCREEN_OPTIONS, RootStack } from '../rootStack';

export const dressUpRoutes = (
  <>
    <RootStack.Screen
      name="DressUpJob"
      component={DressUpJobScreen}
      options={JOB_SCREEN_OPTIONS}
      getId={getJobScreenId}
    />
  </>
);
