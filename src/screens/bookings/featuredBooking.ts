import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';
import type {TFunction} from 'i18next';

import {formatDuration} from '../../i18n/duration';
import type {Locale} from '../../services/Localization';
import type {SpaBooking} from '../../store/selectors';
import {getEndTime, getStartTime} from '../../utils/bookings';
import {formatDate} from '../../utils/timeFormat';

const MAX_COUNTDOWN_MIN = 24 * minutesInHour;

/** The client who is checked in, or else the next one expected. */
export const findFeaturedBooking = (
  bookings: SpaBooking[],
  now: number,
): SpaBooking | undefined => {
  const unfinishedBookings = bookings.filter(
    booking => getEndTime(booking) > now,
  );
  return (
    unfinishedBookings.find(({status}) => status === 'checked_in') ??
    unfinishedBookings.find(
      ({status}) => status === 'confirmed' || status === 'pending',
    )
  );
};

export const describeCountdown = (
  booking: SpaBooking,
  now: number,
  locale: Locale,
  t: TFunction<'bookings'>,
): string => {
  const getMinutesUntil = (time: number): number =>
    Math.ceil((time - now) / millisecondsInMinute);
  const minutesToStart = getMinutesUntil(getStartTime(booking));

  if (booking.status === 'checked_in') {
    return minutesToStart > 0
      ? t('featured.arrived', {duration: formatDuration(minutesToStart)})
      : t('featured.inProgress', {
          duration: formatDuration(getMinutesUntil(getEndTime(booking))),
        });
  }
  if (minutesToStart >= MAX_COUNTDOWN_MIN) {
    return t('featured.startsOn', {
      date: formatDate(booking.serviceDate, 'medium', locale),
    });
  }
  if (minutesToStart > 0) {
    return t('featured.startsIn', {duration: formatDuration(minutesToStart)});
  }
  return minutesToStart < 0
    ? t('featured.late', {duration: formatDuration(-minutesToStart)})
    : t('featured.due');
};
