import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {MenuRow} from '../../components/MenuRow';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {signOut} from '../../store/session/sessionThunks';
import {selectHasUnsentAlert} from '../../store/sos/sosSlice';

export const SignOutRow = () => {
  const {t} = useTranslation(['auth', 'sos']);
  const dispatch = useAppDispatch();
  const hasUnsentAlert = useAppSelector(selectHasUnsentAlert);
  const [isConfirming, setIsConfirming] = useState(false);

  const dialogText = hasUnsentAlert
    ? {
        title: t('sos:signOutWarning.title'),
        message: t('sos:signOutWarning.message'),
        confirmLabel: t('sos:signOutWarning.confirm'),
      }
    : {
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      };

  return (
    <>
      <MenuRow
        icon="logout"
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialogText}
        isOpen={isConfirming}
        isDestructive={hasUnsentAlert}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
