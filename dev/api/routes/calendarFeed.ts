import {nanoid} from '@reduxjs/toolkit';

import type {CalendarFeed} from '../../../src/api';
import type {RouteRequest, Routes} from '../route';

export const calendarFeedRoutes: Routes = {
  'GET /calendar-feed': ({records}: RouteRequest): CalendarFeed => ({
    url: records.calendarFeedUrl,
  }),

  'PUT /calendar-feed': ({records}: RouteRequest): CalendarFeed => {
    records.calendarFeedUrl ??= `https://vetiver.example/calendars/${nanoid()}.ics`;
    return {url: records.calendarFeedUrl};
  },

  'DELETE /calendar-feed': ({records}: RouteRequest): CalendarFeed => {
    records.calendarFeedUrl = null;
    return {url: records.calendarFeedUrl};
  },
};
