import {getButton, openTab, requestMembership} from './support/app';
import {expect, test} from './support/fixtures';
import {createSpa, putBooking} from './support/partner';

const leaveSpa = async (page, spa) => {
  await getButton(page, `Leave ${spa.name}`).click();
  await getButton(page, 'Leave this spa').click();
};

test.beforeEach(async ({page, therapist: _therapist}) => {
  await openTab(page, 'Profile');
  await getButton(page, /^My spas/).click();
});

test('leaving a spa ends the membership', async ({page, spa}) => {
  await leaveSpa(page, spa);

  await expect(page.getByText('No longer a member')).toBeVisible();
});

test('an upcoming booking prevents leaving', async ({page, spa, therapist}) => {
  await putBooking(spa, {therapistId: therapist.id});

  await leaveSpa(page, spa);

  await expect(page.getByRole('alertdialog')).toContainText(
    'Ask the spa to reassign them first.',
  );
});

test('a request to another spa joins the list', async ({page}) => {
  const otherSpa = await createSpa({address: '7 Mill Lane'});
  await getButton(page, 'Join another spa').click();
  await requestMembership(page, otherSpa.name);

  await getButton(page, 'Back').click();

  await expect(page.getByText('7 Mill Lane')).toBeVisible();
});
