import {useTranslation} from 'react-i18next';

import {ListHeading} from '../../components/ListHeading';
import {useAppSelector} from '../../store/hooks';
import {selectMemberships} from '../../store/selectors';
import {MembershipAction} from './MembershipAction';
import {SpaCard} from './SpaCard';

/** The therapist's pending and rejected requests. */
export const RequestList = () => {
  const {t} = useTranslation('joinSpa');
  const memberships = useAppSelector(selectMemberships) ?? [];
  const requests = memberships.filter(
    ({status}) => status === 'pending' || status === 'rejected',
  );

  if (requests.length === 0) {
    return null;
  }
  return (
    <>
      <ListHeading title={t('requests')} />
      {requests.map(request => (
        <SpaCard key={request.id} spa={request.spa} status={request.status}>
          <MembershipAction membership={request} />
        </SpaCard>
      ))}
    </>
  );
};
