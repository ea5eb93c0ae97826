import {useTranslation} from 'react-i18next';

import {showToast} from '../components/toasts';
import {useServices} from '../context/ServicesProvider';

export const useDialNumber = (): ((phoneNumber: string) => Promise<void>) => {
  const {t} = useTranslation();
  const {dialer} = useServices();

  return phoneNumber =>
    dialer
      .dialNumber(phoneNumber)
      .catch(() => showToast('error', t('callFailed', {phoneNumber})));
};
