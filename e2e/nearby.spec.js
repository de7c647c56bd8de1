import { buildInstitution } from '@baeumgil/core/test';

import { AppPage } from './AppPage.js';
import { expect, test } from './support/fixtures.js';

// The school is 1 km north of the user.
test.use({
  dataset: { institutions: [buildInstitution({ lat: 37.5755, lon: 126.978 })] },
  geolocation: { latitude: 37.5665, longitude: 126.978 },
  permissions: ['geolocation'],
});

test('a tap on a rendered pin opens its sheet while the API is stopped', async ({
  page,
  apiServer,
}) => {
  const app = new AppPage(page);
  await app.launchApp();
  await page.getByText('1곳').waitFor();
  await apiServer.stop();
  await page.reload();
  await app.openNearby('school');

  await app.tapPin(1);

  await expect(page.getByRole('heading', { name: '한빛학교' })).toBeVisible();
});

test('dragging the map offers "Search this area"', async ({ page }) => {
  const app = new AppPage(page);
  await app.launchApp();
  await app.openNearby('school');

  await app.panMapNorth(100);

  await expect(app.getControl('이 지역에서 검색')).toBeVisible();
});
