import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';

export const TimeOffNote = () => {
  const {t} = useTranslation('timeOff');
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t('note')}
    </AppText>
  );
};
