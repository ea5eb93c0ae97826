import {isRequestError, type NO_CONNECTION} from '../utils/requestErrors';
import type {ErrorReason} from './generated';

export const hasReason = (
  error: unknown,
  ...reasons: (ErrorReason | typeof NO_CONNECTION)[]
): boolean =>
  isRequestError(error) && reasons.some(reason => reason === error.reason);
