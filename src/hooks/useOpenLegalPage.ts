import {useGetConfigQuery} from '../api';
import {showErrorToast} from '../components/toasts';
import {useServices} from '../context/ServicesProvider';

export type LegalPage = 'privacy' | 'terms' | 'support';

export const useOpenLegalPage = (): ((page: LegalPage) => Promise<void>) => {
  const {browser} = useServices();
  const {data: cachedConfig, refetch} = useGetConfigQuery();

  return async page => {
    try {
      const config = cachedConfig ?? (await refetch().unwrap());
      await browser.openPage(config[`${page}Url`]);
    } catch (error) {
      showErrorToast(error);
    }
  };
};
