import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {StatusMessage} from '../../components/StatusMessage';

interface EmptyWeekCardProps {
  onStart: () => void;
}

export const EmptyWeekCard = ({onStart}: EmptyWeekCardProps) => {
  const {t} = useTranslation('availability');
  return (
    <Card>
      <StatusMessage
        icon="calendar-clock-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{label: t('empty.action'), onPress: onStart}}
      />
    </Card>
  );
};
