import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {type Therapist, useUpdateProfileMutation} from '../../api';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/RowGroup';
import {showResultToast} from '../../components/toasts';
import {ToggleRow} from '../../components/ToggleRow';
import {spacing} from '../../theme';
import {preventLineBreaks} from '../../utils/timeFormat';

interface LateChangeSettingsProps {
  profile: Therapist;
}

export const LateChangeSettings = ({profile}: LateChangeSettingsProps) => {
  const {t} = useTranslation('reminders');
  const [updateProfile, {isLoading, originalArgs}] = useUpdateProfileMutation();
  const pendingValue = isLoading ? originalArgs?.lateChangeSms : undefined;

  const handleToggle = async (lateChangeSms: boolean): Promise<void> => {
    // Concurrent requests could reach the server out of order.
    if (isLoading) {
      return;
    }
    showResultToast(
      await updateProfile({lateChangeSms}),
      t(lateChangeSms ? 'lateChanges.turnedOn' : 'lateChanges.turnedOff'),
    );
  };

  return (
    <RowGroup title={t('lateChanges.heading')}>
      <ToggleRow
        icon="message-text-outline"
        title={t('lateChanges.title')}
        description={t('lateChanges.description', {
          phoneNumber: preventLineBreaks(
            formatIncompletePhoneNumber(profile.phone),
          ),
        })}
        isOn={pendingValue ?? profile.lateChangeSms}
        onChange={handleToggle}
      />
      <AppText variant="label" color="textSecondary" style={styles.explanation}>
        {t('lateChanges.explanation')}
      </AppText>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  explanation: {paddingVertical: spacing.gap},
});
