import React from 'react';
import { FilmJobScreen } from '../../screens/diary/FilmJobScreen';
import { MonthlyPosterScreen } from '../../screens/diary/MonthlyPosterScreen';
import { SnapCameraScreen } from '../../screens/diary/SnapCameraScreen';
import { SnapDetailScreen } from '../../screens/diary/SnapDetailScreen';
import { SnapEditScreen } from '../../screens/diary/SnapEditScreen';
import { SnapReviewScreen } from '../../screens/diary/SnapReviewScreen';
import { TripFormScreen } from '../../screens/diary/TripFormScreen';
import { TripScreen } from '../../screens/diary/TripScreen';
import { TripsScreen } from '../../screens/diary/TripsScreen';
import { WeekPosterScreen } from '../../screens/diary/WeekPosterScreen';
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
    <RootStack.Screen name="SnapEdit" component={SnapEditScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen name="Trips" component={TripsScreen} />
    <RootStack.Screen name="Trip" component={TripScreen} />
    <RootStack.Screen name="TripForm" component={TripFormScreen} options={SLIDE_UP_OPTIONS} />
    <RootStack.Screen
      name="MonthlyPoster"
      component={MonthlyPosterScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <RootStack.Screen name="WeekPoster" component={WeekPosterScreen} options={SLIDE_UP_OPTIONS} />
  </>
);
