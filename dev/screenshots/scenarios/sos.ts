import type {Page} from '@playwright/test';

import {Refusal} from '../../api/route';
import {addActiveAlert} from '../support/activeAlert';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const sendSos = async (app: AppDriver, page: Page, t: Translate) => {
  await app.launchSignedIn();
  await app.pressButton(t('sos:name'));
  const holdButton = page.getByRole('button', {name: t('sos:hold.label')});
  await holdButton.hover();
  await page.mouse.down();
  await holdButton.waitFor({state: 'detached'});
  await page.mouse.up();
};

test('idle', async ({app, t}) => {
  await app.launchSignedIn();
  await app.pressButton(t('sos:name'));
});

test('sending', async ({app, api, page, t}) => {
  api.pendingRoutes.add('POST /sos');
  await sendSos(app, page, t);
});

test('refused', async ({app, api, page, t}) => {
  api.refusals.set('POST /sos', new Refusal(403, 'membership_required'));
  await sendSos(app, page, t);
  await app.waitForText(t('sos:refused.title'));
});

test('active', async ({app, api, t}) => {
  addActiveAlert(api.records);
  await app.launchSignedIn();
  await app.waitForText(t('sos:active.title'));
});
