import type {Page} from '@playwright/test';

import {getButton} from './support/app';
import {expect, test} from './support/fixtures';
import {putBooking} from './support/partner';
import {listSmsTexts} from './support/server';

// Longer than the app's 10 s interval between retries and between status checks.
const NEXT_ATTEMPT = {timeout: 20_000};

const beginHold = async (page: Page) => {
  await getButton(page, 'Send SOS').hover();
  await page.mouse.down();
  await page.getByText('Keep holding').waitFor();
};

const finishHold = async (page: Page) => {
  await getButton(page, 'False alarm').waitFor();
  await page.mouse.up();
};

const sendSos = async (page: Page) => {
  await beginHold(page);
  await finishHold(page);
};

const listAlertStatuses = async spa => {
  const {data} = await spa.api.get('/partner/sos');
  return data.results.map(({status}) => status);
};

const readManagerSms = async spa =>
  (await listSmsTexts(spa.manager.phone)).join('\n');

test.beforeEach(async ({page, spa, therapist}) => {
  await putBooking(spa, {therapistId: therapist.id, startsInMin: -10});
  await getButton(page, 'SOS').click();
  await expect(getButton(page, 'Call 911')).toBeInViewport({ratio: 1});
});

test('an SOS resumes after a force-quit and closes as a false alarm', async ({
  page,
  spa,
}) => {
  await sendSos(page);
  await page.getByText('SOS is active').waitFor();

  await page.reload();
  await expect(page.getByText('SOS is active')).toBeVisible();
  await getButton(page, 'False alarm').click();

  await expect.poll(() => listAlertStatuses(spa)).toEqual(['false_alarm']);
});

test('a hold that ends early sends nothing', async ({page, spa}) => {
  await getButton(page, 'Send SOS').click({delay: 1000});
  await page.waitForTimeout(2000);

  expect(await listAlertStatuses(spa)).toEqual([]);
});

test('an unsteady finger completes the hold', async ({page, spa}) => {
  await beginHold(page);
  const {x, y, width, height} = await getButton(page, 'Send SOS').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2 + 40, {steps: 8});
  await finishHold(page);

  await expect.poll(() => listAlertStatuses(spa)).toEqual(['active']);
});

test('an SOS that is raised offline arrives once after a force-quit', async ({
  page,
  spa,
}) => {
  await page.route('**/sos', route => route.abort());
  const firstFailure = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/sos'),
  );
  await sendSos(page);
  await firstFailure;

  await page.reload();
  await expect(page.getByText('Sending…')).toBeVisible();
  await page.unroute('**/sos');

  await expect(page.getByText('SOS is active')).toBeVisible(NEXT_ATTEMPT);
  expect(await listAlertStatuses(spa)).toEqual(['active']);
});

test("the link in the manager's SMS marks the alert as seen", async ({
  context,
  page,
  spa,
}) => {
  await sendSos(page);
  await page.getByText(`Sent to ${spa.name}`).waitFor(NEXT_ATTEMPT);
  await expect
    .poll(() => readManagerSms(spa))
    .toContain('Asha Nair needs help');

  const [link] = (await readManagerSms(spa)).match(/http\S+/);
  const managerPage = await context.newPage();
  await managerPage.goto(link);
  await getButton(managerPage, "I've seen this").click();

  await expect(page.getByText('Seen by a manager')).toBeVisible(NEXT_ATTEMPT);
});

test.describe('with a location', () => {
  test.use({
    geolocation: {latitude: 42.0451, longitude: -87.6877},
    permissions: ['geolocation'],
  });

  test("the manager's SMS has the coordinates", async ({page, spa}) => {
    await getButton(page, 'Share my location too').click();
    await sendSos(page);

    await expect
      .poll(() => readManagerSms(spa), NEXT_ATTEMPT)
      .toMatch(/42\.0451.*-87\.6877/);
  });
});
