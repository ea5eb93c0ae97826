import {useGetProfileQuery} from '../../api';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton, SkeletonRow} from '../../components/Skeleton';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {LateChangeSettings} from './LateChangeSettings';
import {ReminderSettings} from './ReminderSettings';

export const RemindersScreen = () => {
  const profileQuery = useGetProfileQuery();
  const refreshControl = useRefreshControl(profileQuery.refetch);

  const renderLateChangeSettings = () => {
    if (profileQuery.data) {
      return <LateChangeSettings profile={profileQuery.data} />;
    }
    return profileQuery.error ? (
      <LoadError query={profileQuery} />
    ) : (
      <Skeleton>
        <SkeletonRow />
      </Skeleton>
    );
  };

  return (
    <Screen>
      <LastUpdatedBanner query={profileQuery} />
      <ScrollContent refreshControl={refreshControl}>
        <ReminderSettings />
        {renderLateChangeSettings()}
      </ScrollContent>
    </Screen>
  );
};
