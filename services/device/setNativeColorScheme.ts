import { Appearance } from 'react-native';
import type { ColorScheme } from '../../constants/theme';

export function setNativeColorScheme(colorScheme: ColorScheme | null): void {
  Appearance.setColorScheme(colorScheme ?? 'unspecified');
}
