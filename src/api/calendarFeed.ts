import {cacheResponseAs} from './caching';
import {generatedApi} from './generated';

const cacheFeed = cacheResponseAs('getCalendarFeed');

export const calendarFeedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    enableCalendarFeed: {onQueryStarted: cacheFeed},
    revokeCalendarFeed: {onQueryStarted: cacheFeed},
  },
});
