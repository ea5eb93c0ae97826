import {subSeconds} from 'date-fns/subSeconds';

import type {ApiRecords} from '../../api/records';
import {buildSosAlert} from '../../api/routes/sos';

/** Adds an SOS that the first spa received a moment ago. */
export const addActiveAlert = (records: ApiRecords): void => {
  const sentAt = subSeconds(Date.now(), 40).toISOString();
  const alert = buildSosAlert({id: 'sos-1', spaId: records.spas[0]!.id});
  records.sosAlerts.push({
    ...alert,
    createdAt: sentAt,
    deliveredAt: sentAt,
    lat: 37.8,
    lng: -122.3,
  });
  records.therapist!.activeSosId = alert.id;
};
