import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showErrorToast} from '../../components/toasts';
import {useServices} from '../../context/ServicesProvider';

export type PhotoPermission = 'camera' | 'photoLibrary';

interface PermissionDialogProps {
  name: PhotoPermission;
  onClose: () => void;
}

/** Explains a denied permission and links to the phone's Settings. */
export const PermissionDialog = ({name, onClose}: PermissionDialogProps) => {
  const {t} = useTranslation(['profile', 'common']);
  const {permissions} = useServices();

  const handleConfirm = (): void => {
    onClose();
    permissions.openSettings().catch(showErrorToast);
  };

  return (
    <ConfirmDialog
      isOpen
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.message`)}
      confirmLabel={t('common:openSettings')}
      cancelLabel={t('permissions.notNow')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};
