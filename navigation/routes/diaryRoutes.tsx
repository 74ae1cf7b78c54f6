import React from 'react';
import { FilmJobScreen } from '../../screens/FilmJobScreen';
import { MonthlyPosterScreen } from '../../screens/MonthlyPosterScreen';
import { SnapCameraScreen } from '../../screens/SnapCameraScreen';
import { SnapDayScreen } from '../../screens/SnapDayScreen';
import { SnapDetailScreen } from '../../screens/SnapDetailScreen';
import { SnapReviewScreen } from '../../screens/SnapReviewScreen';
import { getJobScreenId, JOB_SCREEN_OPTIONS, RootStack, SLIDE_UP_OPTIONS } from '../rootStack';

export const diaryRoutes = (
  <>
    <RootStack.Screen name="SnapCamera" component={SnapCameraScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen
      name="SnapReview"
      component={SnapReviewScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen
      name="FilmJob"
      component={FilmJobScreen}
      options={JOB_SCREEN_OPTIONS}
      getId={getJobScreenId}
    />
    <RootStack.Screen name="SnapDetail" component={SnapDetailScreen} />
    <RootStack.Screen name="SnapDay" component={SnapDayScreen} />
    <RootStack.Screen
      name="MonthlyPoster"
      component={MonthlyPosterScreen}
      options={SLIDE_UP_OPTIONS}
    />
  </>
);
