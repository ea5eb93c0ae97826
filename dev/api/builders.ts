import {nanoid} from '@reduxjs/toolkit';
import {addMinutes} from 'date-fns/addMinutes';

import type {Booking, Membership, Spa, Therapist} from '../../src/api';
import type {SpaBooking} from '../../src/store/selectors';
import {getDateInZone} from '../../src/utils/spaTime';

export const THERAPIST_ID = 'therapist-1';

export const LOTUS_HOUSE: Spa = {
  id: 'spa-lotus-house',
  name: 'Lotus House Spa',
  city: 'Oakland',
  address: '418 Grand Avenue',
  countryCode: 'US',
  timezone: 'America/Chicago',
  currency: 'USD',
  emergencyPhoneNumber: '911',
  frontDeskPhoneNumber: '+15105550110',
  active: true,
};

export const OAK_AND_EMBER: Spa = {
  ...LOTUS_HOUSE,
  id: 'spa-oak-and-ember',
  name: 'Oak & Ember',
  city: 'Sonoma',
  address: '27 Vineyard Lane',
  frontDeskPhoneNumber: '+15105550111',
};

export const buildTherapist = (
  overrides: Partial<Therapist> = {},
): Therapist => ({
  id: THERAPIST_ID,
  phone: '+14155550132',
  displayName: 'Asha Nair',
  bio: '',
  experienceYears: 0,
  specialties: [],
  photoUrl: null,
  activeSosId: null,
  language: 'en',
  lateChangeSms: false,
  ageConfirmedAt: '2027-01-01T00:00:00Z',
  termsVersion: '2027-01-08',
  priorityStatus: 'none',
  createdAt: '2027-01-01T00:00:00Z',
  ...overrides,
});

export const buildMembership = (
  overrides: Partial<Membership> = {},
): Membership => ({
  id: nanoid(),
  spa: LOTUS_HOUSE,
  status: 'approved',
  requestedAt: new Date().toISOString(),
  decidedAt: null,
  ...overrides,
});

export interface BookingOptions extends Partial<SpaBooking> {
  startsInMin?: number;
}

/** By default, a confirmed 60-minute booking that starts in 10 minutes. */
export const buildBooking = ({
  spa = LOTUS_HOUSE,
  startsInMin = 10,
  durationMin = 60,
  ...overrides
}: BookingOptions = {}): Booking => {
  const start = overrides.startAt
    ? new Date(overrides.startAt)
    : addMinutes(Date.now(), startsInMin);
  return {
    id: nanoid(),
    spaId: spa.id,
    clientDisplayName: 'Maya Reyes',
    serviceName: 'Swedish massage',
    serviceDate: getDateInZone(start.getTime(), spa.timezone),
    startAt: start.toISOString(),
    durationMin,
    priceAmount: '50.00',
    currency: spa.currency,
    status: 'confirmed',
    room: 'Room 2',
    notes: '',
    checkInRequired: false,
    checkInOpensAt: addMinutes(start, -30).toISOString(),
    checkInClosesAt: addMinutes(start, durationMin).toISOString(),
    checkedInAt: null,
    checkInMethod: null,
    ...overrides,
  };
};

export const buildSpaBooking = (options: BookingOptions = {}): SpaBooking => ({
  ...buildBooking(options),
  spa: options.spa ?? LOTUS_HOUSE,
});
