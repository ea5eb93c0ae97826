import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {LOCKOUT_DURATION_SECONDS} from '../../store/lock/lockSlice';
import {formatTimer} from '../../utils/timeFormat';

interface LockoutNoticeProps {
  seconds: number;
}

/** A screen reader announces the lockout once, not at every tick. */
export const LockoutNotice = ({seconds}: LockoutNoticeProps) => {
  const {t} = useTranslation('appLock');
  useAnnouncement(
    t('pin.lockoutAnnouncement', {seconds: LOCKOUT_DURATION_SECONDS}),
  );
  return (
    <Notice
      icon="lock-clock"
      tone="warning"
      message={t('pin.lockout', {timer: formatTimer(seconds)})}
    />
  );
};
