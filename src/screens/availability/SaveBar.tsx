import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ActionBar} from '../../components/ActionBar';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DiscardDialog} from '../../components/DiscardDialog';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';

interface SaveBarProps {
  isSaving: boolean;
  onDiscard: () => void;
  onSave: () => void;
}

/** At a font scale of 1. With less room, the buttons move below the status. */
const MIN_STATUS_WIDTH = 72;

export const SaveBar = ({isSaving, onDiscard, onSave}: SaveBarProps) => {
  const {t} = useTranslation(['availability', 'common']);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {fontScale} = useWindowDimensions();
  useAnnouncement(t('week.unsaved'));

  return (
    <ActionBar>
      <AppText
        variant="label"
        color="textSecondary"
        style={[styles.status, {flexBasis: MIN_STATUS_WIDTH * fontScale}]}>
        {t('week.unsaved')}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={t('week.discard')}
          variant="tonal"
          isCompact
          isDisabled={isSaving}
          onPress={() => setIsConfirmingDiscard(true)}
          style={styles.button}
        />
        <Button
          label={t('common:save')}
          isCompact
          isBusy={isSaving}
          onPress={onSave}
          style={styles.button}
        />
      </View>
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  status: {flexGrow: 9},
  buttons: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.gap,
  },
  button: {flexGrow: 1, minWidth: 88},
});
