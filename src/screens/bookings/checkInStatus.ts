import type {TFunction} from 'i18next';

import type {NoticeProps} from '../../components/Notice';
import type {Locale} from '../../services/Localization';
import type {SpaBooking} from '../../store/selectors';
import {formatTime} from '../../utils/timeFormat';

/** Says how the client checked in, or when they can. */
export const describeCheckIn = (
  booking: SpaBooking,
  now: number,
  locale: Locale,
  t: TFunction<'bookings'>,
): NoticeProps => {
  const {status, checkedInAt, checkInMethod, checkInOpensAt, checkInClosesAt} =
    booking;
  const formatInstant = (instant: string): string =>
    formatTime(Date.parse(instant), booking.spa.timezone, locale);

  if (checkedInAt && checkInMethod) {
    const message = t(`checkIn.${checkInMethod}`, {
      time: formatInstant(checkedInAt),
    });
    return {message, icon: 'check-decagram-outline', tone: 'success'};
  }
  if (status === 'pending') {
    return {
      message: t('checkIn.awaitingConfirmation'),
      icon: 'timer-sand',
      tone: 'warning',
    };
  }
  if (status !== 'confirmed' || now >= Date.parse(checkInClosesAt)) {
    return {
      message: t('checkIn.none'),
      icon: 'clock-remove-outline',
      tone: 'neutral',
    };
  }
  if (now < Date.parse(checkInOpensAt)) {
    const message = t('checkIn.opensAt', {time: formatInstant(checkInOpensAt)});
    return {message, icon: 'clock-outline', tone: 'primary'};
  }
  const message = t('checkIn.open', {time: formatInstant(checkInClosesAt)});
  return {message, icon: 'clock-check-outline', tone: 'success'};
};
