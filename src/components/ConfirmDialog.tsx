import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import Animated, {FadeIn} from 'react-native-reanimated';

import {useStyles} from '../context/AppThemeProvider';
import {radii, spacing, type Theme, TRANSITION_DURATION_MS} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {ModalPortal} from './ModalHost';
import {ModalTitle} from './ModalTitle';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

// Reanimated skips it when the system reduces motion.
const ENTERING_ANIMATION = FadeIn.duration(TRANSITION_DURATION_MS);

export const ConfirmDialog = ({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  if (!isOpen) {
    return null;
  }
  return (
    <ModalPortal isOpen>
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={StyleSheet.absoluteFill}>
        <Modal
          visible
          overlayAccessibilityLabel={t('dismissDialog')}
          onDismiss={onCancel}
          contentContainerStyle={styles.dialog}>
          <ScrollView>
            <View
              role="alertdialog"
              aria-modal
              aria-label={title}
              style={styles.content}>
              <ModalTitle variant="title">{title}</ModalTitle>
              <AppText color="textSecondary" style={styles.message}>
                {message}
              </AppText>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('cancel')}
                variant="tonal"
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </Modal>
      </Animated.View>
    </ModalPortal>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    dialog: {
      maxHeight: '90%',
      marginHorizontal: spacing.gutter,
      borderRadius: radii.largeCard,
      backgroundColor: colors.surface,
    },
    content: {gap: spacing.sm, padding: spacing.lg},
    message: {marginBottom: spacing.gap},
  });
