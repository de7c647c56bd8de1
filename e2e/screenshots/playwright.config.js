import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config.js';

const LOCALES = ['ko', 'en'];
const PHONES = [
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
];

// Each project captures every state in a light and a dark palette.
const projects = LOCALES.flatMap((locale) =>
  PHONES.flatMap((phone) =>
    [false, true].map((isColorBlind) => ({
      name: `${locale}-${phone.viewport.width}-${isColorBlind ? 'colorblind' : 'standard'}`,
      use: { ...phone, locale, isColorBlind },
    })),
  ),
);

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.js',
  outputDir: '../../build/screenshot-results',
  globalSetup: '../support/buildPreview.js',
  timeout: 240_000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects,
});
