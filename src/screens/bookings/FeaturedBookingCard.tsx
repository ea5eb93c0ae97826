import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon, type IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {useLocale} from '../../context/LocaleProvider';
import {useTimeSelector} from '../../hooks/useCurrentTime';
import {useAppSelector} from '../../store/hooks';
import {selectHasSeveralSpas, type SpaBooking} from '../../store/selectors';
import {spacing} from '../../theme';
import {formatBookingTime} from '../../utils/bookings';
import {describeCheckIn} from './checkInStatus';
import {describeCountdown} from './featuredBooking';

interface FeaturedBookingProps {
  booking: SpaBooking;
}

interface BookingDetailProps {
  icon: IconName;
  text: string | undefined;
}

export const FeaturedBookingCard = ({booking}: FeaturedBookingProps) => {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const locale = useLocale();
  const hasSeveralSpas = useAppSelector(selectHasSeveralSpas);
  const [firstNoteLine] = booking.notes.split('\n');

  return (
    <Card
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }
      style={styles.card}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <CountdownText booking={booking} />
          <View style={styles.nameRow}>
            <AppText variant="heading">{booking.clientDisplayName}</AppText>
            {booking.checkInRequired && booking.status !== 'checked_in' && (
              <Chip label={t('featured.codeRequired')} icon="dialpad" />
            )}
          </View>
          <AppText variant="label" color="textSecondary">
            {booking.serviceName}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </View>
      <View style={styles.details}>
        <BookingDetail
          icon="clock-outline"
          text={formatBookingTime(booking, locale)}
        />
        <BookingDetail icon="door" text={booking.room} />
        {hasSeveralSpas && (
          <BookingDetail icon="spa-outline" text={booking.spa.name} />
        )}
      </View>
      <BookingDetail icon="note-text-outline" text={firstNoteLine} />
      <CheckInNotice booking={booking} />
    </Card>
  );
};

const BookingDetail = ({icon, text}: BookingDetailProps) =>
  text ? (
    <View style={styles.detail}>
      <Icon name={icon} size={18} />
      <AppText variant="label" numberOfLines={2}>
        {text}
      </AppText>
    </View>
  ) : null;

const CountdownText = ({booking}: FeaturedBookingProps) => {
  const {t} = useTranslation('bookings');
  const locale = useLocale();
  const text = useTimeSelector(now =>
    describeCountdown(booking, now, locale, t),
  );
  return (
    <AppText variant="overline" color="primary">
      {text}
    </AppText>
  );
};

const CheckInNotice = ({booking}: FeaturedBookingProps) => {
  const {t} = useTranslation('bookings');
  const locale = useLocale();
  // The notice changes only when check-in opens or closes.
  const changeTimes = [booking.checkInOpensAt, booking.checkInClosesAt].map(
    Date.parse,
  );
  const changedAt = useTimeSelector(now =>
    Math.max(0, ...changeTimes.filter(time => time <= now)),
  );
  return <Notice {...describeCheckIn(booking, changedAt, locale, t)} />;
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {flex: 1, gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    rowGap: spacing.sm,
  },
  detail: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
