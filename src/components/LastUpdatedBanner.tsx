import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {useLocale} from '../context/LocaleProvider';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTimeSelector} from '../hooks/useCurrentTime';
import {spacing, type Theme} from '../theme';
import {isRequestError, NO_CONNECTION} from '../utils/requestErrors';
import {getDateInZone} from '../utils/spaTime';
import {formatDate, formatTime, preventLineBreaks} from '../utils/timeFormat';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface LastUpdatedBannerProps {
  query: {error?: unknown; fulfilledTimeStamp?: number};
}

interface BannerContentProps {
  isOffline: boolean;
  updatedAt: number;
}

/** Shown while a query has cached data that could not be refreshed. */
export const LastUpdatedBanner = ({
  query: {error, fulfilledTimeStamp},
}: LastUpdatedBannerProps) =>
  error && fulfilledTimeStamp ? (
    <BannerContent
      isOffline={isRequestError(error) && error.reason === NO_CONNECTION}
      updatedAt={fulfilledTimeStamp}
    />
  ) : null;

const BannerContent = ({isOffline, updatedAt}: BannerContentProps) => {
  const {t} = useTranslation();
  const locale = useLocale();
  const styles = useStyles(createStyles);
  const today = useTimeSelector(now => getDateInZone(now, locale.timeZone));

  const date = getDateInZone(updatedAt, locale.timeZone);
  const clockTime = preventLineBreaks(
    formatTime(updatedAt, locale.timeZone, locale),
  );
  const time =
    date === today
      ? clockTime
      : `${formatDate(date, 'short', locale)}, ${clockTime}`;
  const message = t(isOffline ? 'lastUpdated.offline' : 'lastUpdated.failed', {
    time,
  });
  // Every mounted screen has a banner, and only the visible one speaks.
  useAnnouncement(useIsFocused() ? message : undefined);

  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" color="warning" size={18} />
      <AppText variant="captionStrong" color="warning">
        {message}
      </AppText>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      backgroundColor: colors.warningContainer,
    },
  });
