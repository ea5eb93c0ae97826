import {useTranslation} from 'react-i18next';

import {ExplanationRow} from '../../components/ExplanationRow';
import {RowGroup} from '../../components/RowGroup';

export const FeedExplanation = () => {
  const {t} = useTranslation('calendarFeed');
  return (
    <RowGroup title={t('about')}>
      <ExplanationRow
        icon="shield-check-outline"
        title={t('content.title')}
        message={t('content.message')}
      />
      <ExplanationRow
        icon="link-variant"
        title={t('access.title')}
        message={t('access.message')}
      />
      <ExplanationRow
        icon="update"
        title={t('delay.title')}
        message={t('delay.message')}
      />
    </RowGroup>
  );
};
