import React from 'react';
import { FilmJobScreen } from '../../screens/diary/FilmJobScreen';
import { MonthlyPosterScreen } from '../../screens/diary/MonthlyPosterScreen';
import { SnapCameraScreen } from '../../screens/diary/SnapCameraScreen';
import { SnapDayScreen } from '../../screens/diary/SnapDayScreen';
import { SnapDetailScreen } from '../../screens/diary/SnapDetailScreen';
import { SnapReviewScreen } from '../../screens/diary/SnapReviewScreen';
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
