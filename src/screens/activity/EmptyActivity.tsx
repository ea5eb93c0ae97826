import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {StatusMessage} from '../../components/StatusMessage';
import {useAppSelector} from '../../store/hooks';
import {selectIsApproved} from '../../store/selectors';

export const EmptyActivity = () => {
  const {t} = useTranslation('activity');
  const navigation = useNavigation();
  const isApproved = useAppSelector(selectIsApproved);

  return (
    <Card>
      <StatusMessage
        icon="bell-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t(isApproved ? 'empty.seeBookings' : 'empty.findSpa'),
          onPress: () => navigation.goBack(),
        }}
      />
    </Card>
  );
};
