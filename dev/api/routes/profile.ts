import type {
  ProfileUpdateRequest,
  SignUpRequest,
  Therapist,
} from '../../../src/api';
import {buildTherapist} from '../builders';
import type {ApiRecords} from '../records';
import {Refusal, type RouteRequest, type Routes} from '../route';

export const getTherapist = (records: ApiRecords): Therapist => {
  if (!records.therapist) {
    throw new Refusal(403, 'profile_required');
  }
  return records.therapist;
};

const updateTherapist = (
  records: ApiRecords,
  changes: Partial<Therapist>,
): Therapist => {
  records.therapist = {...getTherapist(records), ...changes};
  return records.therapist;
};

// React Native's FormData has no `get`, and holds a file as an object with a `uri`.
const getPhotoUrl = (form: FormData): string => {
  const [photo] = form.getAll('photo') as unknown as [Blob | {uri: string}];
  return 'uri' in photo ? photo.uri : URL.createObjectURL(photo);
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

  'PATCH /therapists/me': ({
    records,
    body,
  }: RouteRequest<ProfileUpdateRequest>): Therapist =>
    updateTherapist(records, body),

  'PUT /therapists/me/photo': ({
    records,
    body,
  }: RouteRequest<FormData>): Therapist =>
    updateTherapist(records, {
      photoUrl: getPhotoUrl(body),
    }),

  'DELETE /therapists/me/photo': ({records}: RouteRequest): Therapist =>
    updateTherapist(records, {photoUrl: null}),
};
