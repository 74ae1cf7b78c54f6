import { useCallback, useRef } from 'react';
import { usePermission, type Permission } from '../usePermission';
import { useServices } from '../useServices';

interface Microphone extends Pick<Permission, 'status' | 'openSettings'> {
  /** Shows the system prompt if the system allows one, at most once per visit to the camera. */
  requestOnce: () => void;
}

export function useMicrophone(): Microphone {
  const { reportError } = useServices();
  const { status, requestPermission, openSettings } = usePermission('microphone');
  const hasRequested = useRef(false);
  const requestOnce = useCallback(() => {
    if (hasRequested.current || (status !== 'undetermined' && status !== 'requestable')) return;
    hasRequested.current = true;
    requestPermission().catch(reportError);
  }, [status, requestPermission, reportError]);
  return { status, openSettings, requestOnce };
}
