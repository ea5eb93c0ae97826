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
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = (): void => {
    setIsConfirming(false);
    onRemove(override.id);
  };

  return (
    <>
      <Button
        label={t(`remove.${getOverrideKind(override)}`)}
        icon="trash-can-outline"
        variant="destructiveTonal"
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('remove.title')}
        message={t('remove.message', {dates})}
        confirmLabel={t('remove.confirm')}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
