import {useTranslation} from 'react-i18next';

import {type Spa, useRequestMembershipMutation} from '../../api';
import {Button} from '../../components/Button';
import {showResultToast} from '../../components/toasts';

interface RequestButtonProps {
  spa: Spa;
  isRepeat?: boolean;
}

export const RequestButton = ({spa, isRepeat = false}: RequestButtonProps) => {
  const {t} = useTranslation('joinSpa');
  const [requestMembership, {isLoading}] = useRequestMembershipMutation();

  const handlePress = async (): Promise<void> =>
    showResultToast(
      await requestMembership({spaId: spa.id}),
      t('requestSent', {spaName: spa.name}),
    );

  return (
    <Button
      label={t(isRepeat ? 'askAgain' : 'request')}
      aria-label={t(isRepeat ? 'askAgainLabel' : 'requestLabel', {
        spaName: spa.name,
      })}
      variant={isRepeat ? 'tonal' : 'primary'}
      isCompact
      isBusy={isLoading}
      onPress={handlePress}
    />
  );
};
