import {millisecondsInMinute} from 'date-fns/constants';

import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import type {Reminder} from '../../services/Notifications';
import {formatBookingTime, getStartTime} from '../../utils/bookings';
import {buildDeepLink} from '../../utils/deepLinks';
import type {SpaBooking} from '../selectors';

interface ReminderOptions {
  leadMin: number;
  hasSeveralSpas: boolean;
  locale: Locale;
  now: number;
  maxCount: number;
  isSilent?: boolean;
}

const getTriggerTime = (booking: SpaBooking, leadMin: number): number =>
  getStartTime(booking) - leadMin * millisecondsInMinute;

const needsReminder = (
  booking: SpaBooking,
  {leadMin, now, isSilent}: ReminderOptions,
): boolean => {
  // An inexact alarm can still be pending after its time, so it is kept until the booking starts.
  // It can no longer be replaced by a silent one, so `isSilent` drops it.
  const expiresAt = isSilent
    ? getTriggerTime(booking, leadMin)
    : getStartTime(booking);
  const isBeforeCheckIn =
    booking.status === 'pending' || booking.status === 'confirmed';
  return isBeforeCheckIn && now < expiresAt;
};

const buildReminder = (
  booking: SpaBooking,
  {leadMin, hasSeveralSpas, locale, isSilent}: ReminderOptions,
): Reminder => {
  const triggerAt = getTriggerTime(booking, leadMin);
  const details = [
    formatBookingTime(booking, locale),
    booking.room,
    hasSeveralSpas && booking.spa.name,
  ];
  return {
    // With `triggerAt` in the id, a move cancels the old trigger even if it is too late for a new one.
    id: `reminder-${booking.id}-${triggerAt}`,
    title: i18next.t('reminders:notificationTitle', {
      serviceName: booking.serviceName,
      lng: locale.languageTag,
    }),
    body: details.filter(Boolean).join(' · '),
    url: buildDeepLink(`bookings/${booking.id}`),
    isSilent,
    triggerAt,
  };
};

/** The soonest `maxCount` reminders. `bookings` must be in order of start time. */
export const buildReminders = (
  bookings: SpaBooking[],
  options: ReminderOptions,
): Reminder[] =>
  bookings
    .filter(booking => needsReminder(booking, options))
    .slice(0, options.maxCount)
    .map(booking => buildReminder(booking, options));
