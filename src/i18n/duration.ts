import {minutesInHour} from 'date-fns/constants';

import {i18next} from '.';

/** Formats a duration as `45 min`, `2 h` or `1 h 30 min`. */
export const formatDuration = (totalMinutes: number): string => {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return i18next.t('duration.minutes', {minutes});
  }
  return minutes === 0
    ? i18next.t('duration.hours', {hours})
    : i18next.t('duration.hoursAndMinutes', {hours, minutes});
};
