import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {ListHeading} from '../../components/ListHeading';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../context/LocaleProvider';
import {formatDuration} from '../../i18n/duration';
import {sizes, spacing} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/text';
import {formatDate} from '../../utils/timeFormat';
import {BookingRow} from './BookingRow';
import type {ScheduleItem} from './scheduleItems';

interface ScheduleRowProps {
  item: ScheduleItem;
  includesEarlier: boolean;
  onToggleEarlier: () => void;
}

interface CaptionRowProps {
  icon: IconName;
  text: string;
}

export const ScheduleRow = ({
  item,
  includesEarlier,
  onToggleEarlier,
}: ScheduleRowProps) => {
  const {t} = useTranslation('bookings');
  const locale = useLocale();

  switch (item.type) {
    case 'todayHeading':
      return (
        <ListHeading title={t('schedule.today')}>
          {item.earlierCount > 0 && (
            <Touchable
              aria-expanded={includesEarlier}
              onPress={onToggleEarlier}
              style={styles.toggle}>
              <AppText variant="label" color="onBrand">
                {t('schedule.earlier', {count: item.earlierCount})}
              </AppText>
              <Icon
                name={includesEarlier ? 'chevron-up' : 'chevron-down'}
                color="onBrand"
                size={18}
              />
            </Touchable>
          )}
        </ListHeading>
      );
    case 'tomorrowHeading':
      return <ListHeading title={t('schedule.tomorrow')} />;
    case 'dateHeading':
      return (
        <ListHeading
          title={capitalizeFirstLetter(formatDate(item.date, 'long', locale))}
        />
      );
    case 'booking':
      return <BookingRow booking={item.booking} />;
    case 'freeTime':
      return (
        <CaptionRow
          icon="coffee-outline"
          text={t('schedule.free', {
            duration: formatDuration(item.durationMin),
          })}
        />
      );
    case 'endOfToday':
      return (
        <CaptionRow
          icon="weather-sunset"
          text={t(
            item.hadBookings
              ? 'schedule.nothingElseToday'
              : 'schedule.nothingToday',
          )}
        />
      );
  }
};

const CaptionRow = ({icon, text}: CaptionRowProps) => (
  <View style={styles.caption}>
    <Icon name={icon} color="onBrand" size={18} />
    <AppText variant="label" color="onBrand">
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.gap,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
