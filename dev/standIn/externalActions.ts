/** What a manager or a client does outside the app. */
import {addMinutes} from 'date-fns/addMinutes';

import type {Booking, LiveEvent, MembershipStatus} from '../../src/api';
import type {IconName} from '../../src/components/Icon';
import {getEndTime} from '../../src/utils/bookings';
import {buildBooking} from '../api/builders';
import type {ApiRecords} from '../api/records';
import {getRecord} from '../api/route';
import {
  recordActivity,
  recordBookingActivity,
  recordReviewActivity,
} from './activity';
import {buildSampleBooking, buildSampleReview} from './sampleRecords';

/** Changes `records` and returns the server's event, or undefined if no record qualifies. */
export type RecordChange = (records: ApiRecords) => LiveEvent | undefined;

interface ExternalAction {
  title: string;
  icon: IconName;
  applyChange: RecordChange;
}

const BOOKING_OFFSET_MIN = 15;

const findNextBooking = ({bookings}: ApiRecords): Booking | undefined =>
  bookings.find(({status}) => status === 'confirmed');

const createDecision =
  (
    previousStatus: MembershipStatus,
    decision: 'approved' | 'rejected' | 'removed',
  ): RecordChange =>
  records => {
    const membership = records.memberships.find(
      ({status}) => status === previousStatus,
    );
    if (!membership) {
      return undefined;
    }
    membership.status = decision;
    membership.decidedAt = new Date().toISOString();
    return recordActivity(records, {
      type: `membership_${decision}`,
      recordId: membership.id,
      spa: membership.spa,
    });
  };

const removeMember: RecordChange = records => {
  // The spa's bookings no longer block account deletion.
  records.deletionBlockers = [];
  return createDecision('approved', 'removed')(records);
};

const assignBooking: RecordChange = records => {
  const {memberships, bookings} = records;
  const spa = memberships.find(({status}) => status === 'approved')?.spa;
  if (!spa) {
    return undefined;
  }
  const lastEndTime = Math.max(Date.now(), ...bookings.map(getEndTime));
  const startAt = addMinutes(lastEndTime, BOOKING_OFFSET_MIN).toISOString();
  const booking = buildSampleBooking({spa, startAt}, bookings.length);
  bookings.push(booking);
  return recordBookingActivity(records, 'booking_assigned', booking);
};

const moveBooking: RecordChange = records => {
  const booking = findNextBooking(records);
  if (!booking) {
    return undefined;
  }
  const previousStartAt = booking.startAt;
  const {startAt, serviceDate, checkInOpensAt, checkInClosesAt} = buildBooking({
    spa: getRecord(records.spas, booking.spaId),
    startAt: addMinutes(booking.startAt, BOOKING_OFFSET_MIN).toISOString(),
    durationMin: booking.durationMin,
  });
  Object.assign(booking, {
    startAt,
    serviceDate,
    checkInOpensAt,
    checkInClosesAt,
  });
  return recordBookingActivity(records, 'booking_moved', booking, {
    previousStartAt,
  });
};

const cancelBooking: RecordChange = records => {
  const booking = findNextBooking(records);
  if (!booking) {
    return undefined;
  }
  booking.status = 'cancelled';
  return recordBookingActivity(records, 'booking_cancelled', booking);
};

const scanQrCode: RecordChange = records => {
  const booking = findNextBooking(records);
  if (!booking) {
    return undefined;
  }
  booking.status = 'checked_in';
  booking.checkedInAt = new Date().toISOString();
  booking.checkInMethod = 'qr';
  return {type: 'booking_checked_in', id: booking.id};
};

const addReview: RecordChange = records => {
  const {reviews} = records;
  const review = buildSampleReview(new Date(), reviews.length);
  reviews.unshift(review);
  return recordReviewActivity(records, review);
};

const acknowledgeSos: RecordChange = ({sosAlerts}) => {
  const alert = sosAlerts.find(({status}) => status === 'active');
  if (!alert) {
    return undefined;
  }
  alert.acknowledgedAt = new Date().toISOString();
  alert.deliveredAt ??= alert.acknowledgedAt;
  return {type: 'sos_updated', id: alert.id};
};

export const EXTERNAL_ACTIONS: ExternalAction[] = [
  {title: 'Scan the QR code', icon: 'qrcode-scan', applyChange: scanQrCode},
  {
    title: 'Assign a booking',
    icon: 'calendar-plus',
    applyChange: assignBooking,
  },
  {
    title: 'Move the next booking',
    icon: 'calendar-clock',
    applyChange: moveBooking,
  },
  {
    title: 'Cancel the next booking',
    icon: 'calendar-remove',
    applyChange: cancelBooking,
  },
  {title: 'Leave a review', icon: 'star-outline', applyChange: addReview},
  {
    title: 'Mark the SOS as seen',
    icon: 'eye-check-outline',
    applyChange: acknowledgeSos,
  },
  {
    title: 'Approve the request',
    icon: 'account-check-outline',
    applyChange: createDecision('pending', 'approved'),
  },
  {
    title: 'Decline the request',
    icon: 'account-cancel-outline',
    applyChange: createDecision('pending', 'rejected'),
  },
  {
    title: 'Remove from the spa',
    icon: 'account-remove-outline',
    applyChange: removeMember,
  },
];
