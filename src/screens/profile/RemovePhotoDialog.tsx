import {useTranslation} from 'react-i18next';

import {useRemovePhotoMutation} from '../../api';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showResultToast} from '../../components/toasts';

interface RemovePhotoDialogProps {
  onClose: () => void;
}

export const RemovePhotoDialog = ({onClose}: RemovePhotoDialogProps) => {
  const {t} = useTranslation('profile');
  const [removePhoto, {isLoading}] = useRemovePhotoMutation();

  const handleConfirm = async (): Promise<void> => {
    showResultToast(await removePhoto(), t('photo.removed'));
    onClose();
  };

  return (
    <ConfirmDialog
      isOpen
      title={t('photo.removal.title')}
      message={t('photo.removal.message')}
      confirmLabel={t('photo.removal.confirm')}
      isDestructive
      isBusy={isLoading}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};
