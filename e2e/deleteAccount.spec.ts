import {getButton, openTab, signUp} from './support/app';
import {SERVER_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {platformApi, putBooking} from './support/partner';
import {readSignInCode, runConsoleAction} from './support/server';

const SOS_HOLD_MS = 3000;

/** Lets the number that has just signed up receive another code at once. */
const clearSignInLimits = therapist =>
  runConsoleAction('clear_sign_in_limits', therapist.phone);

const openDeleteAccount = async page => {
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
};

test('an upcoming confirmed booking blocks deletion', async ({
  page,
  spa,
  therapist,
}) => {
  await putBooking(spa, {therapistId: therapist.id, startsInMin: 120});

  await openDeleteAccount(page);

  await expect(page.getByText('1 active or upcoming booking')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
});

test('a pending refund blocks deletion', async ({page, therapist}) => {
  await platformApi.patch(`/partner/therapists/${therapist.id}`, {
    priorityStatus: 'refund_pending',
  });

  await openDeleteAccount(page);

  await expect(page.getByText('A refund is in progress')).toBeVisible();
});

test('closing an SOS removes its blocker', async ({
  page,
  therapist: _therapist,
}) => {
  await getButton(page, 'SOS').click();
  await getButton(page, 'Send SOS').click({delay: SOS_HOLD_MS});
  await expect(page.getByText('Waiting for a manager')).toBeVisible();
  await getButton(page, 'Close').last().click();
  await openDeleteAccount(page);
  await getButton(page, 'Open my SOS').click();

  await getButton(page, 'False alarm').click();

  await expect(page.getByLabel('Type DELETE to confirm')).toBeVisible();
});

test('the number of a deleted account signs up as a new therapist', async ({
  page,
  therapist,
}) => {
  await openDeleteAccount(page);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await clearSignInLimits(therapist);

  await signUp(page, therapist.phone);

  await openTab(page, 'Profile');
  await getButton(page, /^My spas/).click();
  await expect(page.getByText('No spas yet')).toBeVisible();
});

test('a deletion on the web page signs the app out', async ({
  page,
  therapist,
}) => {
  await clearSignInLimits(therapist);
  await page.goto(`${SERVER_URL}/delete-account`);
  await page.getByLabel('Mobile number').fill(therapist.phone);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Type DELETE').fill('DELETE');
  await page
    .getByLabel('6-digit code')
    .fill(await readSignInCode(therapist.phone));
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();

  await page.goto('/');

  await expect(page.getByText('Sign in or join')).toBeVisible();
});
