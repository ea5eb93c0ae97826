import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Booking, hasReason, useCheckInByCodeMutation} from '../../api';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CODE_LENGTH, CodeField} from '../../components/CodeField';
import {useServices} from '../../context/ServicesProvider';
import {useIsBefore, useSecondsUntil} from '../../hooks/useCurrentTime';
import {getErrorMessage} from '../../i18n/errorMessage';
import {getRetryTime} from '../../utils/requestErrors';
import {formatTimer} from '../../utils/timeFormat';

interface CodeEntryProps {
  onCheckedIn: (booking: Booking) => void;
}

interface LockoutButtonProps {
  lockedUntil: number;
}

export const CodeEntry = ({onCheckedIn}: CodeEntryProps) => {
  const {t} = useTranslation('checkIn');
  const {haptics} = useServices();
  const [checkInByCode, {error, isLoading, reset}] = useCheckInByCodeMutation();
  const [code, setCode] = useState('');
  const [lockedUntil, setLockedUntil] = useState(0);
  const isLocked = useIsBefore(lockedUntil);
  const hasLockoutEnded = hasReason(error, 'code_entry_locked') && !isLocked;

  const handleChangeCode = (nextCode: string): void => {
    setCode(nextCode);
    if (error && !isLocked) {
      reset();
    }
  };

  const handleSubmit = async (): Promise<void> => {
    const result = await checkInByCode({code});
    if (result.data) {
      onCheckedIn(result.data);
    } else {
      haptics.playEffect('error');
      setLockedUntil(getRetryTime(result.error));
    }
  };

  return (
    <>
      <AppText color="textSecondary">{t('code.instruction')}</AppText>
      <CodeField
        label={t('code.label')}
        code={code}
        errorMessage={
          error && !hasLockoutEnded ? getErrorMessage(error) : undefined
        }
        onChangeCode={handleChangeCode}
      />
      {isLocked ? (
        <LockoutButton lockedUntil={lockedUntil} />
      ) : (
        <Button
          label={t('code.submit')}
          isBusy={isLoading}
          isDisabled={code.length < CODE_LENGTH}
          onPress={handleSubmit}
        />
      )}
    </>
  );
};

const LockoutButton = ({lockedUntil}: LockoutButtonProps) => {
  const {t} = useTranslation('checkIn');
  const timer = formatTimer(useSecondsUntil(lockedUntil));
  return (
    <Button label={t('code.lockedFor', {timer})} icon="lock-clock" isDisabled />
  );
};
