import { createContext } from 'react';
import type { HapticKind } from '../types/haptics';

/** Plays the haptic of a pressed control. `App` provides it, because components import no service. */
export const HapticsContext = createContext<(kind: HapticKind) => void>(() => undefined);
