import {useTranslation} from 'react-i18next';

import {type Membership, useEndMembershipMutation} from '../../api';
import {Button} from '../../components/Button';
import {showResultToast} from '../../components/toasts';

interface CancelRequestButtonProps {
  membership: Membership;
}

export const CancelRequestButton = ({membership}: CancelRequestButtonProps) => {
  const {t} = useTranslation(['joinSpa', 'common']);
  const [endMembership, {isLoading}] = useEndMembershipMutation();

  const handlePress = async (): Promise<void> =>
    showResultToast(
      await endMembership({id: membership.id, status: 'pending'}),
      t('requestCancelled'),
    );

  return (
    <Button
      label={t('common:cancel')}
      aria-label={t('cancelLabel', {spaName: membership.spa.name})}
      variant="tonal"
      isCompact
      isBusy={isLoading}
      onPress={handlePress}
    />
  );
};
