import {expect, test as base} from '@playwright/test';

import {foregroundApp, requestMembership, signUp} from './app';
import {createSpa, decideMembership, MIDDAY_TIME_ZONE} from './partner';
import {createPhoneNumber} from './server';
import {changeLanguage, t} from './translations';

/** Each test gets its own spa and therapist, so tests run in parallel on one server. */
export const test = base.extend({
  timezoneId: MIDDAY_TIME_ZONE,

  page: async ({page, locale}, provide) => {
    await changeLanguage(locale);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  spa: async ({timezoneId}, provide) =>
    provide(await createSpa({timezone: timezoneId})),

  /** Signs up in `page` and is approved at `spa`. */
  therapist: async ({page, spa}, provide) => {
    const phone = createPhoneNumber();
    await signUp(page, phone);
    await requestMembership(page, spa.name);
    const membership = await decideMembership(spa, 'approved');
    await foregroundApp(page);
    await expect(page.getByText(t('bookings:empty.title'))).toBeVisible();
    await provide({
      id: membership.therapistId,
      membershipId: membership.id,
      phone,
    });
  },
});

export {expect};
