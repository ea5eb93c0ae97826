import type {Routes} from '../route';
import {authRoutes} from './auth';
import {bookingRoutes} from './bookings';
import {membershipRoutes} from './memberships';
import {profileRoutes} from './profile';

export const routes: Routes = {
  ...authRoutes,
  ...bookingRoutes,
  ...membershipRoutes,
  ...profileRoutes,
};
