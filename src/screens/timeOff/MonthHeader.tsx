import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useLocale} from '../../context/LocaleProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {capitalizeFirstLetter} from '../../utils/text';
import {formatDate} from '../../utils/timeFormat';
import {getNextMonth, getPreviousMonth} from './month';

interface MonthHeaderProps {
  month: string;
  minMonth: string;
  onChange: (month: string) => void;
}

export const MonthHeader = ({month, minMonth, onChange}: MonthHeaderProps) => {
  const {t} = useTranslation('timeOff');
  const title = formatDate(month, 'monthWithYear', useLocale());
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('calendar.previousMonth')}
        disabled={month <= minMonth}
        onPress={() => onChange(getPreviousMonth(month))}
      />
      <AppText role="heading" variant="heading" isCentered>
        {capitalizeFirstLetter(title)}
      </AppText>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('calendar.nextMonth')}
        onPress={() => onChange(getNextMonth(month))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
