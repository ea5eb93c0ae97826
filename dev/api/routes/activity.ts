import type {ActivityPage, ReadMarkerRequest} from '../../../src/api';
import {getPage} from '../paging';
import {getRecord, type RouteRequest, type Routes} from '../route';

export const activityRoutes: Routes = {
  'GET /activity': ({
    records: {activityEntries},
    params,
  }: RouteRequest<unknown, {cursor?: string}>): ActivityPage => ({
    unreadCount: activityEntries.filter(({isRead}) => !isRead).length,
    ...getPage(activityEntries, params.cursor),
  }),

  'POST /activity/read': ({
    records: {activityEntries},
    body,
  }: RouteRequest<ReadMarkerRequest>): void => {
    const newestEntry = getRecord(activityEntries, body.newestEntryId);
    const startIndex = activityEntries.indexOf(newestEntry);
    for (const entry of activityEntries.slice(startIndex)) {
      entry.isRead = true;
    }
  },
};
