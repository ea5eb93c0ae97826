import type {Availability, WeekInputRequest} from '../../../src/api';
import type {RouteRequest, Routes} from '../route';

export const availabilityRoutes: Routes = {
  'GET /availability': ({records}: RouteRequest): Availability => ({
    days: records.availabilityDays,
  }),

  'PUT /availability': ({
    records,
    body,
  }: RouteRequest<WeekInputRequest>): Availability => {
    records.availabilityDays = body.days;
    return {days: records.availabilityDays};
  },
};
