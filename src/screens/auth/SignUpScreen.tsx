import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  hasReason,
  useCreateProfileMutation,
  useGetConfigQuery,
} from '../../api';
import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {IconButton} from '../../components/IconButton';
import {InlineError} from '../../components/InlineError';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/toasts';
import {useOpenLegalPage} from '../../hooks/useOpenLegalPage';
import {getErrorMessage} from '../../i18n/errorMessage';
import {useAppDispatch} from '../../store/hooks';
import {profileCreated} from '../../store/session/sessionSlice';
import {signOut} from '../../store/session/sessionThunks';
import {spacing} from '../../theme';
import {AuthLayout} from './AuthLayout';
import {validateDisplayName} from './displayName';

interface SignUpValues {
  displayName: string;
  ageConfirmed: boolean;
  termsAccepted: boolean;
}

export const SignUpScreen = () => {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();
  const configQuery = useGetConfigQuery();
  const [createProfile] = useCreateProfileMutation();

  const {control, formState, handleSubmit, setError} = useForm<SignUpValues>({
    defaultValues: {displayName: '', ageConfirmed: false, termsAccepted: false},
  });
  const {field: nameField} = useController({
    control,
    name: 'displayName',
    rules: {validate: validateDisplayName},
  });
  const {field: ageField} = useController({control, name: 'ageConfirmed'});
  const {field: termsField} = useController({
    control,
    name: 'termsAccepted',
    rules: {required: t('signUp.termsRequired')},
  });

  const submitForm = handleSubmit(async ({displayName, ageConfirmed}) => {
    try {
      const {termsVersion} =
        configQuery.data ?? (await configQuery.refetch().unwrap());
      await createProfile({displayName, ageConfirmed, termsVersion}).unwrap();
    } catch (error) {
      if (hasReason(error, 'terms_outdated')) {
        await configQuery.refetch();
      }
      // `profile_exists` means that an earlier attempt succeeded and its response was lost.
      if (!hasReason(error, 'profile_exists')) {
        setError('root', {message: getErrorMessage(error)});
        return;
      }
    }
    dispatch(profileCreated());
    showToast('success', t('signUp.created'));
  });

  return (
    <AuthLayout title={t('signUp.title')} subtitle={t('signUp.subtitle')}>
      <TextField
        label={t('signUp.nameLabel')}
        value={nameField.value}
        onChangeText={nameField.onChange}
        errorMessage={formState.errors.displayName?.message}
        autoCapitalize="words"
        autoComplete="name"
      />
      <View>
        <CheckboxRow
          label={t('signUp.ageConfirmation')}
          isChecked={ageField.value}
          onChange={ageField.onChange}
        />
        <View style={styles.termsRow}>
          <View style={styles.termsCheckbox}>
            <CheckboxRow
              label={t('signUp.termsAcceptance')}
              isChecked={termsField.value}
              onChange={termsField.onChange}
            />
          </View>
          <IconButton
            role="link"
            icon="open-in-new"
            color="primary"
            label={t('signUp.readTerms')}
            onPress={() => openLegalPage('terms')}
          />
        </View>
        <InlineError
          message={
            formState.errors.termsAccepted?.message ??
            formState.errors.root?.message
          }
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('signUp.submit')}
          isBusy={formState.isSubmitting}
          isDisabled={!ageField.value}
          onPress={() => submitForm()}
        />
        <Button
          label={t('signUp.useAnotherNumber')}
          variant="text"
          isCompact
          onPress={() => dispatch(signOut())}
        />
      </View>
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  termsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.gap,
  },
  termsCheckbox: {flex: 1},
  actions: {gap: spacing.sm},
});
