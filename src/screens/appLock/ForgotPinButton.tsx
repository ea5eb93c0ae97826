import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showErrorToast} from '../../components/toasts';
import {Touchable} from '../../components/Touchable';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signOutAndRemovePin} from '../../store/lock/lockThunks';
import {selectHasUnsentAlert} from '../../store/sos/sosSlice';
import {sizes, spacing} from '../../theme';

export const ForgotPinButton = () => {
  const {t} = useTranslation('appLock');
  const dispatch = useAppDispatch();
  const hasUnsentAlert = useAppSelector(selectHasUnsentAlert);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsConfirming(true)} style={styles.button}>
        <AppText variant="bodyStrong" color="onBrand">
          {t('forgotPin.action')}
        </AppText>
      </Touchable>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('forgotPin.title')}
        message={t(
          hasUnsentAlert ? 'forgotPin.unsentAlertMessage' : 'forgotPin.message',
        )}
        confirmLabel={t('forgotPin.confirm')}
        isDestructive={hasUnsentAlert}
        onConfirm={() => dispatch(signOutAndRemovePin()).catch(showErrorToast)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
