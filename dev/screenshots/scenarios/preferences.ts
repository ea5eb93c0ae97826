import {test} from '../support/fixtures';

test.beforeEach(async ({app, t}) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:profile'));
});

test('language sheet', async ({app, t}) => {
  await app.pressButton(t('preferences:language'));
});

test('appearance sheet', async ({app, t}) => {
  await app.pressButton(t('preferences:appearance'));
});
