import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {MenuRow} from '../../components/MenuRow';
import {formatDuration} from '../../i18n/duration';
import {useAppSelector} from '../../store/hooks';
import {selectReminderLeadMin} from '../../store/preferences/preferencesSlice';

export const RemindersRow = () => {
  const {t} = useTranslation(['navigation', 'common']);
  const navigation = useNavigation();
  const leadMin = useAppSelector(selectReminderLeadMin);
  return (
    <MenuRow
      icon="bell-ring-outline"
      title={t('reminders')}
      value={leadMin === null ? t('common:off') : formatDuration(leadMin)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
};
