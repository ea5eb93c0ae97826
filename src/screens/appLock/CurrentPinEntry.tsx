import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLockoutSeconds} from '../../store/lock/lockSlice';
import {verifyPin} from '../../store/lock/lockThunks';
import {PinEntry} from './PinEntry';

interface CurrentPinEntryProps {
  title: string;
  extraKey?: ReactNode;
  onVerified: () => unknown;
}

/** Asks for the stored PIN. The Lock screen and the settings share one failure count. */
export const CurrentPinEntry = ({
  title,
  extraKey,
  onVerified,
}: CurrentPinEntryProps) => {
  const {t} = useTranslation('appLock');
  const dispatch = useAppDispatch();
  const lockoutSeconds = useAppSelector(selectLockoutSeconds);

  const handleSubmit = async (pin: string): Promise<string | null> => {
    const result = await dispatch(verifyPin(pin));
    if (!result.isCorrect) {
      return t('pin.wrong', {count: result.remainingAttemptCount});
    }
    await onVerified();
    return null;
  };

  return (
    <PinEntry
      title={title}
      extraKey={extraKey}
      lockoutSeconds={lockoutSeconds}
      onSubmit={handleSubmit}
    />
  );
};
