import type {Routes} from '../route';
import {authRoutes} from './auth';
import {availabilityRoutes} from './availability';
import {bookingRoutes} from './bookings';
import {deletionRoutes} from './deletion';
import {membershipRoutes} from './memberships';
import {profileRoutes} from './profile';
import {reviewRoutes} from './reviews';
import {sosRoutes} from './sos';

export const routes: Routes = {
  ...authRoutes,
  ...bookingRoutes,
  ...membershipRoutes,
  ...profileRoutes,
  ...availabilityRoutes,
  ...reviewRoutes,
  ...deletionRoutes,
  ...sosRoutes,
};
