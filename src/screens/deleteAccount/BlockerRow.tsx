import {useTranslation} from 'react-i18next';

import type {DeletionBlocker, DeletionBlockerType} from '../../api';
import {Button} from '../../components/Button';
import {ExplanationRow} from '../../components/ExplanationRow';
import type {IconName} from '../../components/Icon';
import {useOpenLegalPage} from '../../hooks/useOpenLegalPage';
import {useAppDispatch} from '../../store/hooks';
import {sosSheetOpened} from '../../store/sos/sosSheetSlice';
import {CallSpaButton} from '../joinSpa/CallSpaButton';

interface BlockerRowProps {
  blocker: DeletionBlocker;
}

const BLOCKER_ICONS: Record<DeletionBlockerType, IconName> = {
  active_bookings: 'calendar-check-outline',
  payment_pending: 'credit-card-clock-outline',
  refund_pending: 'cash-refund',
  active_sos: 'alarm-light-outline',
};

export const BlockerRow = ({blocker}: BlockerRowProps) => {
  const {type, spa, bookingCount} = blocker;
  const {t} = useTranslation('deleteAccount');
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();
  const textValues = {count: bookingCount, spaName: spa?.name};

  const renderAction = () => {
    switch (type) {
      case 'active_bookings':
        return spa && <CallSpaButton spa={spa} />;
      case 'payment_pending':
      case 'refund_pending':
        return (
          <Button
            role="link"
            label={t('contactSupport')}
            icon="lifebuoy"
            variant="tonal"
            isCompact
            onPress={() => openLegalPage('support')}
          />
        );
      case 'active_sos':
        return (
          <Button
            label={t('openSos')}
            variant="destructiveTonal"
            isCompact
            onPress={() => dispatch(sosSheetOpened())}
          />
        );
    }
  };

  return (
    <ExplanationRow
      icon={BLOCKER_ICONS[type]}
      tone={type === 'active_sos' ? 'error' : 'primary'}
      title={t(`blockers.${type}.title`, textValues)}
      message={t(`blockers.${type}.nextStep`, textValues)}>
      {renderAction()}
    </ExplanationRow>
  );
};
