import {useTranslation} from 'react-i18next';

import type {MembershipStatus} from '../../api';
import {Chip} from '../../components/Chip';
import type {Tone} from '../../theme';

interface MembershipChipProps {
  status: MembershipStatus;
}

const STATUS_TONES: Record<MembershipStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  cancelled: 'neutral',
  removed: 'neutral',
};

export const MembershipChip = ({status}: MembershipChipProps) => {
  const {t} = useTranslation('joinSpa');
  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
};
