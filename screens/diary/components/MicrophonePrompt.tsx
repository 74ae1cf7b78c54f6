import { useEffect } from 'react';
import type { Permission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';

/** Asks for the microphone when it mounts, so that no system prompt interrupts a recording. */
export function MicrophonePrompt({
  requestPermission,
}: Pick<Permission, 'requestPermission'>): null {
  const { reportError } = useServices();
  useEffect(() => {
    requestPermission().catch(reportError);
  }, [requestPermission, reportError]);
  return null;
}
