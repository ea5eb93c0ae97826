import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Booking, Spa} from '../../api';
import {AppText} from '../../components/AppText';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {radii, spacing, type Theme} from '../../theme';
import {formatBookingTime} from '../../utils/bookings';
import {formatDate} from '../../utils/timeFormat';
import {CallSpaButton} from '../joinSpa/CallSpaButton';

interface SpaConflictsProps {
  spa: Spa;
  bookings: Booking[];
}

/** One spa's part of a `ConflictSheet`. Renders nothing if `bookings` is empty. */
export const SpaConflicts = ({spa, bookings}: SpaConflictsProps) => {
  const {t} = useTranslation('availability');
  const locale = useLocale();
  const styles = useStyles(createStyles);

  if (bookings.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline" color="primary">
        {spa.name}
      </AppText>
      {bookings.map(booking => (
        <View key={booking.id} accessible>
          <AppText variant="bodyStrong">
            {t('conflicts.time', {
              date: formatDate(booking.serviceDate, 'medium', locale),
              time: formatBookingTime({...booking, spa}, locale),
            })}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t('conflicts.service', {
              serviceName: booking.serviceName,
              clientName: booking.clientDisplayName,
            })}
          </AppText>
        </View>
      ))}
      <CallSpaButton spa={spa} />
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    group: {
      gap: spacing.gap,
      padding: spacing.gap,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
  });
