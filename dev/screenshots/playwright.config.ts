import {defineConfig} from '@playwright/test';

import baseConfig, {PREVIEW_SERVER} from '../../playwright.config';
import type {VariantOptions} from './support/fixtures';
import {LARGE_PHONE, SMALL_PHONE, UNSCROLLED_PHONE} from './support/phones';

export default defineConfig<VariantOptions>({
  ...baseConfig,
  testDir: 'scenarios',
  testMatch: '*.ts',
  outputDir: '../../build/screenshot-failures',
  reporter: 'dot',
  webServer: {...PREVIEW_SERVER, reuseExistingServer: true},
  projects: [
    {
      name: 'default',
      use: {phone: LARGE_PHONE, colorSchemes: ['light', 'dark']},
    },
    {name: 'small', use: {phone: SMALL_PHONE, colorSchemes: ['light', 'dark']}},
    {name: 'long-names', use: {phone: UNSCROLLED_PHONE, hasLongNames: true}},
    {name: 'spanish', use: {phone: SMALL_PHONE, locale: 'es-US'}},
    {name: 'large-text', use: {phone: LARGE_PHONE, fontScale: 2}},
    {name: 'narrow-large-text', use: {phone: UNSCROLLED_PHONE, fontScale: 2}},
  ],
});
