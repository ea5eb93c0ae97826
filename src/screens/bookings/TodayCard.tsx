import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {HeaderPanel} from '../../components/HeaderPanel';
import {useLocale} from '../../context/LocaleProvider';
import {getDefaultSpa} from '../../store/defaultSpa';
import {useAppSelector} from '../../store/hooks';
import {
  selectApprovedSpas,
  selectProfile,
  type SpaBooking,
} from '../../store/selectors';
import {spacing} from '../../theme';
import {getDateInZone} from '../../utils/spaTime';
import {formatDate} from '../../utils/timeFormat';
import {StatisticsBar} from './StatisticsBar';
import {summarizeToday} from './todaySummary';

interface TodayCardProps {
  bookings: SpaBooking[];
  now: number;
}

export const TodayCard = ({bookings, now}: TodayCardProps) => {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const locale = useLocale();
  const profile = useAppSelector(selectProfile);
  const spas = useAppSelector(selectApprovedSpas);

  const spa = getDefaultSpa({spas, bookings, lastUsedSpaId: null, now});
  if (!spa) {
    return null;
  }
  const summary = summarizeToday(bookings, now);
  const date = formatDate(getDateInZone(now, spa.timezone), 'medium', locale);

  return (
    <>
      <HeaderPanel color="surface">
        <View style={styles.identity}>
          <Avatar
            name={profile?.displayName ?? ''}
            photoUrl={profile?.photoUrl}
            size={56}
          />
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {t('today.title', {date})}
            </AppText>
            <AppText variant="labelStrong" color="primary">
              {spas.length > 1
                ? t('today.spaCount', {count: spas.length})
                : spa.name}
            </AppText>
          </View>
        </View>
        {summary.clients.length > 0 && (
          <View style={styles.clients}>
            {summary.clients.map(({bookingId, shortName, isServed}) =>
              isServed ? (
                <Chip
                  key={bookingId}
                  label={shortName}
                  accessibilityLabel={t('today.servedClient', {
                    name: shortName,
                  })}
                  tone="success"
                  icon="check"
                />
              ) : (
                <Chip key={bookingId} label={shortName} />
              ),
            )}
          </View>
        )}
      </HeaderPanel>
      <StatisticsBar
        summary={summary}
        defaultCurrency={spa.currency}
        onPress={() => navigation.navigate('WorkSummary')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  titles: {flex: 1},
  clients: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingRight: spacing.gap,
  },
});
