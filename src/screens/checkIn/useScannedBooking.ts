import {useState} from 'react';

import {type Booking, useGetScheduleQuery} from '../../api';

// A live event reports a scan at once. Polling covers a socket that is down.
const POLLING_INTERVAL_MS = 10_000;

/** The first booking that a client checks in by QR code while this hook is mounted. */
export const useScannedBooking = (): Booking | undefined => {
  const {data: schedule} = useGetScheduleQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const scannedBookings = schedule?.results.filter(
    ({status, checkInMethod}) =>
      status === 'checked_in' && checkInMethod === 'qr',
  );

  const [knownIds, setKnownIds] = useState<string[]>();
  if (scannedBookings && !knownIds) {
    setKnownIds(scannedBookings.map(({id}) => id));
  }
  return knownIds && scannedBookings?.find(({id}) => !knownIds.includes(id));
};
