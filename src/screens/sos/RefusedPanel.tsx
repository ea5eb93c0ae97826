import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SheetHeader} from '../../components/SheetHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getErrorMessage} from '../../i18n/errorMessage';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsApproved} from '../../store/selectors';
import type {LocalAlert} from '../../store/sos/sosAlerts';
import {sosSheetOpened} from '../../store/sos/sosSheetSlice';
import {EmergencyCallButton} from './EmergencyCallButton';

interface RefusedPanelProps {
  alert: LocalAlert;
  /** Also discards the alert. */
  onClose: () => void;
}

export const RefusedPanel = ({alert, onClose}: RefusedPanelProps) => {
  const {t} = useTranslation('sos');
  const dispatch = useAppDispatch();
  const isApproved = useAppSelector(selectIsApproved);
  // An alert that the server received before the session ended remains active.
  const title = t(alert.record ? 'refused.stillActiveTitle' : 'refused.title');
  const message = alert.record
    ? t('refused.stillActiveMessage')
    : t('refused.message', {spaName: alert.spa.name});

  useAnnouncement(title);

  const restartSheet = (): void => {
    onClose();
    dispatch(sosSheetOpened());
  };

  return (
    <>
      <SheetHeader title={t('name')} onClose={onClose} />
      <StatusMessage
        icon="alert-outline"
        tone="error"
        title={title}
        message={message}
      />
      <Notice
        icon="information-outline"
        tone="warning"
        message={getErrorMessage({reason: alert.refusalReason})}
      />
      <EmergencyCallButton spa={alert.spa} variant="destructive" />
      {isApproved && (
        <Button
          label={t('refused.startAgain')}
          variant="tonal"
          onPress={restartSheet}
        />
      )}
    </>
  );
};
