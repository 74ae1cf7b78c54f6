import { useEffect, useState } from 'react';
import { checkPasswordRemoval, dismissPasswordRemoval } from '../../stores/account/emailAddress';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

export function usePasswordRemovalNotice(): { isVisible: boolean; dismissNotice: () => void } {
  const session = useSession();
  const { reportError } = session.services;
  const { hadPassword } = useAccount().account;
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (hadPassword && isOnline) checkPasswordRemoval(session).then(setIsVisible, reportError);
  }, [session, reportError, hadPassword, isOnline]);

  return {
    isVisible,
    dismissNotice() {
      setIsVisible(false);
      dismissPasswordRemoval(session).catch(reportError);
    },
  };
}
