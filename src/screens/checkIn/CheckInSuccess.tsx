import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Booking} from '../../api';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {StatusMessage} from '../../components/StatusMessage';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {useServices} from '../../context/ServicesProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock/lockSlice';
import {selectApprovedSpas} from '../../store/selectors';
import {radii, spacing, type Theme} from '../../theme';
import {formatBookingTime} from '../../utils/bookings';

interface CheckInSuccessProps {
  booking: Booking;
  onDone: () => void;
}

export const CheckInSuccess = ({booking, onDone}: CheckInSuccessProps) => {
  const {t} = useTranslation(['checkIn', 'common']);
  const {haptics} = useServices();
  const locale = useLocale();
  const styles = useStyles(createStyles);
  const spa = useAppSelector(selectApprovedSpas).find(
    ({id}) => id === booking.spaId,
  );
  const title = t('success.title', {clientName: booking.clientDisplayName});

  // The sheet stays mounted behind the Lock screen, where the client's name must not be spoken.
  const isLocked = useAppSelector(selectIsLocked);
  useAnnouncement(isLocked ? undefined : title);
  useEffect(() => {
    haptics.playEffect('success');
  }, [haptics]);

  return (
    <>
      <StatusMessage icon="check-bold" tone="success" title={title} />
      <View style={styles.details}>
        <DetailRow
          icon="hand-heart"
          label={t('success.service')}
          value={booking.serviceName}
        />
        {spa && (
          <DetailRow
            icon="clock-outline"
            label={t('success.time')}
            value={formatBookingTime({...booking, spa}, locale)}
          />
        )}
        {booking.room ? (
          <DetailRow
            icon="door"
            label={t('success.room')}
            value={booking.room}
          />
        ) : null}
      </View>
      <Button label={t('common:done')} onPress={onDone} />
    </>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    details: {
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
  });
