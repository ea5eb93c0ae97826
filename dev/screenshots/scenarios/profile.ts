import {buildTherapist} from '../../api/builders';
import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const openProfile = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:profile'));
};

const openEditor = async (app: AppDriver, t: Translate) => {
  await openProfile(app, t);
  await app.pressButton(t('profile:card.edit'));
};

const openPhotoSheet = async (app: AppDriver, t: Translate) => {
  await openEditor(app, t);
  await app.pressButton(t('profile:photo.add'));
};

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /therapists/me');
  await openProfile(app, t);
});

test('content', async ({app, api, t}) => {
  await openProfile(app, t);
  await app.waitForText(api.records.therapist!.bio);
});

test('empty offline', async ({app, api, t}) => {
  api.records.therapist = buildTherapist();
  api.records.memberships = [];
  await openProfile(app, t);
  await app.waitForText(t('profile:card.empty.action'));
  await app.goOffline();
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /therapists/me', new Refusal(500, 'server_error'));
  await openProfile(app, t);
  await app.waitForText(t('loadFailed'));
});

test('editor', async ({app, t}) => {
  await openEditor(app, t);
});

test('editor invalid', async ({app, t}) => {
  await openEditor(app, t);
  await app.enterText(t('profile:form.experienceLabel'), '99');
  await app.enterText(
    t('profile:specialties.label'),
    'Manual lymphatic drainage after surgery or injury',
  );
});

test('photo sheet', async ({app, t}) => {
  await openPhotoSheet(app, t);
});

test('photo uploading', async ({app, api, t}) => {
  api.pendingRoutes.add('PUT /therapists/me/photo');
  await openPhotoSheet(app, t);
  await app.pressButton(t('profile:photo.choose'));
});

test('photo upload failed', async ({app, t}) => {
  await openPhotoSheet(app, t);
  await app.goOffline();
  await app.pressButton(t('profile:photo.choose'));
  await app.waitForText(t('retry'));
});

test('photo removal dialog', async ({app, api, t}) => {
  api.records.therapist!.photoUrl = '/photo.jpg';
  await openEditor(app, t);
  await app.pressButton(t('profile:photo.change'));
  await app.pressButton(t('profile:photo.remove'));
});

test('camera', async ({app, t}) => {
  await openPhotoSheet(app, t);
  await app.pressButton(t('profile:photo.take'));
  await app.waitForText(t('profile:camera.hint'));
});

test('camera failed', async ({app, page, t}) => {
  await openPhotoSheet(app, t);
  await page.evaluate(() => {
    window.services.camera.failureMode = 'start';
  });
  await app.pressButton(t('profile:photo.take'));
  await app.waitForText(t('profile:camera.failed.title'));
});

test('camera denied', async ({app, page, t}) => {
  await openPhotoSheet(app, t);
  await page.evaluate(() => {
    window.services.permissions.promptResult = 'blocked';
  });
  await app.pressButton(t('profile:photo.take'));
  await app.waitForText(t('profile:permissions.camera.title'));
});
