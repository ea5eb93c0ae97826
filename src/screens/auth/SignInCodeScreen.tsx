import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useVerifySignInCodeMutation} from '../../api';
import {Button} from '../../components/Button';
import {CODE_LENGTH, CodeField} from '../../components/CodeField';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getErrorMessage} from '../../i18n/errorMessage';
import {useAppDispatch} from '../../store/hooks';
import {startSession} from '../../store/session/sessionThunks';
import {AuthLayout} from './AuthLayout';
import {ResendButton} from './ResendButton';

type SignInCodeScreenProps = StaticScreenProps<{
  phone: string;
  resendAt: number;
}>;

export const SignInCodeScreen = ({route}: SignInCodeScreenProps) => {
  const {phone, resendAt} = route.params;
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [verifySignInCode, {isLoading}] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const subtitle = t('code.subtitle', {lastDigits: phone.slice(-4)});
  // The code field takes the focus, so a screen reader would skip the subtitle.
  useAnnouncement(subtitle);

  const submitCode = async (completeCode: string): Promise<void> => {
    setErrorMessage(undefined);
    try {
      const signIn = await verifySignInCode({
        phone,
        code: completeCode,
      }).unwrap();
      await dispatch(startSession(signIn));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  const handleChangeCode = (nextCode: string): void => {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH && nextCode !== code && !isLoading) {
      submitCode(nextCode);
    }
  };

  return (
    <AuthLayout title={t('code.title')} subtitle={subtitle}>
      <CodeField
        label={t('code.label')}
        code={code}
        errorMessage={errorMessage}
        onChangeCode={handleChangeCode}
        autoComplete="one-time-code"
      />
      <Button
        label={t('code.submit')}
        isBusy={isLoading}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendButton
          phone={phone}
          initialResendAt={resendAt}
          onResent={() => handleChangeCode('')}
        />
        <Button
          label={t('code.changeNumber')}
          variant="text"
          isCompact
          onPress={() => navigation.goBack()}
        />
      </View>
    </AuthLayout>
  );
};
