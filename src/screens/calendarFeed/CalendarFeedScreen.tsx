import {calendarFeedApi} from '../../api';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LoadError} from '../../components/LoadError';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton, SkeletonStatus} from '../../components/Skeleton';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {EnableFeedCard} from './EnableFeedCard';
import {FeedExplanation} from './FeedExplanation';
import {FeedLinkCard} from './FeedLinkCard';
import {RevokeFeedButton} from './RevokeFeedButton';

export const CalendarFeedScreen = () => {
  const query = calendarFeedApi.useGetCalendarFeedQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const feed = query.data;

  const renderFeed = () => {
    if (feed) {
      return feed.url ? <FeedLinkCard url={feed.url} /> : <EnableFeedCard />;
    }
    return query.error ? (
      <LoadError query={query} />
    ) : (
      <Skeleton>
        <SkeletonStatus />
      </Skeleton>
    );
  };

  return (
    <Screen>
      <LastUpdatedBanner query={query} />
      <ScrollContent tabIndex={0} refreshControl={refreshControl}>
        {renderFeed()}
        <FeedExplanation />
        {feed?.url ? <RevokeFeedButton /> : null}
      </ScrollContent>
    </Screen>
  );
};
