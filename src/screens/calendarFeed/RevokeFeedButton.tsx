import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {calendarFeedApi} from '../../api';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showResultToast} from '../../components/toasts';

export const RevokeFeedButton = () => {
  const {t} = useTranslation('calendarFeed');
  const [revokeFeed, {isLoading}] =
    calendarFeedApi.useRevokeCalendarFeedMutation();
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);

  const handleConfirm = async (): Promise<void> => {
    const result = await revokeFeed();
    setIsConfirmingRevocation(false);
    showResultToast(result, t('revoke.done'));
  };

  return (
    <>
      <Button
        label={t('revoke.action')}
        variant="destructiveTonal"
        onPress={() => setIsConfirmingRevocation(true)}
      />
      <ConfirmDialog
        isOpen={isConfirmingRevocation}
        title={t('revoke.title')}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        cancelLabel={t('revoke.cancel')}
        isDestructive
        isBusy={isLoading}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirmingRevocation(false)}
      />
    </>
  );
};
