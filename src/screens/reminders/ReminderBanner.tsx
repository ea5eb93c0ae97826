import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Logo} from '../../components/Logo';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {useTimeSelector} from '../../hooks/useCurrentTime';
import {formatRelativeDate} from '../../i18n/relativeDate';
import type {Reminder} from '../../services/Notifications';
import {radii, spacing, type Theme} from '../../theme';
import {getDateInZone} from '../../utils/spaTime';
import {formatTime} from '../../utils/timeFormat';

interface ReminderBannerProps {
  reminder: Reminder;
}

/** Draws `reminder` like a system notification, with its trigger time on the device's clock. */
export const ReminderBanner = ({
  reminder: {title, body, triggerAt},
}: ReminderBannerProps) => {
  const {t} = useTranslation('reminders');
  const styles = useStyles(createStyles);
  const locale = useLocale();
  const today = useTimeSelector(now => getDateInZone(now, locale.timeZone));
  const triggerDate = getDateInZone(triggerAt, locale.timeZone);

  return (
    <View accessible style={styles.banner}>
      <View style={styles.appIcon}>
        <Logo size={24} />
      </View>
      <View style={styles.text}>
        <AppText variant="captionStrong" color="onPrimaryContainer">
          {t('preview.time', {
            date: formatRelativeDate(triggerDate, today, locale),
            time: formatTime(triggerAt, locale.timeZone, locale),
          })}
        </AppText>
        <AppText variant="labelStrong">{title}</AppText>
        <AppText variant="label">{body}</AppText>
      </View>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
      padding: spacing.gap,
      borderRadius: radii.card,
      backgroundColor: colors.primaryContainer,
    },
    appIcon: {
      padding: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.brand,
    },
    text: {flex: 1},
  });
