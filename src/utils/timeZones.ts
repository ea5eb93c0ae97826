import {lruMemoize} from '@reduxjs/toolkit';

const getCanonicalTimeZone = (timeZone?: string): string =>
  new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;

/**
 * Returns `timeZone`, or the device's zone if Intl rejects it. An old phone lacks newer names
 * such as `Europe/Kyiv`, and a therapist is usually in the zone of the spa.
 */
export const resolveTimeZone = lruMemoize(
  (timeZone: string): string => {
    try {
      return getCanonicalTimeZone(timeZone);
    } catch {
      return getCanonicalTimeZone();
    }
  },
  {maxSize: 8},
);
