import {useServices} from '../../context/ServicesProvider';
import {usePermission} from '../../hooks/usePermission';
import type {PermissionStatus} from '../../services/Permissions';

interface LocationPermission {
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens Settings when no prompt can change the permission. */
  changePermission: () => Promise<unknown>;
}

export const useLocationPermission = (): LocationPermission => {
  const {permissions} = useServices();
  const {status, requestPermission} = usePermission('location');
  return {
    status,
    changePermission: () =>
      status === 'denied' ? requestPermission() : permissions.openSettings(),
  };
};
