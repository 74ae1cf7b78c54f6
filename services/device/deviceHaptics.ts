import * as ExpoHaptics from 'expo-haptics';
import type { HapticKind } from '../../types/haptics';
import type { Haptics } from '../Haptics';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  light: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  medium: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playEffect(kind) {
    // The call rejects on a device without a vibrator, which must not fail the user's action.
    HAPTIC_EFFECTS[kind]().catch(() => undefined);
  },
};
