import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {type MembershipStatus, useListMembershipsQuery} from '../../api';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton, SkeletonRow} from '../../components/Skeleton';
import {StatusMessage} from '../../components/StatusMessage';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {MembershipCard} from './MembershipCard';

const STATUS_ORDER: MembershipStatus[] = [
  'approved',
  'pending',
  'rejected',
  'removed',
  'cancelled',
];

export const MySpasScreen = () => {
  const {t} = useTranslation('joinSpa');
  const navigation = useNavigation();
  const membershipsQuery = useListMembershipsQuery();
  const refreshControl = useRefreshControl(membershipsQuery.refetch);
  const memberships = membershipsQuery.data?.results;
  const openJoinSpa = (): void => navigation.navigate('JoinSpa');

  const renderContent = () => {
    if (!memberships) {
      return membershipsQuery.error ? (
        <LoadError query={membershipsQuery} />
      ) : (
        <Skeleton>
          <SkeletonRow />
          <SkeletonRow />
        </Skeleton>
      );
    }
    if (memberships.length === 0) {
      return (
        <Card>
          <StatusMessage
            icon="spa-outline"
            title={t('mySpas.emptyTitle')}
            message={t('mySpas.emptyMessage')}
            action={{label: t('mySpas.emptyAction'), onPress: openJoinSpa}}
          />
        </Card>
      );
    }
    const sortedMemberships = STATUS_ORDER.flatMap(status =>
      memberships.filter(membership => membership.status === status),
    );
    return (
      <>
        {sortedMemberships.map(membership => (
          <MembershipCard key={membership.id} membership={membership} />
        ))}
        <Button
          label={t('mySpas.joinAnother')}
          icon="plus"
          onPress={openJoinSpa}
        />
      </>
    );
  };

  return (
    <Screen>
      <LastUpdatedBanner query={membershipsQuery} />
      <ScrollContent refreshControl={refreshControl}>
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
};
