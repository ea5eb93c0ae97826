import {
  getStateFromPath,
  type LinkingOptions,
  useLinkTo,
} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Linking} from 'react-native';

import {useServices} from '../context/ServicesProvider';
import {useAppSelector} from '../store/hooks';
import {selectIsLocked} from '../store/lock/lockSlice';
import {selectHasProfile} from '../store/session/sessionSlice';
import {DEEP_LINK_PREFIX} from '../utils/deepLinks';
import type {RootRoutes} from './routes';

interface PendingLink {
  path: string | undefined;
  clearPath: () => void;
}

export const linking: LinkingOptions<RootRoutes> = {
  // The container would drop a link that arrives while App Lock withholds the navigator, so
  // `PendingLinkOpener` opens links instead.
  enabled: false,
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    initialRouteName: 'MainTabs',
    screens: {
      MainTabs: {screens: {Bookings: 'bookings', Reviews: 'reviews'}},
      BookingDetail: 'bookings/:bookingId',
      MySpas: 'spas',
    },
  },
};

/** The latest unopened link from a notification or from another app. */
export const usePendingLink = (): PendingLink => {
  const {notifications} = useServices();
  const [path, setPath] = useState<string>();

  useEffect(() => {
    const receiveUrl = (url: string | null | undefined): void => {
      if (url?.startsWith(DEEP_LINK_PREFIX)) {
        setPath(url.replace(DEEP_LINK_PREFIX, '/'));
      }
    };
    Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({url}) =>
      receiveUrl(url),
    );
    const removePressListener = notifications.addPressListener(receiveUrl);
    return () => {
      subscription.remove();
      removePressListener();
    };
  }, [notifications]);

  return {path, clearPath: useCallback(() => setPath(undefined), [])};
};

/** Opens the link once the app is unlocked. It must be mounted together with the navigator. */
export const PendingLinkOpener = ({path, clearPath}: PendingLink) => {
  const linkTo = useLinkTo();
  const isLocked = useAppSelector(selectIsLocked);
  const hasProfile = useAppSelector(selectHasProfile);

  useEffect(() => {
    if (!path || isLocked) {
      return;
    }
    clearPath();
    // `linkTo` throws for a path that has no screen.
    if (hasProfile && getStateFromPath(path, linking.config)) {
      linkTo(path);
    }
  }, [clearPath, hasProfile, isLocked, linkTo, path]);

  return null;
};
