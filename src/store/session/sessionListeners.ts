import {accessTokenRejected} from '../../api/baseQuery';
import {showErrorToast} from '../../components/toasts';
import type {StartListening} from '../rootReducer';
import {selectTherapistId} from './sessionSlice';
import {clearSession} from './sessionThunks';

export const addSessionListeners = (startListening: StartListening): void => {
  startListening({
    actionCreator: accessTokenRejected,
    effect: async (_action, {dispatch, getState}) => {
      if (selectTherapistId(getState())) {
        showErrorToast({reason: 'not_authenticated'});
        await dispatch(clearSession());
      }
    },
  });
};
