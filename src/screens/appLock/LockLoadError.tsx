import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {StatusMessage} from '../../components/StatusMessage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch} from '../../store/hooks';
import {loadLock} from '../../store/lock/lockThunks';

export const LockLoadError = () => {
  const {t} = useTranslation(['appLock', 'common']);
  const dispatch = useAppDispatch();
  useAnnouncement(t('loadFailed.title'));

  return (
    <Card>
      <StatusMessage
        icon="lock-alert-outline"
        tone="warning"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        action={{label: t('common:retry'), onPress: () => dispatch(loadLock())}}
      />
    </Card>
  );
};
