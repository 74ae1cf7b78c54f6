import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_HEIGHT } from '../../../components/useIsWindowShort';

/** False when a picture above a form would push its fields behind the keyboard. */
export function useHasSpaceAboveKeyboard(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= SHORT_WINDOW_HEIGHT;
}
