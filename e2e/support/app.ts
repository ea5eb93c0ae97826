/** Acts as the therapist, through the app. */
import {expect, type Page} from '@playwright/test';
import decodeQrCode from 'jsqr';
import {PNG} from 'pngjs';

import {readSignInCode} from './server';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

/** Makes the app refetch, as it does when it returns to the foreground. */
export const foregroundApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export const signIn = async (page: Page, phone: string) => {
  await page.goto('/');
  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(phone));
};

export const signUp = async (page: Page, phone: string) => {
  await signIn(page, phone);
  await page.getByLabel('Your name').fill('Asha Nair');
  await page.getByRole('checkbox', {name: 'I am 18 or older'}).click();
  await page
    .getByRole('checkbox', {name: 'I accept the therapist terms'})
    .click();
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Find your spa')).toBeVisible();
};

export const requestMembership = async (page: Page, spaName: string) => {
  await page.getByRole('searchbox').fill(spaName);
  await expect(
    page.getByRole('button', {name: /^Request to join/}),
  ).toHaveCount(1);
  await getButton(page, `Request to join ${spaName}`).click();
  await expect(getButton(page, `Cancel request to ${spaName}`)).toBeVisible();
};

export const openQrSheet = (page: Page) =>
  getButton(page, 'Show check-in QR code').click();

/** Decodes the QR code from the pixels on screen, as a client's camera would. */
export const readQrCode = async (page: Page) => {
  const image = PNG.sync.read(
    await page.getByRole('img', {name: 'Check-in QR code'}).screenshot(),
  );
  return decodeQrCode(
    new Uint8ClampedArray(image.data),
    image.width,
    image.height,
  )?.data;
};

export const openCodeEntry = async (page: Page) => {
  await openQrSheet(page);
  await getButton(page, 'Enter client code').click();
};

export const submitClientCode = async (page: Page, code: string) => {
  await page.getByLabel("Client's 6-digit code").fill(code);
  await getButton(page, 'Check in').click();
};
