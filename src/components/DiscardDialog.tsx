import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from './ConfirmDialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export const DiscardDialog = ({
  isOpen,
  onDiscard,
  onCancel,
}: DiscardDialogProps) => {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
};
