import type {ActivityEntry, ActivityType} from '../../api';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../theme';

export const ENTRY_ICONS: Record<ActivityType, {icon: IconName; tone: Tone}> = {
  booking_assigned: {icon: 'calendar-plus', tone: 'primary'},
  booking_unassigned: {icon: 'calendar-arrow-right', tone: 'neutral'},
  booking_moved: {icon: 'calendar-clock', tone: 'warning'},
  booking_cancelled: {icon: 'calendar-remove', tone: 'error'},
  membership_approved: {icon: 'account-check-outline', tone: 'success'},
  membership_rejected: {icon: 'account-cancel-outline', tone: 'neutral'},
  membership_removed: {icon: 'account-remove-outline', tone: 'error'},
  review_received: {icon: 'star-outline', tone: 'primary'},
};

/** False for a type that only a newer server knows. */
export const hasKnownType = ({type}: ActivityEntry): boolean =>
  type in ENTRY_ICONS;
