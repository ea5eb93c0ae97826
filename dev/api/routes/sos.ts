import type {
  NewSosAlertRequest,
  SosAlert,
  SosAlertUpdateRequest,
} from '../../../src/api';
import {THERAPIST_ID} from '../builders';
import {getRecord, Refusal, type RouteRequest, type Routes} from '../route';
import {getTherapist} from './profile';

export const buildSosAlert = (request: NewSosAlertRequest): SosAlert => ({
  therapistId: THERAPIST_ID,
  status: 'active',
  lat: null,
  lng: null,
  createdAt: new Date().toISOString(),
  deliveredAt: null,
  acknowledgedAt: null,
  closedAt: null,
  ...request,
});

export const sosRoutes: Routes = {
  'POST /sos': ({
    records,
    body,
  }: RouteRequest<NewSosAlertRequest>): SosAlert => {
    const storedAlert = records.sosAlerts.find(({id}) => id === body.id);
    if (storedAlert) {
      return storedAlert;
    }
    const therapist = getTherapist(records);
    if (therapist.activeSosId) {
      throw new Refusal(409, 'sos_already_active');
    }
    const alert = buildSosAlert(body);
    records.sosAlerts.push(alert);
    therapist.activeSosId = alert.id;
    return alert;
  },

  'GET /sos/{id}': ({records, id}: RouteRequest): SosAlert =>
    getRecord(records.sosAlerts, id),

  'PATCH /sos/{id}': ({
    records,
    id,
    body,
  }: RouteRequest<SosAlertUpdateRequest>): SosAlert => {
    const alert = getRecord(records.sosAlerts, id);
    if (alert.status === body.status) {
      return alert;
    }
    if (alert.status !== 'active') {
      throw new Refusal(409, 'sos_closed');
    }
    if (body.status) {
      alert.closedAt = new Date().toISOString();
      getTherapist(records).activeSosId = null;
    }
    return Object.assign(alert, body);
  },
};
