import {Refusal} from '../../../dev/api/route';
import {type Device, launchSignedInApp} from '../../../dev/testing/app';
import {
  activateButton,
  getLastAnnouncement,
} from '../../../dev/testing/screenReader';
import {waitForSosRetry} from '../../../dev/testing/sos';

let api: Device['api'];

beforeEach(async () => {
  ({api} = await launchSignedInApp());
  await activateButton('SOS');
});

test('an SOS can be sent and resolved with a screen reader', async () => {
  await activateButton('Send SOS');
  await activateButton("I'm safe – resolve");

  expect(api.records.sosAlerts).toMatchObject([{status: 'resolved'}]);
});

test("a manager's response is announced while the sheet is closed", async () => {
  await activateButton('Send SOS');
  await activateButton('Close');

  api.records.sosAlerts[0].acknowledgedAt = new Date().toISOString();
  await waitForSosRetry();

  expect(getLastAnnouncement()).toBe('Seen by a manager');
});

test('a refusal is announced', async () => {
  api.refusals.set('POST /sos', new Refusal(403, 'membership_required'));

  await activateButton('Send SOS');

  expect(getLastAnnouncement()).toBe('Not sent');
});
