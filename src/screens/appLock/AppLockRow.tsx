import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {MenuRow} from '../../components/MenuRow';
import {useAppSelector} from '../../store/hooks';
import {selectIsLockEnabled} from '../../store/lock/lockSlice';

export const AppLockRow = () => {
  const {t} = useTranslation(['appLock', 'common']);
  const navigation = useNavigation();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  return (
    <MenuRow
      icon="lock-outline"
      title={t('title')}
      value={t(isLockEnabled ? 'common:on' : 'common:off')}
      onPress={() => navigation.navigate('AppLock')}
    />
  );
};
