import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_HEIGHT = 700;

/** False when a picture above a form would push its fields behind the keyboard. */
export function useHasSpaceAboveKeyboard(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_WINDOW_HEIGHT;
}
