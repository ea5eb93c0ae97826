import {useEffect} from 'react';

import {useServices} from '../context/ServicesProvider';
import {useAppSelector} from '../store/hooks';
import {selectIsSosInUse} from '../store/liveUpdates/liveUpdateSelectors';
import {selectIsLocked} from '../store/lock/lockSlice';
import type {RootState} from '../store/rootReducer';
import {selectMemberships, selectProfile} from '../store/selectors';

const PROMPT_MARKER_KEY = 'hasRequestedNotificationPermission';

const selectCanPrompt = (state: RootState): boolean =>
  (selectMemberships(state) ?? []).some(
    ({status}) => status === 'pending' || status === 'approved',
  ) &&
  // Until the profile is loaded, an SOS that was raised on another phone is unknown.
  selectProfile(state) !== undefined &&
  !selectIsSosInUse(state) &&
  !selectIsLocked(state);

/** Requests the permission once per installation, as soon as a spa can send the therapist news. */
export const NotificationPermissionPrompt = () => {
  const {permissions, storage} = useServices();
  const canPrompt = useAppSelector(selectCanPrompt);

  useEffect(() => {
    const requestPermissionOnce = async (): Promise<void> => {
      if (!(await storage.getItem(PROMPT_MARKER_KEY))) {
        await permissions.requestPermission('notifications');
        await storage.setItem(PROMPT_MARKER_KEY, 'true');
      }
    };
    if (canPrompt) {
      requestPermissionOnce();
    }
  }, [canPrompt, permissions, storage]);

  return null;
};
