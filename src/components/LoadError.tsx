import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {getErrorMessage} from '../i18n/errorMessage';
import {Card} from './Card';
import {StatusMessage} from './StatusMessage';

interface LoadErrorProps {
  query: {error?: unknown; isFetching: boolean; refetch: () => unknown};
}

/** The state of a query that failed and has no cached data. */
export const LoadError = ({query}: LoadErrorProps) => {
  const {t} = useTranslation();
  const message = getErrorMessage(query.error);
  useAnnouncement(message);

  return (
    <Card>
      <StatusMessage
        icon="cloud-off-outline"
        tone="warning"
        title={t('loadFailed')}
        message={message}
        action={{
          label: t('retry'),
          isBusy: query.isFetching,
          onPress: () => query.refetch(),
        }}
      />
    </Card>
  );
};
