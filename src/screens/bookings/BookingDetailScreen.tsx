import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {hasReason, useGetBookingQuery, useGetScheduleQuery} from '../../api';
import {Card} from '../../components/Card';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StatusMessage} from '../../components/StatusMessage';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useAppSelector} from '../../store/hooks';
import {selectApprovedSpas, selectBookings} from '../../store/selectors';
import {BookingDetails} from './BookingDetails';
import {BookingDetailsSkeleton} from './BookingDetailsSkeleton';

type BookingDetailScreenProps = StaticScreenProps<{bookingId: string}>;

export const BookingDetailScreen = ({route}: BookingDetailScreenProps) => {
  const {bookingId} = route.params;
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const spas = useAppSelector(selectApprovedSpas);

  // Only a booking outside the cached schedule needs its own request.
  const scheduledBooking = useAppSelector(selectBookings).find(
    ({id}) => id === bookingId,
  );
  const scheduleQuery = useGetScheduleQuery(undefined, {
    skip: !scheduledBooking,
  });
  const bookingQuery = useGetBookingQuery(bookingId, {
    skip: Boolean(scheduledBooking),
  });
  const query = scheduledBooking ? scheduleQuery : bookingQuery;
  const refreshControl = useRefreshControl(query.refetch);

  const booking = scheduledBooking ?? bookingQuery.currentData;
  const spa = spas.find(({id}) => id === booking?.spaId);
  const isUnassigned =
    hasReason(query.error, 'not_found', 'membership_required') ||
    (booking && !spa);

  const renderContent = () => {
    if (isUnassigned) {
      return (
        <Card>
          <StatusMessage
            icon="calendar-remove-outline"
            title={t('detail.missingTitle')}
            message={t('detail.missingMessage')}
            action={{
              label: t('detail.missingAction'),
              onPress: () => navigation.goBack(),
            }}
          />
        </Card>
      );
    }
    if (booking && spa) {
      return <BookingDetails booking={{...booking, spa}} />;
    }
    return query.error ? (
      <LoadError query={query} />
    ) : (
      <BookingDetailsSkeleton />
    );
  };

  return (
    <Screen>
      {!isUnassigned && <LastUpdatedBanner query={query} />}
      <ScrollContent refreshControl={refreshControl}>
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
};
