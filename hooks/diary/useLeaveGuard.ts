import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../useAppNavigation';

export interface LeaveGuard {
  /** True after the user tried to go back, until `stay` or `leave`. */
  isConfirming: boolean;
  stay: () => void;
  /** Runs `navigate`, by default going back, without a confirmation. */
  leave: (navigate?: () => void) => void;
}

/** Intercepts the back button and gesture while the screen has the focus. */
export function useLeaveGuard(): LeaveGuard {
  const navigation = useAppNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(useIsFocused(), ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setIsConfirming(true);
  });

  return {
    isConfirming,
    stay: () => setIsConfirming(false),
    leave(navigate = () => navigation.goBack()) {
      isLeaveAllowedRef.current = true;
      setIsConfirming(false);
      navigate();
    },
  };
}
