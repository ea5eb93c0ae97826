import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasReason, type Membership, useEndMembershipMutation} from '../../api';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showResultToast} from '../../components/toasts';
import {useDialNumber} from '../../hooks/useDialNumber';
import {useAppSelector} from '../../store/hooks';
import {selectHasSeveralSpas} from '../../store/selectors';

interface LeaveSpaButtonProps {
  membership: Membership;
}

export const LeaveSpaButton = ({membership}: LeaveSpaButtonProps) => {
  const {name: spaName, frontDeskPhoneNumber} = membership.spa;
  const {t} = useTranslation(['joinSpa', 'common', 'errors']);
  const dialNumber = useDialNumber();
  const hasSeveralSpas = useAppSelector(selectHasSeveralSpas);
  const [endMembership, {isLoading}] = useEndMembershipMutation();
  const [openDialog, setOpenDialog] = useState<'confirmation' | 'refusal'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  const leaveSpa = async (): Promise<void> => {
    const result = await endMembership({id: membership.id});
    if (
      hasReason(result.error, 'active_bookings_exist') &&
      frontDeskPhoneNumber
    ) {
      setOpenDialog('refusal');
    } else {
      closeDialog();
      showResultToast(result, t('leave.done', {spaName}));
    }
  };

  const callSpa = (): void => {
    closeDialog();
    dialNumber(frontDeskPhoneNumber);
  };

  return (
    <>
      <Button
        label={t('leave.action')}
        aria-label={t('leave.actionLabel', {spaName})}
        variant="destructiveTonal"
        isCompact
        onPress={() => setOpenDialog('confirmation')}
      />
      <ConfirmDialog
        isOpen={openDialog === 'confirmation'}
        title={t('leave.title', {spaName})}
        message={t(hasSeveralSpas ? 'leave.message' : 'leave.lastSpaMessage')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        isDestructive
        isBusy={isLoading}
        onConfirm={leaveSpa}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isOpen={openDialog === 'refusal'}
        title={t('leave.refusalTitle')}
        message={t('errors:active_bookings_exist')}
        confirmLabel={t('common:callSpa')}
        cancelLabel={t('common:close')}
        onConfirm={callSpa}
        onCancel={closeDialog}
      />
    </>
  );
};
