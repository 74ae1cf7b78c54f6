import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { ColorScheme } from '../../constants/theme';
import type { Appearance, AppearanceStore } from '../../stores/account/appearanceStore';
import { useAsyncAction } from '../useAsyncAction';
import { useAppStores } from './useAppStores';

export type { Appearance };

/** Returns the color scheme to draw with; null until the user's choice is loaded. */
export function useAppColorScheme(appearanceStore: AppearanceStore): ColorScheme | null {
  const { appearance } = useStore(appearanceStore);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemColorScheme : appearance;
}

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const store = useAppStores().appearance;
  const save = useAsyncAction((appearance: Appearance) => store.saveAppearance(appearance));
  return [useStore(store).appearance ?? 'system', save.runAction];
}
