import {millisecondsInMinute} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItem} from 'react-native';

import {type ActivityEntry, useGetActivityPagesInfiniteQuery} from '../../api';
import {fetchNextPageUnlessFailed, flattenPages} from '../../api/paging';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LIST_WINDOW_SIZE} from '../../components/listWindow';
import {LoadError} from '../../components/LoadError';
import {NextPageFooter} from '../../components/NextPageFooter';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonRow} from '../../components/Skeleton';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {ActivityRow} from './ActivityRow';
import {EmptyActivity} from './EmptyActivity';
import {hasKnownType} from './entryIcons';
import {useMarkAsRead} from './useMarkAsRead';

export const ActivityScreen = () => {
  const {t} = useTranslation('activity');
  const now = useCurrentTime(millisecondsInMinute);
  const contentStyle = useContentStyle();
  const query = useGetActivityPagesInfiniteQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const entries = flattenPages(query.data);
  const newEntryCount = useMarkAsRead(entries);

  const renderEntry: ListRenderItem<ActivityEntry> = ({item, index}) =>
    hasKnownType(item) ? (
      <ActivityRow entry={item} isUnread={index < newEntryCount} now={now} />
    ) : null;

  const renderPlaceholder = () => {
    if (query.data) {
      return <EmptyActivity />;
    }
    return query.error ? (
      <LoadError query={query} />
    ) : (
      <Skeleton>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Skeleton>
    );
  };

  return (
    <Screen>
      <LastUpdatedBanner query={query} />
      <FlatList
        data={entries}
        renderItem={renderEntry}
        windowSize={LIST_WINDOW_SIZE}
        onEndReached={() => fetchNextPageUnlessFailed(query)}
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          query.hasNextPage ? (
            <NextPageFooter
              query={query}
              label={t('showOlder')}
              skeleton={<SkeletonRow />}
            />
          ) : undefined
        }
      />
    </Screen>
  );
};
