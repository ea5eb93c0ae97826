import type {Routes} from '../route';
import {activityRoutes} from './activity';
import {authRoutes} from './auth';
import {availabilityRoutes} from './availability';
import {bookingRoutes} from './bookings';
import {calendarFeedRoutes} from './calendarFeed';
import {deletionRoutes} from './deletion';
import {membershipRoutes} from './memberships';
import {profileRoutes} from './profile';
import {reviewRoutes} from './reviews';
import {sosRoutes} from './sos';
import {timeOffRoutes} from './timeOff';
import {workSummaryRoutes} from './workSummary';

export const routes: Routes = {
  ...authRoutes,
  ...bookingRoutes,
  ...membershipRoutes,
  ...profileRoutes,
  ...availabilityRoutes,
  ...reviewRoutes,
  ...deletionRoutes,
  ...sosRoutes,
  ...activityRoutes,
  ...calendarFeedRoutes,
  ...timeOffRoutes,
  ...workSummaryRoutes,
};
