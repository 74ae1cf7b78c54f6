import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../services/Permissions';
import { useIsAppInForeground } from './useIsAppInForeground';
import { useServices } from './useServices';

export interface Permission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  /** Shows the system prompt unless the permission is granted. Its identity is stable. */
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** Reads the status again when the app returns to the foreground, such as from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, reportError } = useServices();
  const isAppInForeground = useIsAppInForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isAppInForeground) permissions.getStatus(name).then(setStatus, reportError);
  }, [isAppInForeground, name, permissions, reportError]);

  const requestPermission = useCallback(async () => {
    // On Android even a redundant request can send the app to the background for a moment.
    const isGranted = (await permissions.getStatus(name)) === 'granted';
    const newStatus = isGranted ? 'granted' : await permissions.requestPermission(name);
    setStatus(newStatus);
    return newStatus;
  }, [name, permissions]);

  const openSettings = (): void => void permissions.openSettings().catch(reportError);

  return { status, requestPermission, openSettings };
}
