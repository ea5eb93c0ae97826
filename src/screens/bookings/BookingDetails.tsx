import {millisecondsInMinute} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {HeaderPanel} from '../../components/HeaderPanel';
import {RowGroup} from '../../components/RowGroup';
import {useLocale} from '../../context/LocaleProvider';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useDialNumber} from '../../hooks/useDialNumber';
import type {SpaBooking} from '../../store/selectors';
import {spacing} from '../../theme';
import {formatBookingTime} from '../../utils/bookings';
import {formatMoney} from '../../utils/money';
import {capitalizeFirstLetter, joinDetails} from '../../utils/text';
import {formatDate} from '../../utils/timeFormat';
import {BookingStatusChip} from './BookingStatusChip';
import {describeCheckIn} from './checkInStatus';

interface BookingDetailsProps {
  booking: SpaBooking;
}

export const BookingDetails = ({booking}: BookingDetailsProps) => {
  const {t} = useTranslation(['bookings', 'common']);
  const locale = useLocale();
  const dialNumber = useDialNumber();
  const now = useCurrentTime(millisecondsInMinute);
  const {spa} = booking;
  const isAwaitingCode =
    booking.checkInRequired && booking.status === 'confirmed';

  return (
    <>
      <HeaderPanel color="brand">
        <View>
          <AppText role="heading" variant="display" color="onBrand">
            {booking.clientDisplayName}
          </AppText>
          <AppText color="onBrand">{booking.serviceName}</AppText>
        </View>
        <BookingStatusChip status={booking.status} />
      </HeaderPanel>
      <RowGroup>
        <DetailRow
          icon="clock-outline"
          label={capitalizeFirstLetter(
            formatDate(booking.serviceDate, 'long', locale),
          )}
          value={joinDetails(
            formatBookingTime(booking, locale),
            t('common:duration.minutes', {minutes: booking.durationMin}),
          )}
        />
        <DetailRow
          icon="door"
          label={spa.name}
          value={booking.room || t('detail.noRoom')}
        />
        <DetailRow
          icon="check-decagram-outline"
          label={joinDetails(
            t('detail.checkIn'),
            isAwaitingCode && t('featured.codeRequired'),
          )}
          value={describeCheckIn(booking, now, locale, t).message}
        />
        <DetailRow
          icon="tag-outline"
          label={t('detail.price')}
          value={formatMoney(
            {amount: booking.priceAmount, currency: booking.currency},
            locale,
          )}
        />
      </RowGroup>
      {booking.notes ? (
        <Card style={styles.notes}>
          <AppText variant="caption" color="textSecondary">
            {t('detail.notes')}
          </AppText>
          <AppText>{booking.notes}</AppText>
        </Card>
      ) : null}
      {spa.frontDeskPhoneNumber ? (
        <Button
          label={t('common:callSpa')}
          icon="phone"
          variant="tonal"
          onPress={() => dialNumber(spa.frontDeskPhoneNumber)}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  notes: {gap: spacing.xs},
});
