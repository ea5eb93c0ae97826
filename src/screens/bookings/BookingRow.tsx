import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {useAppSelector} from '../../store/hooks';
import {selectHasSeveralSpas, type SpaBooking} from '../../store/selectors';
import {spacing, type Theme} from '../../theme';
import {getStartTime, isCancelledOrNoShow} from '../../utils/bookings';
import {formatTime, getForeignZoneName} from '../../utils/timeFormat';
import {BookingStatusChip} from './BookingStatusChip';

interface BookingRowProps {
  booking: SpaBooking;
}

const MIN_DETAILS_WIDTH = 168;

export const BookingRow = memo(({booking}: BookingRowProps) => {
  const {t} = useTranslation(['bookings', 'common']);
  const navigation = useNavigation();
  const locale = useLocale();
  const {fontScale} = useWindowDimensions();
  const styles = useStyles(createStyles);
  const hasSeveralSpas = useAppSelector(selectHasSeveralSpas);

  const startTime = getStartTime(booking);
  const zoneName = getForeignZoneName(startTime, booking.spa.timezone, locale);
  const titleColor = isCancelledOrNoShow(booking) ? 'textSecondary' : 'text';

  return (
    <Card
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }
      style={styles.card}>
      <View
        style={locale.uses24HourClock ? styles.narrowTime : styles.wideTime}>
        <AppText variant="bodyStrong" color={titleColor}>
          {formatTime(startTime, booking.spa.timezone, locale)}
        </AppText>
        {zoneName ? (
          <AppText variant="captionStrong" color="textSecondary">
            {zoneName}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textSecondary">
          {t('common:duration.minutes', {minutes: booking.durationMin})}
        </AppText>
      </View>
      <View
        style={[styles.details, {flexBasis: MIN_DETAILS_WIDTH * fontScale}]}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" color={titleColor}>
            {booking.serviceName}
          </AppText>
          {booking.notes ? (
            <View role="img" aria-label={t('schedule.hasNotes')}>
              <Icon name="note-text-outline" size={18} />
            </View>
          ) : null}
        </View>
        <View style={[styles.line, styles.wrappingLine]}>
          <AppText variant="label" color="textSecondary">
            {booking.clientDisplayName}
          </AppText>
          <BookingStatusChip status={booking.status} />
        </View>
        {hasSeveralSpas && (
          <AppText variant="captionStrong" color="primary">
            {booking.spa.name}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: 14,
    },
    narrowTime: {minWidth: 54},
    wideTime: {minWidth: 78},
    details: {
      flexGrow: 1,
      flexShrink: 1,
      gap: 2,
      paddingLeft: spacing.gap,
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    wrappingLine: {flexWrap: 'wrap'},
  });
