import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface LeaveGuard {
  /** True while the user is being asked whether to leave. */
  isAsking: boolean;
  stay: () => void;
  /** Lifts the guard, then runs `navigate`. */
  leave: (navigate: () => void) => void;
}

/** Turns every way of leaving the screen into a question while `isGuarded`. */
export function useLeaveGuard(isGuarded: boolean): LeaveGuard {
  const [isAsking, setIsAsking] = useState(false);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(isGuarded && !exit, () => setIsAsking(true));
  // Navigation waits for the render that lifts usePreventRemove.
  useEffect(() => exit?.navigate(), [exit]);

  return {
    isAsking: isAsking && isGuarded && !exit,
    stay: () => setIsAsking(false),
    leave: (navigate) => setExit({ navigate }),
  };
}
