import {useEffect} from 'react';

import {activityApi, api, reviewsApi, scheduleApi} from '../api';
import {useServices} from '../context/ServicesProvider';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {appForegrounded} from '../store/liveUpdates/foregroundListeners';
import {selectIsApproved} from '../store/selectors';
import {selectHasProfile} from '../store/session/sessionSlice';
import {refreshTokenIfDue} from '../store/session/sessionThunks';
import {addForegroundListener} from '../utils/appState';

/** Keeps the token and the persisted queries current, whichever screen is open. */
export const useServerSync = (): void => {
  const dispatch = useAppDispatch();
  const {connectivity} = useServices();
  const hasProfile = useAppSelector(selectHasProfile);
  const isApproved = useAppSelector(selectIsApproved);

  // RTK Query evicts a result that has no subscriber.
  api.endpoints.getConfig.useQuerySubscription();
  api.endpoints.getProfile.useQuerySubscription(undefined, {skip: !hasProfile});
  api.endpoints.listMemberships.useQuerySubscription(undefined, {
    skip: !hasProfile,
  });
  scheduleApi.endpoints.getSchedule.useQuerySubscription(undefined, {
    skip: !isApproved,
  });
  api.endpoints.getAvailability.useQuerySubscription(undefined, {
    skip: !isApproved,
  });
  reviewsApi.endpoints.getReviewPages.useInfiniteQuerySubscription(null, {
    skip: !isApproved,
  });
  api.endpoints.listOverrides.useQuerySubscription(undefined, {
    skip: !isApproved,
  });
  activityApi.endpoints.getActivityPages.useInfiniteQuerySubscription(
    undefined,
    {skip: !hasProfile},
  );

  useEffect(() => {
    dispatch(refreshTokenIfDue());
    return addForegroundListener(() => dispatch(refreshTokenIfDue()));
  }, [dispatch]);

  useEffect(
    () => addForegroundListener(() => dispatch(appForegrounded())),
    [dispatch],
  );

  // A lost network also triggers a refetch: only a failed request proves that the app is offline.
  useEffect(
    () =>
      connectivity.addListener(() => dispatch(api.internalActions.onOnline())),
    [connectivity, dispatch],
  );
};
