import {useEffect, useState} from 'react';

import {useServices} from '../context/ServicesProvider';
import type {PermissionName, PermissionStatus} from '../services/Permissions';
import {addForegroundListener} from '../utils/appState';

interface PermissionState {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Tracks a permission, also across a visit to the phone's Settings. */
export const usePermission = (name: PermissionName): PermissionState => {
  const {permissions} = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const checkStatus = async (): Promise<void> => {
      const checkedStatus = await permissions.checkPermission(name);
      // A check on Android cannot tell `blocked` from `denied`, so a request's result stands.
      setStatus(current =>
        current === 'blocked' && checkedStatus === 'denied'
          ? current
          : checkedStatus,
      );
    };
    checkStatus();
    return addForegroundListener(checkStatus);
  }, [name, permissions]);

  const requestPermission = async (): Promise<PermissionStatus> => {
    const requestedStatus = await permissions.requestPermission(name);
    setStatus(requestedStatus);
    return requestedStatus;
  };

  return {status, requestPermission};
};
