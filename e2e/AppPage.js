import { calculateCircleDiameter } from '@baeumgil/mobile/helpers/nearbyCamera.js';
import { createI18n } from '@baeumgil/mobile/locales/createI18n.js';
import { PIN_SIZES } from '@baeumgil/mobile/services/map/pins.js';
import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp.js';

const DEFAULT_RADIUS_KM = 3;

/** Drives the app in the browser preview. `t` translates into the language of the page. */
export class AppPage {
  constructor(page, languageCode = 'ko') {
    this.page = page;
    this.t = createI18n(languageCode).t;
  }

  /** Opens the app. `storedStates` maps a store's key to the state it holds on the first launch. */
  async launchApp(storedStates = {}) {
    await this.page.addInitScript((states) => {
      for (const [key, state] of Object.entries(states)) {
        localStorage[key] ??= JSON.stringify({ state, version: 1 });
      }
    }, storedStates);
    await this.page.goto('/');
  }

  /** Locates the control whose accessible name is `name`, or `name` followed by further parts. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name: new RegExp(`^${escapeRegExp(name)}(,|$)`) });
  }

  tapControl(name, role) {
    return this.getControl(name, role).first().tap();
  }

  openTab(tabName) {
    return this.tapControl(this.t(`tabs.${tabName}`), 'tab');
  }

  openSearch(kind) {
    return this.tapControl(this.t(`kinds.${kind}.title`));
  }

  async openNearby(kind) {
    await this.openSearch(kind);
    await this.tapControl(this.t('actions.map'));
  }

  enterQuery(query) {
    return this.page.getByRole('searchbox').fill(query);
  }

  goBack() {
    return this.tapControl(this.t('common.back'));
  }

  async waitForMap() {
    const map = this.page.getByTestId('map').last();
    await expect(map).toHaveAttribute('aria-busy', 'false');
    return map;
  }

  /** Taps the pin that Nearby draws `northKm` north of its center, at the default radius. */
  async tapPin(northKm) {
    await this.waitForMap();
    const box = await this.page.getByTestId('uncovered-map').boundingBox();
    const northOffset = (northKm * calculateCircleDiameter(box)) / 2 / DEFAULT_RADIUS_KM;
    await this.page.touchscreen.tap(
      box.x + box.width / 2,
      box.y + box.height / 2 - northOffset - PIN_SIZES.normal.headOffset,
    );
  }

  /** Drags the map down by `distance` points, which moves its center north. */
  async panMapNorth(distance) {
    const { width, height } = await (await this.waitForMap()).boundingBox();
    const { mouse } = this.page;
    await mouse.move(width / 4, height / 3);
    await mouse.down();
    await mouse.move(width / 4, height / 3 + distance, { steps: 5 });
    await mouse.up();
  }

  /** Drags a finger `distance` points to the left from the center of `locator`. */
  async swipeLeft(locator, distance) {
    const { x, y, width, height } = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.synthesizeScrollGesture', {
      x: x + width / 2,
      y: y + height / 2,
      xDistance: -distance,
      gestureSourceType: 'touch',
      // Chromium discards a tap that arrives during a fling.
      preventFling: true,
    });
  }
}
