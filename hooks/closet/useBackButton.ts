import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While the screen is focused, Android's back button calls `onPress` instead of navigating. Memoize
 * `onPress`: the latest subscription runs first, so a new one would precede an open sheet's.
 */
export function useBackButton(onPress: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onPress || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}
