import {useTranslation} from 'react-i18next';

import type {Spa} from '../../api';
import {Button, type ButtonProps} from '../../components/Button';
import {useDialNumber} from '../../hooks/useDialNumber';

interface CallSpaButtonProps extends Pick<ButtonProps, 'style'> {
  spa: Spa;
}

/** Dials the front desk. Renders nothing for a spa without a number. */
export const CallSpaButton = ({spa, style}: CallSpaButtonProps) => {
  const {t} = useTranslation(['joinSpa', 'common']);
  const dialNumber = useDialNumber();

  if (!spa.frontDeskPhoneNumber) {
    return null;
  }
  return (
    <Button
      label={t('common:callSpa')}
      aria-label={t('callLabel', {spaName: spa.name})}
      icon="phone"
      variant="tonal"
      isCompact
      onPress={() => dialNumber(spa.frontDeskPhoneNumber)}
      style={style}
    />
  );
};
