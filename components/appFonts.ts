import { PixelifySans_600SemiBold } from '@expo-google-fonts/pixelify-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const WORDMARK_FONT_FAMILY = 'PixelifySans_600SemiBold';

/** The argument of `useFonts`, which the app awaits before its first screen. */
export const APP_FONTS = { ...Ionicons.font, [WORDMARK_FONT_FAMILY]: PixelifySans_600SemiBold };
