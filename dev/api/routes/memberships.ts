import type {
  Membership,
  MembershipList,
  NewMembershipRequest,
  SearchSpasApiArg,
  SpaPage,
} from '../../../src/api';
import {normalizeSearchText} from '../../../src/utils/text';
import {buildMembership} from '../builders';
import {getRecord, Refusal, type RouteRequest, type Routes} from '../route';

export const membershipRoutes: Routes = {
  'GET /spas': ({
    records,
    params,
  }: RouteRequest<unknown, SearchSpasApiArg>): SpaPage => ({
    results: records.spas.filter(({name, city}) =>
      normalizeSearchText(`${name} ${city}`).includes(
        normalizeSearchText(params.q ?? ''),
      ),
    ),
    nextCursor: null,
  }),

  'GET /memberships': ({records}: RouteRequest): MembershipList => ({
    results: records.memberships,
  }),

  'POST /memberships': ({
    records,
    body,
  }: RouteRequest<NewMembershipRequest>): Membership => {
    const previous = records.memberships.find(({spa}) => spa.id === body.spaId);
    if (previous?.status === 'pending') {
      throw new Refusal(409, 'duplicate_request');
    }
    const membership = buildMembership({
      spa: getRecord(records.spas, body.spaId),
      status: 'pending',
    });
    records.memberships = [
      ...records.memberships.filter(other => other !== previous),
      membership,
    ];
    return membership;
  },

  'DELETE /memberships/{id}': ({records, id}: RouteRequest): void => {
    const membership = getRecord(records.memberships, id);
    membership.status =
      membership.status === 'pending' ? 'cancelled' : 'removed';
  },
};
