import {basename, resolve} from 'node:path';
import {mock} from 'node:test';

import {expect, type Page, test as base} from '@playwright/test';
import type {TFunction} from 'i18next';

import {i18next} from '../../../src/i18n';
import type {en} from '../../../src/i18n/locales/en';
import {InMemoryApi} from '../../api/InMemoryApi';
import {addSampleActivity} from '../../standIn/activity';
import {createSampleRecords} from '../../standIn/sampleRecords';
import {AppDriver} from './AppDriver';
import {expectNoAxeViolation, expectNoHorizontalOverflow} from './inspections';
import {applyLongNames} from './longNames';
import {type Phone, SMALL_PHONE} from './phones';
import {serveApi} from './serveApi';

export interface VariantOptions {
  /** What happens to the state that a scenario ends in. */
  inspection: 'screenshot' | 'accessibility';
  /** Each size needs its own launch, because an open sheet does not follow a resize. */
  phone: Phone;
  colorSchemes: ('light' | 'dark')[];
  fontScale: number;
  hasLongNames: boolean;
}

export type Translate = TFunction<['common', ...(keyof typeof en)[]]>;

interface ScenarioFixtures {
  api: InMemoryApi;
  app: AppDriver;
  /** Translates into the language of the variant. */
  t: Translate;
  inspectState: () => Promise<void>;
}

/** Friday, 1:35 PM in `TIME_ZONE`. */
export const NOW = new Date('2027-01-08T19:35:00Z');
export const TIME_ZONE = 'America/Chicago';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../../build/screenshots');
const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 125;

const pauseClock = async (page: Page): Promise<void> => {
  const now = await page.evaluate(() => Date.now());
  // `pauseAt` refuses a time that has already passed, so the date is fixed during the call.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
};

/** CSS animations, such as a dialog's fade, run in real time and ignore `page.clock`. */
const finishCssAnimations = (page: Page): Promise<void> =>
  page.evaluate(() => {
    for (const animation of document.getAnimations()) {
      if (animation.effect?.getTiming().iterations !== Infinity) {
        animation.finish();
      }
    }
  });

/** Runs the paused clock through a transition. Layout events arrive between the steps. */
const settlePage = async (page: Page): Promise<void> => {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await page.evaluate(() => document.body.animate([], 30).finished);
    await page.clock.runFor(SETTLE_STEP_MS);
  }
  await finishCssAnimations(page);
};

/** A test is a scenario: it leaves the app in one state, which is then captured or checked. */
export const test = base.extend<VariantOptions & ScenarioFixtures>({
  inspection: ['screenshot', {option: true}],
  phone: [SMALL_PHONE, {option: true}],
  colorSchemes: [['light'], {option: true}],
  fontScale: [1, {option: true}],
  hasLongNames: [false, {option: true}],
  timezoneId: TIME_ZONE,

  t: ({locale}, provide) => provide(i18next.getFixedT(locale!)),

  api: async ({hasLongNames}, provide) => {
    mock.timers.enable({apis: ['Date'], now: NOW});
    const records = createSampleRecords(TIME_ZONE);
    if (hasLongNames) {
      applyLongNames(records);
    }
    addSampleActivity(records);
    await provide(new InMemoryApi(records));
    mock.timers.reset();
  },

  inspectState: (
    {page, inspection, phone, colorSchemes},
    provide,
    {file, title, project},
  ) =>
    provide(async () => {
      // A paused clock keeps toasts and timers the same in every image.
      await pauseClock(page);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({colorScheme});
        await settlePage(page);
        if (inspection === 'screenshot') {
          const variant = `${project.name}-${colorScheme}-${phone.width}`;
          const name = `${title.replace(/\W+/g, '-')}.${variant}.png`;
          await page.screenshot({
            path: resolve(OUTPUT_DIRECTORY, basename(file, '.ts'), name),
          });
        } else {
          await page.clock.resume();
          await expectNoHorizontalOverflow(page);
          await expectNoAxeViolation(page);
        }
      }
    }),

  app: async (
    {page, api, phone, fontScale, inspectState},
    provide,
    testInfo,
  ) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await serveApi(page, api);
    const {width, height, insets} = phone;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
    await page.clock.install({time: NOW});
    await page.goto('/screenshots.html');

    await provide(new AppDriver(page, api, fontScale));

    if (testInfo.status === 'passed') {
      await inspectState();
    }
    expect(uncaughtErrors).toEqual([]);
  },
});
