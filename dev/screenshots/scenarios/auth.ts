import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const submitPhoneNumber = async (app: AppDriver, t: Translate) => {
  await app.launchSignedOut();
  await app.enterText(t('auth:phone.label'), '4155550132');
  await app.pressButton(t('auth:phone.submit'));
};

const openCountryList = async (app: AppDriver) => {
  await app.launchSignedOut();
  await app.pressButton('+1');
};

test('phone', async ({app}) => {
  await app.launchSignedOut();
});

test('phone busy', async ({app, api, t}) => {
  api.pendingRoutes.add('POST /auth/code');
  await submitPhoneNumber(app, t);
});

test('phone refused', async ({app, api, t}) => {
  api.refusals.set('POST /auth/code', new Refusal(503, 'sms_unavailable'));
  await submitPhoneNumber(app, t);
  await app.waitForText(t('errors:sms_unavailable'));
});

test('countries', async ({app}) => {
  await openCountryList(app);
});

test('countries empty', async ({app, t}) => {
  await openCountryList(app);
  await app.enterText(t('auth:country.search'), 'Atlantis');
});

test('code', async ({app, t}) => {
  await submitPhoneNumber(app, t);
  await app.enterText(t('auth:code.label'), '482');
});

test('code refused', async ({app, t}) => {
  await submitPhoneNumber(app, t);
  await app.enterText(t('auth:code.label'), '482913');
  await app.waitForText(t('errors:invalid_sign_in_code'));
});

test('sign-up', async ({app, api}) => {
  api.records.therapist = null;
  await app.launchSignedIn();
});

test('sign-up refused', async ({app, api, t}) => {
  api.records.therapist = null;
  await app.launchSignedIn();
  await app.pressControl('checkbox', t('auth:signUp.ageConfirmation'));
  await app.pressButton(t('auth:signUp.submit'));
});
