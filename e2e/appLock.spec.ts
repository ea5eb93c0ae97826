import type {Page} from '@playwright/test';

import {getButton, openTab, signUp} from './support/app';
import {expect, test} from './support/fixtures';
import {createPhoneNumber} from './support/server';

const PIN = '2580';

const enterPin = async (page: Page, title: string) => {
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
  for (const digit of PIN) {
    await getButton(page, digit).click();
  }
};

const turnOnAppLock = async (page: Page) => {
  await getButton(page, /^App Lock/).click();
  await page.getByRole('switch', {name: 'Require a PIN'}).click();
  await enterPin(page, 'Choose a 4-digit PIN');
  await enterPin(page, 'Enter it once more');
  await expect(page.getByText('App Lock is on')).toBeVisible();
};

test.beforeEach(async ({page}) => {
  await signUp(page, createPhoneNumber());
  await openTab(page, 'Profile');
});

test('a new account shows App Lock off', async ({page}) => {
  await expect(getButton(page, /^App Lock/)).toContainText('Off');
});

test('after a PIN is set, a relaunch asks for it', async ({page}) => {
  await turnOnAppLock(page);

  await page.reload();

  await expect(page.getByText('Enter your PIN')).toBeVisible();
});

test('the PIN unlocks the app', async ({page}) => {
  await turnOnAppLock(page);
  await page.reload();

  await enterPin(page, 'Enter your PIN');

  await expect(page.getByText('Find your spa')).toBeVisible();
});

test('Forgot PIN signs the user out', async ({page}) => {
  await turnOnAppLock(page);
  await page.reload();

  await getButton(page, 'Forgot PIN').click();
  await getButton(page, 'Sign out').click();

  await expect(page.getByText('Sign in or join')).toBeVisible();
});
