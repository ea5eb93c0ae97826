import {useTranslation} from 'react-i18next';

import type {BookingStatus} from '../../api';
import {Chip} from '../../components/Chip';
import type {Tone} from '../../theme';
import {isServed} from '../../utils/bookings';

interface BookingStatusChipProps {
  status: BookingStatus;
}

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'warning',
  confirmed: 'primary',
  checked_in: 'success',
  completed: 'success',
  cancelled: 'neutral',
  no_show: 'error',
};

export const BookingStatusChip = ({status}: BookingStatusChipProps) => {
  const {t} = useTranslation('bookings');
  return (
    <Chip
      label={t(`status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={isServed({status}) ? 'check' : undefined}
    />
  );
};
