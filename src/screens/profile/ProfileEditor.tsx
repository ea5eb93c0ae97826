import {useNavigation} from '@react-navigation/native';
import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import {type Therapist, useUpdateProfileMutation} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {HeaderPanel} from '../../components/HeaderPanel';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {showResultToast} from '../../components/toasts';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {
  useContentStyle,
  useHomeIndicatorInset,
} from '../../hooks/useContentStyle';
import {sizes, spacing} from '../../theme';
import {AboutFields} from './AboutFields';
import {PhotoEditor} from './PhotoEditor';
import {buildUpdateRequest, getFormValues} from './profileForm';
import {SpecialtiesField} from './SpecialtiesField';
import {usePhotoUpload} from './usePhotoUpload';

interface ProfileEditorProps {
  profile: Therapist;
  capturedPhotoUri: string | undefined;
}

// Keeps a focused field and its error message above the action bar.
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.xl;

export const ProfileEditor = ({
  profile,
  capturedPhotoUri,
}: ProfileEditorProps) => {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const homeIndicatorInset = useHomeIndicatorInset();
  const [updateProfile, {isSuccess: isSaved}] = useUpdateProfileMutation();
  const photoUpload = usePhotoUpload(capturedPhotoUri);
  const {control, formState, handleSubmit, reset} = useForm({
    defaultValues: getFormValues(profile),
    mode: 'onChange',
  });
  const hasChanges = formState.isDirty || photoUpload.pendingUri !== undefined;

  // The screen closes once the photo is saved too, and the guard no longer blocks navigation.
  useEffect(() => {
    if (isSaved && !hasChanges) {
      navigation.goBack();
    }
  }, [hasChanges, isSaved, navigation]);

  const submitForm = handleSubmit(async values => {
    Keyboard.dismiss();
    photoUpload.retryUpload?.();
    const result = await updateProfile(buildUpdateRequest(values));
    showResultToast(result, t('form.saved'));
    if (result.data) {
      reset(getFormValues(result.data));
    }
  });

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}>
        <HeaderPanel color="brand" overlap={64} />
        <PhotoEditor profile={profile} upload={photoUpload} />
        <AboutFields control={control} />
        <SpecialtiesField control={control} />
        <RowGroup>
          <DetailRow
            icon="cellphone-lock"
            label={t('form.phoneLabel')}
            value={formatIncompletePhoneNumber(profile.phone)}
          />
        </RowGroup>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: homeIndicatorInset}}>
        <ActionBar>
          <Button
            label={t('common:save')}
            isBusy={formState.isSubmitting}
            onPress={() => submitForm()}
            style={styles.saveButton}
          />
        </ActionBar>
      </KeyboardStickyView>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  saveButton: {flex: 1},
});
