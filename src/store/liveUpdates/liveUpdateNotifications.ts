import {api, type Booking, type LiveEventType} from '../../api';
import {UNCACHED_QUERY} from '../../api/caching';
import {i18next} from '../../i18n';
import type {LocalNotification} from '../../services/Notifications';
import type {PushMessage} from '../../services/PushGateway';
import {formatBookingTime} from '../../utils/bookings';
import {buildDeepLink, type DeepLinkPath} from '../../utils/deepLinks';
import {formatDate} from '../../utils/timeFormat';
import {getAppLocale} from '../preferences/locale';
import type {AppThunk} from '../rootReducer';
import {
  selectApprovedSpas,
  selectBookings,
  selectHasSeveralSpas,
  selectMemberships,
} from '../selectors';

const NOTIFIED_EVENT_TYPES = [
  'membership_approved',
  'membership_rejected',
  'membership_removed',
  'booking_assigned',
  'booking_unassigned',
  'booking_moved',
  'booking_cancelled',
  'review_received',
] as const satisfies LiveEventType[];

export interface NotifiedEvent {
  type: (typeof NOTIFIED_EVENT_TYPES)[number];
  id: string;
}

/** Undefined when the event's record is unavailable. */
type Description = string | undefined;

export const isNotifiedEvent = (
  message: PushMessage,
): message is NotifiedEvent =>
  NOTIFIED_EVENT_TYPES.some(type => type === message.type);

const describeBooking =
  (booking: Booking | undefined): AppThunk<Description> =>
  (dispatch, getState) => {
    const state = getState();
    const spa = selectApprovedSpas(state).find(({id}) => id === booking?.spaId);
    if (!booking || !spa) {
      return undefined;
    }
    const locale = dispatch(getAppLocale());
    const key = selectHasSeveralSpas(state) ? 'bookingAtSpa' : 'booking';
    return i18next.t(`notifications:bodies.${key}`, {
      serviceName: booking.serviceName,
      date: formatDate(booking.serviceDate, 'medium', locale),
      time: formatBookingTime({...booking, spa}, locale),
      spaName: spa.name,
    });
  };

const describeEvent =
  (event: NotifiedEvent): AppThunk<Promise<Description>> =>
  async (dispatch, getState) => {
    const hasEventId = ({id}: {id: string}): boolean => id === event.id;

    switch (event.type) {
      case 'membership_approved':
      case 'membership_rejected':
      case 'membership_removed': {
        const spa = selectMemberships(getState())?.find(hasEventId)?.spa;
        return (
          spa &&
          i18next.t(`notifications:bodies.${event.type}`, {spaName: spa.name})
        );
      }
      case 'booking_assigned':
      case 'booking_moved':
      case 'booking_cancelled': {
        const {data, isError} = await dispatch(
          api.endpoints.getBooking.initiate(event.id, UNCACHED_QUERY),
        );
        // After an error, `data` can hold the booking's previous time.
        return isError ? undefined : dispatch(describeBooking(data));
      }
      case 'booking_unassigned':
        // The server no longer returns the booking, but the cache has it until the refetch ends.
        return dispatch(
          describeBooking(selectBookings(getState()).find(hasEventId)),
        );
      case 'review_received': {
        const {data} = await dispatch(
          api.endpoints.listReviews.initiate({}, UNCACHED_QUERY),
        );
        const review = data?.results.find(hasEventId);
        return (
          review &&
          i18next.t('notifications:bodies.review', {
            count: review.rating,
            serviceName: review.serviceName,
          })
        );
      }
    }
  };

const getLinkPath = ({type, id}: NotifiedEvent): DeepLinkPath => {
  switch (type) {
    case 'membership_approved':
    case 'booking_unassigned':
      return 'bookings';
    case 'membership_rejected':
    case 'membership_removed':
      return 'spas';
    case 'booking_assigned':
    case 'booking_moved':
    case 'booking_cancelled':
      return `bookings/${id}`;
    case 'review_received':
      return 'reviews';
  }
};

export const buildEventNotification =
  (event: NotifiedEvent): AppThunk<Promise<LocalNotification>> =>
  async dispatch => ({
    id: event.id,
    title: i18next.t(`notifications:titles.${event.type}`),
    body:
      (await dispatch(describeEvent(event))) ??
      i18next.t('notifications:bodies.fallback'),
    url: buildDeepLink(getLinkPath(event)),
  });

export const buildSummaryNotification = (
  eventCount: number,
): LocalNotification => ({
  id: 'summary',
  title: i18next.t('notifications:titles.summary', {count: eventCount}),
  body: i18next.t('notifications:bodies.fallback'),
  url: buildDeepLink('bookings'),
});
