import type { HapticKind } from '../types/haptics';

export interface Haptics {
  /** Does nothing on a device without a vibrator. */
  playEffect: (kind: HapticKind) => void;
}
