import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

export interface LeaveGuard {
  /** True while an attempt to leave awaits the user's answer. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets later navigation through. Call it once the work is saved or discarded. */
  allowLeave: () => void;
}

/** Holds back every way of removing the screen, Android's back button included. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
  };
}
