import {useNavigation} from '@react-navigation/native';
import {millisecondsInSecond} from 'date-fns/constants';
import {isSupportedCountry} from 'libphonenumber-js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasReason, useSendSignInCodeMutation} from '../../api';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {useLocale} from '../../context/LocaleProvider';
import {getErrorMessage} from '../../i18n/errorMessage';
import {getRetryTime} from '../../utils/requestErrors';
import {AuthLayout} from './AuthLayout';
import {CountryButton} from './CountryButton';
import {applyPhoneEdit, parsePhoneInput, type PhoneInput} from './phoneInput';

export const PhoneSignInScreen = () => {
  const {t} = useTranslation(['auth', 'errors']);
  const navigation = useNavigation();
  const {countryCode: deviceCountryCode} = useLocale();
  const [sendSignInCode, {isLoading}] = useSendSignInCodeMutation();
  const [input, setInput] = useState<PhoneInput>({
    countryCode: isSupportedCountry(deviceCountryCode)
      ? deviceCountryCode
      : 'US',
    text: '',
  });
  const [errorMessage, setErrorMessage] = useState<string>();
  const [phoneWithCode, setPhoneWithCode] = useState<string>();

  const handleChange = (nextInput: PhoneInput): void => {
    setInput(nextInput);
    setErrorMessage(undefined);
  };

  const handleSubmit = async (): Promise<void> => {
    const phone = parsePhoneInput(input);
    if (!phone) {
      setErrorMessage(
        input.text ? t('errors:invalid_phone') : t('phone.required'),
      );
      return;
    }
    setErrorMessage(undefined);

    const {data, error} = await sendSignInCode({phone});
    if (data) {
      setPhoneWithCode(phone);
      navigation.navigate('SignInCode', {
        phone,
        resendAt: Date.now() + data.resendAfterSec * millisecondsInSecond,
      });
    } else if (
      phone === phoneWithCode &&
      hasReason(error, 'resend_interval_not_elapsed', 'resend_limit_exceeded')
    ) {
      // The user came back without changing the number, and can still enter the earlier code.
      navigation.navigate('SignInCode', {phone, resendAt: getRetryTime(error)});
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <AuthLayout title={t('phone.title')} subtitle={t('phone.subtitle')}>
      <TextField
        label={t('phone.label')}
        leading={
          <CountryButton
            countryCode={input.countryCode}
            onChange={countryCode => handleChange({...input, countryCode})}
          />
        }
        value={input.text}
        onChangeText={text => handleChange(applyPhoneEdit(input, text))}
        onSubmitEditing={handleSubmit}
        errorMessage={errorMessage}
        inputMode="tel"
        autoComplete="tel"
      />
      <Button
        label={t('phone.submit')}
        isBusy={isLoading}
        onPress={handleSubmit}
      />
    </AuthLayout>
  );
};
