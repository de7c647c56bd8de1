import path from 'node:path';

import { BUILD_DIRECTORY } from '@baeumgil/dev/scripts/paths.js';

import { AppPage } from '../AppPage.js';
import { expect, test as serverTest } from '../support/fixtures.js';
import { INSTITUTIONS, SEOUL_POSITION } from './scenario.js';

// Covers the search debounce, the swipe spring and the map's label fade.
const SETTLE_DELAY_MS = 600;

export const test = serverTest.extend({
  dataset: { institutions: INSTITUTIONS },
  geolocation: SEOUL_POSITION,
  permissions: [['geolocation'], { option: true }],
  isColorBlind: [false, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  async app({ page, locale, safeAreaInsets }, use) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await use(new AppPage(page, locale));
  },

  /** `launchApp(storedStates)` opens the app in the project's palette family. */
  async launchApp({ app, isColorBlind }, use) {
    await use(({ settings, ...storedStates } = {}) =>
      app.launchApp({
        ...storedStates,
        settings: { ...settings, colorBlindModeEnabled: isColorBlind },
      }),
    );
  },

  /** `captureState(name)` writes build/screenshots/<project>/<light and dark>/<name>.png. */
  async captureState({ page }, use, { project }) {
    await use(async (name) => {
      await page.getByRole('heading').first().waitFor();
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await expect(page.locator('[data-testid=map][aria-busy=true]:visible')).toHaveCount(0);
        await page.screenshot({
          path: path.join(BUILD_DIRECTORY, 'screenshots', project.name, colorScheme, `${name}.png`),
        });
      }
    });
  },
});
