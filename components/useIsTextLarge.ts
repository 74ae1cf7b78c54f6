import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '../constants/theme';

/** True at the text sizes at which side-by-side texts no longer fit on one line. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
