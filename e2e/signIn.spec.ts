import {approvedTherapistPhone} from '../server/dev/credentials.json';
import {getButton, openTab, signIn, signUp} from './support/app';
import {expect, test} from './support/fixtures';
import {createPhoneNumber, readSignInCode} from './support/server';

test('sign-up cannot be submitted until the 18+ box is checked', async ({
  page,
}) => {
  await signIn(page, createPhoneNumber());
  await expect(getButton(page, 'Submit')).toBeDisabled();

  await page.getByRole('checkbox', {name: 'I am 18 or older'}).click();

  await expect(getButton(page, 'Submit')).toBeEnabled();
});

test('the preview shows the SMS with the code', async ({page}) => {
  const phone = createPhoneNumber();
  await page.goto('/');

  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await page.getByText('Enter your code').waitFor();

  await expect(page.getByText(await readSignInCode(phone))).toBeVisible();
});

test('the seeded therapist has a client to check in', async ({page}) => {
  await signIn(page, approvedTherapistPhone);

  await expect(page.getByText(/Check-in is open until/)).toBeVisible();
});

test('the session survives a relaunch', async ({page}) => {
  await signUp(page, createPhoneNumber());

  await page.reload();

  await expect(page.getByText('Find your spa')).toBeVisible();
});

test('signing out returns to sign-in', async ({page}) => {
  await signUp(page, createPhoneNumber());
  await openTab(page, 'Profile');

  await getButton(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(page.getByText('Sign in or join')).toBeVisible();
});

test('the privacy policy opens from sign-in', async ({page}) => {
  await page.goto('/');
  const popup = page.waitForEvent('popup');

  await page.getByRole('link', {name: 'Privacy policy'}).click();

  await expect(await popup).toHaveTitle('Privacy policy · Vetiver');
});
