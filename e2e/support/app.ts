/** Acts as the therapist, through the app. */
import {expect, type Page} from '@playwright/test';
import decodeQrCode from 'jsqr';
import {PNG} from 'pngjs';

import {createSpa, decideMembership} from './partner';
import {readSignInCode} from './server';
import {t} from './translations';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

/** Makes the app refetch, as it does when it returns to the foreground. */
export const foregroundApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export const signIn = async (page: Page, phone: string) => {
  await page.goto('/');
  await page.getByLabel(t('auth:phone.label')).fill(phone);
  await getButton(page, t('auth:phone.submit')).click();
  await expect(page.getByText(t('auth:code.title'))).toBeVisible();
  await page.getByLabel(t('auth:code.label')).fill(await readSignInCode(phone));
};

export const signUp = async (page: Page, phone: string) => {
  await signIn(page, phone);
  await page.getByLabel(t('auth:signUp.nameLabel')).fill('Asha Nair');
  await page
    .getByRole('checkbox', {name: t('auth:signUp.ageConfirmation')})
    .click();
  await page
    .getByRole('checkbox', {name: t('auth:signUp.termsAcceptance')})
    .click();
  await getButton(page, t('auth:signUp.submit')).click();
  await expect(page.getByText(t('joinSpa:title'))).toBeVisible();
};

export const requestMembership = async (page: Page, spaName: string) => {
  await page.getByRole('searchbox').fill(spaName);
  await expect(
    page.getByRole('button', {name: t('joinSpa:requestLabel', {spaName: ''})}),
  ).toHaveCount(1);
  await getButton(page, t('joinSpa:requestLabel', {spaName})).click();
  await expect(
    getButton(page, t('joinSpa:cancelLabel', {spaName})),
  ).toBeVisible();
};

/** Creates a spa, is approved there and relaunches the app. Returns the spa. */
export const joinAnotherSpa = async (page: Page, overrides = {}) => {
  const spa = await createSpa(overrides);
  await openTab(page, t('navigation:profile'));
  await page.getByRole('button', {name: t('navigation:mySpas')}).click();
  await getButton(page, t('joinSpa:mySpas.joinAnother')).click();
  await requestMembership(page, spa.name);
  await decideMembership(spa, 'approved');
  await page.goto('/');
  return spa;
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

/** Picks an hour in the open range sheet. */
export const selectHour = async (page: Page, name: string) => {
  // Hovering waits for the sheet to stop moving. A retried click would scroll the time wheel.
  await getButton(page, 'Done').hover();
  await page.getByRole('option', {name, exact: true}).click();
};
