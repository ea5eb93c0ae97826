import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {hasReason, useDeleteAccountMutation} from '../../api';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {InlineError} from '../../components/InlineError';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/toasts';
import {getErrorMessage} from '../../i18n/errorMessage';
import {useAppDispatch} from '../../store/hooks';
import {clearSession} from '../../store/session/sessionThunks';
import {spacing} from '../../theme';

interface DeletionFormProps {
  /** Called when the server finds a blocker that arose after the blockers were listed. */
  onBlocked: () => void;
}

export const DeletionForm = ({onBlocked}: DeletionFormProps) => {
  const {t} = useTranslation('deleteAccount');
  const dispatch = useAppDispatch();
  const [deleteAccount, {error, isLoading}] = useDeleteAccountMutation();
  const [confirmationText, setConfirmationText] = useState('');
  const word = t('confirmationWord');
  const isConfirmed =
    confirmationText.replace(/\s/g, '').toUpperCase() === word;

  const submitForm = async (): Promise<void> => {
    const result = await deleteAccount();
    if (!result.error) {
      await dispatch(clearSession());
      showToast('success', t('deleted'));
    } else if (hasReason(result.error, 'deletion_blocked')) {
      onBlocked();
    }
  };

  return (
    <Card style={styles.card}>
      <TextField
        label={t('confirmationLabel', {word})}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <InlineError message={error && getErrorMessage(error)} />
      <Button
        label={t('submit')}
        variant="destructive"
        isBusy={isLoading}
        isDisabled={!isConfirmed}
        onPress={submitForm}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
});
