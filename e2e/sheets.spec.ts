/** Jest replaces the sheet's animations with a mock, so only these tests run them. */
import {getButton, openQrSheet} from './support/app';
import {expect, test} from './support/fixtures';

test.beforeEach(({page, therapist: _therapist}) => openQrSheet(page));

test('a sheet that is closed while it opens ends closed', async ({page}) => {
  // Unlike `click`, `dispatchEvent` does not wait for an animation to end.
  await getButton(page, 'Close').dispatchEvent('click');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet that is reopened while it closes ends open', async ({page}) => {
  await getButton(page, 'Close').click();

  await getButton(page, 'Show check-in QR code').dispatchEvent('click');
  await getButton(page, 'Enter client code').click();

  await expect(getButton(page, 'Show QR code')).toBeInViewport({ratio: 1});
});

test('a sheet opens when motion is reduced', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.reload();

  await openQrSheet(page);

  await expect(getButton(page, 'Enter client code')).toBeInViewport({ratio: 1});
});
