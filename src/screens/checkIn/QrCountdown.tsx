import {secondsInMinute} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Meter} from '../../components/Meter';
import {useSecondsUntil} from '../../hooks/useCurrentTime';
import {formatTimer} from '../../utils/timeFormat';

interface QrCountdownProps {
  deadline: number;
}

const TOKEN_LIFETIME_SEC = 15 * secondsInMinute;

export const QrCountdown = ({deadline}: QrCountdownProps) => {
  const {t} = useTranslation('checkIn');
  const remainingSeconds = useSecondsUntil(deadline);

  return (
    <View accessible role="timer" style={styles.countdown}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {t('qr.countdown')}
        </AppText>
        <AppText variant="title" isTabular>
          {formatTimer(remainingSeconds)}
        </AppText>
      </View>
      <Meter fraction={remainingSeconds / TOKEN_LIFETIME_SEC} />
    </View>
  );
};

const styles = StyleSheet.create({
  countdown: {gap: 6},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
