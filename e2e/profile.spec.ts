import type {Page} from '@playwright/test';
import {PNG} from 'pngjs';

import {getButton, openTab, signUp} from './support/app';
import {expect, test} from './support/fixtures';
import {createPhoneNumber} from './support/server';

const LANDSCAPE_PHOTO = PNG.sync.write(new PNG({width: 1600, height: 1200}));

const pickPhoto = async (page: Page, buffer: Buffer) => {
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
};

/** Restarts the app and waits for the server's copy of the profile. */
const reloadProfile = async (page: Page) => {
  const response = page.waitForResponse('**/therapists/me');
  await page.reload();
  await response;
  await openTab(page, 'Profile');
};

test.beforeEach(async ({page}) => {
  await signUp(page, createPhoneNumber());
  await openTab(page, 'Profile');
  await getButton(page, 'Edit profile').click();
});

test('an edited profile survives a reload', async ({page}) => {
  await page.getByLabel('Your name').fill('Asha Menon');
  await page.getByLabel('About you').fill('Quiet and unhurried.');
  await page.getByLabel('Years of experience').fill('٨');
  await page.getByLabel('Specialties').fill('Reiki, Watsu');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();

  await reloadProfile(page);

  for (const text of ['Asha Menon', 'unhurried', '8 years', 'Reiki', 'Watsu']) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('a 501-character bio is refused without being truncated', async ({
  page,
}) => {
  const bio = 'a'.repeat(501);
  await page.getByLabel('About you').fill(bio);

  await getButton(page, 'Save').click();

  await expect(page.getByText('Keep this to 500 characters.')).toBeVisible();
  await expect(page.getByLabel('About you')).toHaveValue(bio);
});

test('the server accepts a bio that the counter shows as 500 emoji', async ({
  page,
}) => {
  await page.getByLabel('About you').fill('🌿'.repeat(500));
  await expect(page.getByText('500 of 500')).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Profile saved')).toBeVisible();
});

test('an uploaded photo shows on the profile at 1024 px', async ({page}) => {
  await pickPhoto(page, LANDSCAPE_PHOTO);
  await expect(page.getByText('Photo updated')).toBeVisible();

  await reloadProfile(page);

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('a removed photo leaves the profile', async ({page}) => {
  await pickPhoto(page, LANDSCAPE_PHOTO);
  await getButton(page, 'Change photo').click();
  await getButton(page, 'Remove photo').click();

  await getButton(page, 'Remove').click();

  await expect(page.getByText('Photo removed')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('a corrupt image is refused', async ({page}) => {
  await pickPhoto(page, LANDSCAPE_PHOTO.subarray(0, 100));

  await expect(page.getByText("We couldn't read that photo.")).toBeVisible();
});

test('an image over 10 MB is refused', async ({page}) => {
  await pickPhoto(page, Buffer.alloc(11 * 1024 * 1024));

  await expect(page.getByText('Photos can be up to 10 MB.')).toBeVisible();
});

test('an upload that failed offline succeeds on Retry', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await pickPhoto(page, LANDSCAPE_PHOTO);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await context.setOffline(false);

  await getButton(page, 'Retry').click();

  await expect(page.getByText('Photo updated')).toBeVisible();
});
