import {createSelector} from '@reduxjs/toolkit';

import {api, type Booking, scheduleApi, type Spa} from '../api';

export interface SpaBooking extends Booking {
  spa: Spa;
}

export const selectProfile = createSelector(
  api.endpoints.getProfile.select(),
  query => query.data,
);

/** Undefined until the first response. */
export const selectMemberships = createSelector(
  api.endpoints.listMemberships.select(),
  query => query.data?.results,
);

export const selectApprovedSpas = createSelector(
  selectMemberships,
  (memberships = []) =>
    memberships.filter(({status}) => status === 'approved').map(({spa}) => spa),
);

export const selectIsApproved = createSelector(
  selectApprovedSpas,
  spas => spas.length > 0,
);

export const selectHasSeveralSpas = createSelector(
  selectApprovedSpas,
  spas => spas.length > 1,
);

/** Joins each booking with its spa, and drops the bookings whose spa is not in `spas`. */
export const attachSpas = (bookings: Booking[], spas: Spa[]): SpaBooking[] =>
  bookings.flatMap(booking => {
    const spa = spas.find(({id}) => id === booking.spaId);
    return spa ? [{...booking, spa}] : [];
  });

const selectScheduleResults = createSelector(
  scheduleApi.endpoints.getSchedule.select(),
  query => query.data?.results,
);

/** The cached schedule, in order of start time. */
export const selectBookings = createSelector(
  selectScheduleResults,
  selectApprovedSpas,
  (bookings, spas) => attachSpas(bookings ?? [], spas),
);
