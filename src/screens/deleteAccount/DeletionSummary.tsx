import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {ExplanationRow} from '../../components/ExplanationRow';
import {RowGroup} from '../../components/RowGroup';
import {StatusMessage} from '../../components/StatusMessage';

/** What a deletion erases and what it keeps. */
export const DeletionSummary = () => {
  const {t} = useTranslation('deleteAccount');
  return (
    <>
      <Card>
        <StatusMessage
          icon="account-remove-outline"
          tone="error"
          title={t('warning.title')}
          message={t('warning.message')}
        />
      </Card>
      <RowGroup>
        <ExplanationRow
          icon="delete-outline"
          tone="error"
          title={t('erased.title')}
          message={t('erased.message')}
        />
        <ExplanationRow
          icon="archive-outline"
          title={t('kept.title')}
          message={t('kept.message')}
        />
      </RowGroup>
    </>
  );
};
