import {millisecondsInSecond} from 'date-fns/constants';

/** The reason of a request that timed out or could not connect. */
export const NO_CONNECTION = 'no_connection';

/** What a refusal and a connection failure have in common. */
export interface RequestError {
  reason: string;
  retryAfterSec?: number;
}

export const isRequestError = (error: unknown): error is RequestError =>
  typeof error === 'object' && error !== null && 'reason' in error;

/** The time at which a rate-limited request may be repeated, or 0 for any other error. */
export const getRetryTime = (error: unknown): number =>
  isRequestError(error) && error.retryAfterSec
    ? Date.now() + error.retryAfterSec * millisecondsInSecond
    : 0;
