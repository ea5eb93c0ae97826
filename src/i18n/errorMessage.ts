import {secondsInMinute} from 'date-fns/constants';

import {isRequestError} from '../utils/requestErrors';
import {i18next} from '.';
import {formatDuration} from './duration';
import {en} from './locales/en';

const hasMessage = (reason: string): reason is keyof typeof en.errors =>
  reason in en.errors;

/** The user-facing text for any thrown value or failed request. */
export const getErrorMessage = (error: unknown): string => {
  if (!isRequestError(error) || !hasMessage(error.reason)) {
    return i18next.t('unexpected', {ns: 'errors'});
  }
  const wait = formatDuration(
    Math.ceil((error.retryAfterSec ?? 0) / secondsInMinute),
  );
  return i18next.t(error.reason, {ns: 'errors', wait});
};
