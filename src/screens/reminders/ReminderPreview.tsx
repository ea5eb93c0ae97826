import {millisecondsInMinute} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {useLocale} from '../../context/LocaleProvider';
import {useServices} from '../../context/ServicesProvider';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppSelector} from '../../store/hooks';
import {buildReminders} from '../../store/reminders/reminders';
import {selectBookings, selectHasSeveralSpas} from '../../store/selectors';
import {spacing} from '../../theme';
import {ReminderBanner} from './ReminderBanner';

interface ReminderPreviewProps {
  leadMin: number;
}

export const ReminderPreview = ({leadMin}: ReminderPreviewProps) => {
  const {t} = useTranslation('reminders');
  const {notifications} = useServices();
  const locale = useLocale();
  const now = useCurrentTime(millisecondsInMinute);
  const bookings = useAppSelector(selectBookings);
  const hasSeveralSpas = useAppSelector(selectHasSeveralSpas);

  const nextReminder = buildReminders(bookings, {
    leadMin,
    hasSeveralSpas,
    locale,
    now,
    maxCount: notifications.maxReminderCount,
  }).find(({triggerAt}) => triggerAt > now);

  return (
    <View style={styles.container}>
      <AppText variant="labelStrong">{t('preview.heading')}</AppText>
      {nextReminder ? (
        <ReminderBanner reminder={nextReminder} />
      ) : (
        <Notice
          icon="calendar-blank-outline"
          tone="primary"
          message={t('preview.empty')}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('preview.privacy')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingVertical: spacing.gap},
});
