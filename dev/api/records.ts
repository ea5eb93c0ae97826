import type {
  ActivityEntry,
  AvailabilityDay,
  AvailabilityOverride,
  Booking,
  DeletionBlocker,
  Membership,
  Review,
  SosAlert,
  Spa,
  Therapist,
} from '../../src/api';
import {
  buildMembership,
  buildTherapist,
  LOTUS_HOUSE,
  OAK_AND_EMBER,
} from './builders';

export interface ApiRecords {
  /** Null before sign-up. */
  therapist: Therapist | null;
  /** The most recently sent sign-in code. */
  signInCode: string | null;
  spas: Spa[];
  memberships: Membership[];
  bookings: Booking[];
  bookingIdsByCheckInCode: Record<string, string>;
  availabilityDays: AvailabilityDay[];
  /** Newest first. */
  reviews: Review[];
  sosAlerts: SosAlert[];
  deletionBlockers: DeletionBlocker[];
  availabilityOverrides: AvailabilityOverride[];
  /** The answer to every check of proposed hours. */
  conflictingBookings: Booking[];
  /** Newest first. */
  activityEntries: ActivityEntry[];
  calendarFeedUrl: string | null;
}

/** A therapist who is approved at one of two spas and has no bookings. */
export const createRecords = (
  overrides: Partial<ApiRecords> = {},
): ApiRecords => ({
  therapist: buildTherapist(),
  signInCode: null,
  spas: [LOTUS_HOUSE, OAK_AND_EMBER],
  memberships: [buildMembership()],
  bookings: [],
  bookingIdsByCheckInCode: {},
  availabilityDays: Array.from({length: 7}, (_, weekday) => ({
    weekday,
    dayOff: true,
    ranges: [],
  })),
  reviews: [],
  sosAlerts: [],
  deletionBlockers: [],
  availabilityOverrides: [],
  conflictingBookings: [],
  activityEntries: [],
  calendarFeedUrl: null,
  ...overrides,
});
