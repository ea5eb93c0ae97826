import {nanoid} from '@reduxjs/toolkit';

import type {
  AvailabilityOverride,
  AvailabilityOverrideList,
  BookingList,
  OverrideInputRequest,
} from '../../../src/api';
import {getRecord, type RouteRequest, type Routes} from '../route';

const listConflicts = ({records}: RouteRequest): BookingList => ({
  results: records.conflictingBookings,
});

export const timeOffRoutes: Routes = {
  'GET /availability/overrides': ({
    records,
  }: RouteRequest): AvailabilityOverrideList => ({
    results: [...records.availabilityOverrides].sort((first, second) =>
      first.startDate.localeCompare(second.startDate),
    ),
  }),

  'POST /availability/overrides': ({
    records,
    body,
  }: RouteRequest<OverrideInputRequest>): AvailabilityOverride => {
    const override = {id: nanoid(), ...body};
    records.availabilityOverrides = [
      ...records.availabilityOverrides,
      override,
    ];
    return override;
  },

  'PUT /availability/overrides/{id}': ({
    records,
    id,
    body,
  }: RouteRequest<OverrideInputRequest>): AvailabilityOverride =>
    Object.assign(getRecord(records.availabilityOverrides, id), body),

  'DELETE /availability/overrides/{id}': ({
    records,
    id,
  }: RouteRequest): void => {
    const override = getRecord(records.availabilityOverrides, id);
    records.availabilityOverrides = records.availabilityOverrides.filter(
      other => other !== override,
    );
  },

  'POST /availability/conflicts': listConflicts,

  'POST /availability/overrides/conflicts': listConflicts,
};
