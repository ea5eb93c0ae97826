import {millisecondsInSecond} from 'date-fns/constants';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useResendSignInCodeMutation} from '../../api';
import {Button} from '../../components/Button';
import {InlineError} from '../../components/InlineError';
import {showToast} from '../../components/toasts';
import {useSecondsUntil} from '../../hooks/useCurrentTime';
import {getErrorMessage} from '../../i18n/errorMessage';
import {getRetryTime} from '../../utils/requestErrors';
import {formatTimer} from '../../utils/timeFormat';

interface ResendButtonProps {
  phone: string;
  initialResendAt: number;
  onResent: () => void;
}

export const ResendButton = ({
  phone,
  initialResendAt,
  onResent,
}: ResendButtonProps) => {
  const {t} = useTranslation('auth');
  const [resendSignInCode, resend] = useResendSignInCodeMutation();
  const [resendAt, setResendAt] = useState(initialResendAt);
  const remainingSeconds = useSecondsUntil(resendAt);

  const handlePress = async (): Promise<void> => {
    const {data, error} = await resendSignInCode({phone});
    if (!data) {
      setResendAt(getRetryTime(error));
      return;
    }
    setResendAt(Date.now() + data.resendAfterSec * millisecondsInSecond);
    showToast('success', t('code.resent'));
    onResent();
  };

  return (
    <>
      <InlineError message={resend.error && getErrorMessage(resend.error)} />
      <Button
        label={
          remainingSeconds > 0
            ? t('code.resendIn', {timer: formatTimer(remainingSeconds)})
            : t('code.resend')
        }
        variant="text"
        isCompact
        isBusy={resend.isLoading}
        isDisabled={remainingSeconds > 0}
        onPress={handlePress}
      />
    </>
  );
};
