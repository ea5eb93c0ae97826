import type {Spa} from '../api';
import {
  getEndTime,
  getStartTime,
  isCancelledOrNoShow,
  isToday,
} from '../utils/bookings';
import type {SpaBooking} from './selectors';

interface DefaultSpaInput {
  spas: Spa[];
  bookings: SpaBooking[];
  lastUsedSpaId: string | null;
  now: number;
}

/** The spa at which the therapist most probably is. */
export const getDefaultSpa = ({
  spas,
  bookings,
  lastUsedSpaId,
  now,
}: DefaultSpaInput): Spa | undefined => {
  // Zero while the booking is in progress.
  const getDistanceMs = (booking: SpaBooking): number =>
    Math.max(0, getStartTime(booking) - now, now - getEndTime(booking));

  const [nearestBooking] = bookings
    .filter(booking => !isCancelledOrNoShow(booking))
    .filter(booking => getDistanceMs(booking) === 0 || isToday(booking, now))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));

  return (
    nearestBooking?.spa ?? spas.find(({id}) => id === lastUsedSpaId) ?? spas[0]
  );
};
