import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParams } from '../types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParams>();

/** For a screen with a close button. A native modal would cover the sheets, so it stays a card. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  // From iOS 26, a rightward drag anywhere would close the screen, even during a recording.
  fullScreenGestureEnabled: false,
};

/** For a job's screen, which handles leaving itself. */
export const JOB_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};

/** Gives each job its own instance of a job screen. */
export function getJobScreenId({ params }: { params: { jobId: string } }): string {
  return params.jobId;
}
