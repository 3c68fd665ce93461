import { useEffect, useState } from 'react';
import { useServices } from '../../libs/hooks/useAppStore';
import { ignoreError } from '../../libs/utils/ignoreError';
import type { PermissionStatus } from '../../services/permissionStatus';

/** Asks on mount, and reads the permission again when the user returns from system settings. */
export function useCameraPermission(): PermissionStatus {
  const { appState, camera } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  useEffect(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
    return appState.onChange(status => {
      if (status === 'active') {
        camera
          .getPermission()
          .then(current => current === 'granted' && setPermission(current), ignoreError);
      }
    });
  }, [appState, camera]);
  return permission;
}
