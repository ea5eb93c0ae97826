import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {scheduleApi, useListBookingsQuery} from '../../api';
import {Card} from '../../components/Card';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {ListHeading} from '../../components/ListHeading';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonRow} from '../../components/Skeleton';
import {StatusMessage} from '../../components/StatusMessage';
import {useLocale} from '../../context/LocaleProvider';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useAppSelector} from '../../store/hooks';
import {attachSpas, selectApprovedSpas} from '../../store/selectors';
import {capitalizeFirstLetter} from '../../utils/text';
import {formatDate} from '../../utils/timeFormat';
import {BookingRow} from '../bookings/BookingRow';

type DayBookingsScreenProps = StaticScreenProps<{date: string; spaId?: string}>;

export const DayBookingsScreen = ({route}: DayBookingsScreenProps) => {
  const {date, spaId} = route.params;
  const {t} = useTranslation('workSummary');
  const navigation = useNavigation();
  const locale = useLocale();
  const contentStyle = useContentStyle();
  const spas = useAppSelector(selectApprovedSpas);

  const dayQuery = useListBookingsQuery({from: date, to: date});
  const refreshControl = useRefreshControl(dayQuery.refetch, 'onBrand');
  // The cached schedule has the most recent days, so these show at once, offline too.
  const scheduleQuery = scheduleApi.endpoints.getSchedule.useQueryState();
  const {currentData, fulfilledTimeStamp} = dayQuery.currentData
    ? dayQuery
    : scheduleQuery;
  const bookings = attachSpas(currentData?.results ?? [], spas).filter(
    booking =>
      booking.serviceDate === date && (!spaId || booking.spaId === spaId),
  );

  const renderPlaceholder = () => {
    if (dayQuery.currentData) {
      return (
        <Card>
          <StatusMessage
            icon="calendar-blank-outline"
            title={t('emptyDay.title')}
            message={t('emptyDay.message')}
            action={{
              label: t('emptyDay.action'),
              onPress: () => navigation.goBack(),
            }}
          />
        </Card>
      );
    }
    return dayQuery.error ? (
      <LoadError query={dayQuery} />
    ) : (
      <Skeleton>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Skeleton>
    );
  };

  return (
    <Screen color="brand">
      {(dayQuery.currentData || bookings.length > 0) && (
        <LastUpdatedBanner
          query={{error: dayQuery.error, fulfilledTimeStamp}}
        />
      )}
      <FlatList
        data={bookings}
        renderItem={({item}) => <BookingRow booking={item} />}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <ListHeading
            title={capitalizeFirstLetter(formatDate(date, 'long', locale))}
          />
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
};
