import type {SignUpRequest, Therapist} from '../../../src/api';
import {buildTherapist} from '../builders';
import type {ApiRecords} from '../records';
import {Refusal, type RouteRequest, type Routes} from '../route';

export const getTherapist = (records: ApiRecords): Therapist => {
  if (!records.therapist) {
    throw new Refusal(403, 'profile_required');
  }
  return records.therapist;
};

export const profileRoutes: Routes = {
  'POST /therapists': ({
    records,
    body,
  }: RouteRequest<SignUpRequest>): Therapist => {
    records.therapist = buildTherapist({displayName: body.displayName});
    return records.therapist;
  },

  'GET /therapists/me': ({records}: RouteRequest): Therapist =>
    getTherapist(records),
};
