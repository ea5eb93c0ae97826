/** Acts as a spa's own system and as the client app's backend, through the partner API. */
import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';

import {platformApiKey} from '../../server/dev/credentials.json';
import {SERVER_ENVIRONMENT} from './environment';
import {createApiClient, createPhoneNumber} from './server';

export const CLIENT_ID = 'client-1';
export const CHECK_IN_CODE = '482913';

// A zone in which it is now 13:00 to 13:59, so that no test crosses midnight. The sign of an
// Etc/GMT name is the opposite of its offset.
const hoursBehindUtc = new Date().getUTCHours() - 13;
export const MIDDAY_TIME_ZONE = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;

export const platformApi = createApiClient(`Api-Key ${platformApiKey}`);

const createSpaKey = async (spaId: string) => {
  const {stdout} = await promisify(execFile)(
    '.venv/bin/python',
    [
      'manage.py',
      'create_api_key',
      '--name',
      'End-to-end test',
      '--spa',
      spaId,
      '--skip-checks',
    ],
    {cwd: 'server', env: {...process.env, ...SERVER_ENVIRONMENT}},
  );
  return stdout.trim().split('\n').at(-1);
};

export const createSpa = async (overrides = {}) => {
  const manager = {
    name: 'Dana Cole',
    phone: createPhoneNumber(),
    email: 'dana@spa.example',
  };
  const {data: spa} = await platformApi.post('/partner/spas', {
    name: `Juniper Spa ${randomUUID().slice(0, 6)}`,
    city: 'Evanston',
    address: '12 Orchard Street',
    countryCode: 'US',
    timezone: MIDDAY_TIME_ZONE,
    currency: 'USD',
    emergencyPhoneNumber: '911',
    frontDeskPhoneNumber: createPhoneNumber(),
    managers: [manager],
    ...overrides,
  });
  return {
    ...spa,
    manager,
    api: createApiClient(`Api-Key ${await createSpaKey(spa.id)}`),
  };
};

/** Decides the spa's most recent membership and returns it. */
export const decideMembership = async (
  spa,
  status: 'approved' | 'rejected' | 'removed',
) => {
  const {data: page} = await spa.api.get('/partner/memberships');
  const {data} = await spa.api.patch(
    `/partner/memberships/${page.results[0].id}`,
    {status},
  );
  return data;
};

/** Creates a booking, or updates one if `fields` has its `externalId`. */
export const putBooking = async (
  spa,
  {externalId = randomUUID(), startsInMin = 10, ...fields},
) => {
  const {data} = await spa.api.put(`/partner/bookings/${externalId}`, {
    clientId: CLIENT_ID,
    clientDisplayName: 'Maya Reyes',
    serviceName: 'Swedish massage',
    startAt: new Date(Date.now() + startsInMin * 60_000).toISOString(),
    durationMin: 60,
    priceAmount: '50.00',
    currency: spa.currency,
    status: 'confirmed',
    room: 'Room 2',
    checkInRequired: true,
    checkInCode: CHECK_IN_CODE,
    ...fields,
  });
  return data;
};

export const scanQrCode = (qrPayload: string) =>
  platformApi.post(
    '/partner/checkin/scan',
    {qrPayload, clientId: CLIENT_ID},
    {validateStatus: null},
  );
