import {useTranslation} from 'react-i18next';

import {calendarFeedApi} from '../../api';
import {Card} from '../../components/Card';
import {StatusMessage} from '../../components/StatusMessage';
import {showResultToast} from '../../components/toasts';

export const EnableFeedCard = () => {
  const {t} = useTranslation('calendarFeed');
  const [enableFeed, {isLoading}] =
    calendarFeedApi.useEnableCalendarFeedMutation();

  const handlePress = async (): Promise<void> =>
    showResultToast(await enableFeed(), t('off.done'));

  return (
    <Card>
      <StatusMessage
        icon="calendar-sync-outline"
        title={t('off.title')}
        message={t('off.message')}
        action={{
          label: t('off.action'),
          isBusy: isLoading,
          onPress: handlePress,
        }}
      />
    </Card>
  );
};
