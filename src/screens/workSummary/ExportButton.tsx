import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Spa, workSummaryApi} from '../../api';
import {UNCACHED_QUERY} from '../../api/caching';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/toasts';
import {useLocale} from '../../context/LocaleProvider';
import {useServices} from '../../context/ServicesProvider';
import {findAppLanguage} from '../../i18n/languages';
import {useAppDispatch} from '../../store/hooks';
import {buildExportFile, getDecimalSeparator} from './exportFile';
import type {Period} from './period';

interface ExportButtonProps {
  period: Period;
  /** Undefined for all spas. */
  spa?: Spa;
}

export const ExportButton = ({period, spa}: ExportButtonProps) => {
  const {t} = useTranslation('workSummary');
  const {sharing} = useServices();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const [isDownloading, setIsDownloading] = useState(false);

  const downloadCsv = (): Promise<string> =>
    dispatch(
      workSummaryApi.endpoints.exportWorkSummary.initiate(
        {
          from: period.from,
          to: period.to,
          spaId: spa?.id,
          language: findAppLanguage(locale.languageTag),
          decimalSeparator: getDecimalSeparator(locale),
        },
        UNCACHED_QUERY,
      ),
    ).unwrap();

  const handlePress = async (): Promise<void> => {
    setIsDownloading(true);
    try {
      const csv = await downloadCsv().finally(() => setIsDownloading(false));
      await sharing.shareFile(buildExportFile(csv, period, spa?.name));
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <Button
      label={t('export.action')}
      variant="tonal"
      icon="tray-arrow-up"
      isBusy={isDownloading}
      onPress={handlePress}
    />
  );
};
