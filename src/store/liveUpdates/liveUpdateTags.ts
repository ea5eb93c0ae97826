import type {addTagTypes} from '../../api';
import type {PushMessage} from '../../services/PushGateway';

type Tag = (typeof addTagTypes)[number];

const BOOKING_TAGS: Tag[] = ['activity', 'bookings', 'deletion-blockers'];

const TAGS_BY_MESSAGE_TYPE: Record<PushMessage['type'], Tag[]> = {
  // Anything can have changed while there was no connection.
  subscribed: [
    ...BOOKING_TAGS,
    'availability',
    'memberships',
    'overrides',
    'reviews',
    'sos',
    'therapists',
  ],
  // The session ends only if this refetch is also refused with 401.
  token_rejected: ['therapists'],
  membership_approved: ['memberships', ...BOOKING_TAGS],
  membership_rejected: ['activity', 'memberships'],
  membership_removed: ['memberships', ...BOOKING_TAGS],
  booking_assigned: BOOKING_TAGS,
  booking_unassigned: BOOKING_TAGS,
  booking_moved: BOOKING_TAGS,
  booking_cancelled: BOOKING_TAGS,
  booking_checked_in: BOOKING_TAGS,
  booking_updated: BOOKING_TAGS,
  review_received: ['activity', 'reviews'],
  sos_updated: ['sos', 'therapists', 'deletion-blockers'],
  profile_updated: ['therapists', 'deletion-blockers'],
};

/** A type that only a newer server knows invalidates nothing. */
export const getInvalidatedTags = (messages: PushMessage[]): Tag[] => [
  ...new Set(messages.flatMap(({type}) => TAGS_BY_MESSAGE_TYPE[type] ?? [])),
];
