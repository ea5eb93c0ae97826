import {useTranslation} from 'react-i18next';

import {MenuRow} from '../../components/MenuRow';
import {useLocationPermission} from './useLocationPermission';

export const SosLocationRow = () => {
  const {t} = useTranslation(['sos', 'common']);
  const {status, changePermission} = useLocationPermission();
  return (
    <MenuRow
      icon="map-marker-outline"
      title={t('location.title')}
      value={status && t(status === 'granted' ? 'common:on' : 'common:off')}
      onPress={changePermission}
    />
  );
};
