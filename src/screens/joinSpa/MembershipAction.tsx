import type {Membership} from '../../api';
import {CancelRequestButton} from './CancelRequestButton';
import {LeaveSpaButton} from './LeaveSpaButton';
import {RequestButton} from './RequestButton';

interface MembershipActionProps {
  membership: Membership;
}

/** The button that changes a membership's status. */
export const MembershipAction = ({membership}: MembershipActionProps) => {
  switch (membership.status) {
    case 'approved':
      return <LeaveSpaButton membership={membership} />;
    case 'pending':
      return <CancelRequestButton membership={membership} />;
    default:
      // An inactive spa accepts no requests.
      return membership.spa.active ? (
        <RequestButton spa={membership.spa} isRepeat />
      ) : null;
  }
};
