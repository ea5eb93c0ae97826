import type {DeletionBlockerList} from '../../../src/api';
import {createRecords} from '../records';
import {Refusal, type RouteRequest, type Routes} from '../route';

export const deletionRoutes: Routes = {
  'GET /deletion-blockers': ({records}: RouteRequest): DeletionBlockerList => ({
    results: records.deletionBlockers,
  }),

  'DELETE /therapists/me': ({records}: RouteRequest): void => {
    if (records.deletionBlockers.length > 0) {
      throw new Refusal(409, 'deletion_blocked');
    }
    Object.assign(
      records,
      createRecords({therapist: null, memberships: [], spas: records.spas}),
    );
  },
};
