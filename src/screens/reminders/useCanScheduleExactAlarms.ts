import {useEffect, useState} from 'react';

import {useServices} from '../../context/ServicesProvider';
import {addForegroundListener} from '../../utils/appState';

/** True until the first check has finished. Checks again after a visit to the phone's Settings. */
export const useCanScheduleExactAlarms = (): boolean => {
  const {notifications} = useServices();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    const checkPermission = async (): Promise<void> =>
      setIsAllowed(await notifications.canScheduleExactAlarms());
    checkPermission();
    return addForegroundListener(checkPermission);
  }, [notifications]);

  return isAllowed;
};
