import {api, hasReason, type SosAlertUpdateRequest} from '../../api';
import {UNCACHED_QUERY} from '../../api/caching';
import {showErrorToast, showToast} from '../../components/toasts';
import {i18next} from '../../i18n';
import {
  isRequestError,
  NO_CONNECTION,
  type RequestError,
} from '../../utils/requestErrors';
import type {AppThunk} from '../rootReducer';
import {selectTherapistId} from '../session/sessionSlice';
import {getPendingRequestType, type LocalAlert} from './sosAlerts';
import {
  selectCurrentAlert,
  selectOldestAlert,
  sosRefused,
  sosResumed,
} from './sosSlice';

/** Whether a repeat of the request would fail in the same way. */
const isRefusal = (error: unknown): error is RequestError =>
  isRequestError(error) && !hasReason(error, NO_CONNECTION, 'server_error');

const updateAlert = (
  id: string,
  sosAlertUpdateRequest: SosAlertUpdateRequest,
) =>
  api.endpoints.updateSosAlert.initiate(
    {id, sosAlertUpdateRequest},
    {track: false},
  );

const sendAlert =
  ({id, spa, coordinates}: LocalAlert): AppThunk =>
  async dispatch => {
    const {error} = await dispatch(
      api.endpoints.raiseSosAlert.initiate(
        {id, spaId: spa.id, ...coordinates},
        {track: false},
      ),
    );
    if (hasReason(error, 'sos_already_active')) {
      // The profile names the active alert, which a listener then resumes.
      dispatch(api.endpoints.getProfile.initiate(undefined, UNCACHED_QUERY));
    } else if (isRefusal(error)) {
      dispatch(sosRefused({id, reason: error.reason}));
      // The next alert must not default to a spa that has removed the therapist.
      dispatch(api.util.invalidateTags(['memberships']));
    }
  };

const sendClosure =
  ({id, closingStatus}: LocalAlert): AppThunk =>
  async (dispatch, getState) => {
    const {error} = await dispatch(updateAlert(id, {status: closingStatus}));
    if (!error) {
      // Over a newer alert, the confirmation would seem to be about that one.
      if (!selectCurrentAlert(getState())) {
        showToast(
          'success',
          i18next.t('closed', {ns: 'sos', context: closingStatus}),
        );
      }
      dispatch(api.util.invalidateTags(['therapists', 'deletion-blockers']));
    } else if (isRefusal(error)) {
      showErrorToast(error);
      dispatch(sosRefused({id, reason: error.reason}));
      // If the alert is still active, the refetched profile resumes it.
      dispatch(api.util.invalidateTags(['therapists']));
    }
  };

/**
 * Sends the next request of the oldest alert, because the server accepts a new alert only after
 * the previous one is closed. Every request is idempotent, so attempts may overlap.
 */
export const sendPendingRequest =
  (): AppThunk<void> => (dispatch, getState) => {
    const alert = selectOldestAlert(getState());
    if (!alert) {
      return;
    }
    switch (getPendingRequestType(alert)) {
      case 'raise':
        dispatch(sendAlert(alert));
        break;
      case 'close':
        dispatch(sendClosure(alert));
        break;
      case 'attachLocation':
        dispatch(updateAlert(alert.id, {...alert.coordinates}));
        break;
    }
  };

/** Takes over an alert that this device has not stored, if the server says that it is active. */
export const resumeAlert =
  (id: string): AppThunk =>
  async (dispatch, getState) => {
    const [alertQuery, membershipsQuery] = await Promise.all([
      dispatch(api.endpoints.getSosAlert.initiate(id, UNCACHED_QUERY)),
      dispatch(
        api.endpoints.listMemberships.initiate(undefined, UNCACHED_QUERY),
      ),
    ]);
    if (!alertQuery.isSuccess) {
      return;
    }
    const record = alertQuery.data;
    const membership = membershipsQuery.data?.results.find(
      ({spa}) => spa.id === record.spaId,
    );
    const isOwnAlert = record.therapistId === selectTherapistId(getState());
    if (membership && isOwnAlert && record.status === 'active') {
      dispatch(sosResumed({id, spa: membership.spa, record}));
    }
  };
