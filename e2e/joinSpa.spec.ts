import {
  foregroundApp,
  getButton,
  requestMembership,
  signUp,
} from './support/app';
import {expect, test} from './support/fixtures';
import {decideMembership} from './support/partner';
import {createPhoneNumber} from './support/server';

test.beforeEach(async ({page, spa}) => {
  await signUp(page, createPhoneNumber());
  await requestMembership(page, spa.name);
});

test('a request shows as pending', async ({page}) => {
  await expect(page.getByText('Pending')).toBeVisible();
});

test('a second request to the same spa is refused', async ({page, spa}) => {
  await getButton(page, `Request to join ${spa.name}`).click();

  await expect(
    page.getByText("You've already asked to join this spa."),
  ).toBeVisible();
});

test('a cancelled request leaves the list', async ({page, spa}) => {
  await getButton(page, `Cancel request to ${spa.name}`).click();

  await expect(page.getByText('Your requests')).toBeHidden();
});

test('a rejection is shown', async ({page, spa}) => {
  await decideMembership(spa, 'rejected');
  await foregroundApp(page);

  await expect(page.getByText('Declined', {exact: true})).toBeVisible();
});

test('approval opens the bookings', async ({page, spa}) => {
  await decideMembership(spa, 'approved');
  await foregroundApp(page);

  await expect(page.getByText('Nothing booked yet')).toBeVisible();
});
