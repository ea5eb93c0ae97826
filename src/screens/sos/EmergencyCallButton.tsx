import {useTranslation} from 'react-i18next';

import type {Spa} from '../../api';
import {Button, type ButtonProps} from '../../components/Button';
import {useDialNumber} from '../../hooks/useDialNumber';

interface EmergencyCallButtonProps extends Pick<
  ButtonProps,
  'variant' | 'style'
> {
  spa: Spa;
}

export const EmergencyCallButton = ({
  spa,
  variant = 'destructiveTonal',
  style,
}: EmergencyCallButtonProps) => {
  const {t} = useTranslation('sos');
  const dialNumber = useDialNumber();
  return (
    <Button
      label={t('call', {phoneNumber: spa.emergencyPhoneNumber})}
      icon="phone"
      variant={variant}
      onPress={() => dialNumber(spa.emergencyPhoneNumber)}
      style={style}
    />
  );
};
