import {StyleSheet, View} from 'react-native';

import type {Booking, Spa} from '../../api';
import {AppText} from '../../components/AppText';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {radii, spacing, type Theme} from '../../theme';
import {formatBookingTime} from '../../utils/bookings';
import {capitalizeFirstLetter, joinDetails} from '../../utils/text';
import {formatDate} from '../../utils/timeFormat';
import {CallSpaButton} from '../joinSpa/CallSpaButton';

interface SpaConflictsProps {
  spa: Spa;
  bookings: Booking[];
}

/** One spa's part of a `ConflictSheet`. Renders nothing if `bookings` is empty. */
export const SpaConflicts = ({spa, bookings}: SpaConflictsProps) => {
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
          <View style={styles.dateAndTime}>
            <AppText variant="bodyStrong">
              {capitalizeFirstLetter(
                formatDate(booking.serviceDate, 'medium', locale),
              )}
            </AppText>
            <AppText variant="bodyStrong">
              {formatBookingTime({...booking, spa}, locale)}
            </AppText>
          </View>
          <AppText variant="label" color="textSecondary">
            {joinDetails(booking.serviceName, booking.clientDisplayName)}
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
    dateAndTime: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.gap,
    },
  });
