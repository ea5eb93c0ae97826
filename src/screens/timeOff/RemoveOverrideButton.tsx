import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {AvailabilityOverride} from '../../api';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useLocale} from '../../context/LocaleProvider';
import {getOverrideKind} from './overrides';
import {formatDateRange} from './overrideText';

interface RemoveOverrideButtonProps {
  override: AvailabilityOverride;
  today: string;
  isBusy: boolean;
  onRemove: (overrideId: string) => void;
}

export const RemoveOverrideButton = ({
  override,
  today,
  isBusy,
  onRemove,
}: RemoveOverrideButtonProps) => {
  const {t} = useTranslation('timeOff');
  const dates = formatDateRange(override, today, useLocale());
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const handleConfirm = (): void => {
    setIsConfirmingRemoval(false);
    onRemove(override.id);
  };

  return (
    <>
      <Button
        label={t(`remove.${getOverrideKind(override)}`)}
        icon="delete-outline"
        variant="destructiveTonal"
        isBusy={isBusy}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        title={t('remove.title')}
        message={t('remove.message', {dates})}
        confirmLabel={t('remove.confirm')}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
};
