import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(kind: HapticKind): void {
  // The call rejects on a device without a vibrator, which must not fail the user's action.
  HAPTIC_EFFECTS[kind]().catch(() => undefined);
}
