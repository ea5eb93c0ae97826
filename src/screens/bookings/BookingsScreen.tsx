import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {useGetScheduleQuery, useListMembershipsQuery} from '../../api';
import {Card} from '../../components/Card';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LIST_WINDOW_SIZE} from '../../components/listWindow';
import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StatusMessage';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useAppSelector} from '../../store/hooks';
import {selectBookings} from '../../store/selectors';
import {spacing} from '../../theme';
import {BookingsPlaceholder} from './BookingsPlaceholder';
import {findFeaturedBooking} from './featuredBooking';
import {FeaturedBookingCard} from './FeaturedBookingCard';
import {buildScheduleItems} from './scheduleItems';
import {ScheduleRow} from './ScheduleRow';
import {TodayCard} from './TodayCard';
import {useScheduleTime} from './useScheduleTime';

export const BookingsScreen = () => {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const scheduleQuery = useGetScheduleQuery();
  const {refetch: refetchMemberships} = useListMembershipsQuery();
  const refreshControl = useRefreshControl(
    () => Promise.all([scheduleQuery.refetch(), refetchMemberships()]),
    'onBrand',
  );

  const bookings = useAppSelector(selectBookings);
  const now = useScheduleTime(bookings);
  const [includesEarlier, setIncludesEarlier] = useState(false);
  const items = useMemo(
    () => buildScheduleItems(bookings, now, includesEarlier),
    [bookings, now, includesEarlier],
  );
  const featuredBooking = findFeaturedBooking(bookings, now);

  if (!scheduleQuery.data) {
    return <BookingsPlaceholder query={scheduleQuery} />;
  }
  return (
    <Screen color="brand">
      <LastUpdatedBanner query={scheduleQuery} />
      <FlatList
        data={items}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({item}) => (
          <ScheduleRow
            item={item}
            includesEarlier={includesEarlier}
            onToggleEarlier={() => setIncludesEarlier(!includesEarlier)}
          />
        )}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <TodayCard bookings={bookings} now={now} />
            {featuredBooking && (
              <FeaturedBookingCard booking={featuredBooking} />
            )}
          </View>
        }
        ListEmptyComponent={
          <Card>
            <StatusMessage
              icon="calendar-blank-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('empty.action'),
                onPress: () =>
                  navigation.navigate('MainTabs', {screen: 'Availability'}),
              }}
            />
          </Card>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.gap},
});
