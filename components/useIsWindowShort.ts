import { useWindowDimensions } from 'react-native';

export const SHORT_WINDOW_HEIGHT = 700;

/** True on small phones, where pictures shrink to leave space for the controls. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
