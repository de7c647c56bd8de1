import { buildCenter, buildClass, buildInstitution } from '@baeumgil/core/test';

import { AppPage } from './AppPage.js';
import { expect, test } from './support/fixtures.js';

const OTHER_INSTITUTIONS = [
  buildInstitution({
    id: 's-2',
    name: '누리학교',
    disabilityAreas: ['visual'],
    address: '서울특별시 종로구 누리로 3',
    phone: '02-555-0201',
  }),
  buildClass(),
  buildCenter(),
];

test.use({ dataset: { institutions: [buildInstitution(), ...OTHER_INSTITUTIONS] } });

let app;

test.beforeEach(({ page }) => {
  app = new AppPage(page);
});

test('a first run without the server loads the data on Retry', async ({ page, apiServer }) => {
  await apiServer.stop();
  await app.launchApp();
  await expect(page.getByText('인터넷에 한 번 연결해 주세요')).toBeVisible();

  await apiServer.start();
  await app.tapControl('다시 시도');
  await app.openSearch('school');

  await expect(app.getControl('한빛학교')).toBeVisible();
});

test('a school found by name can be called', async ({ page }) => {
  await app.launchApp();
  await app.openSearch('school');
  const hostedSearch = page.waitForResponse(
    (response) => response.url().includes('/search?') && response.ok(),
  );
  await app.enterQuery('한 빛');
  await hostedSearch;
  await app.getControl('누리학교').waitFor({ state: 'hidden' });

  await app.tapControl('한빛학교');
  await app.tapControl('전화하기');

  await expect(page.getByRole('dialog', { name: 'Dialler' })).toContainText('025550101');
});

test('a school found by the hearing chip can be shared', async ({ page }) => {
  await app.launchApp();
  await app.openSearch('school');
  await app.tapControl('청각장애', 'checkbox');
  await app.getControl('누리학교').waitFor({ state: 'hidden' });

  await app.tapControl('한빛학교');
  await app.tapControl('공유');

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    '한빛학교 주소: 서울특별시 종로구 배움로 12 전화: 02-555-0101',
  );
});

test('search uses the cache after a relaunch without the server', async ({ page, apiServer }) => {
  await app.launchApp();
  await page.getByText('2곳').waitFor();
  await apiServer.stop();

  await page.reload();
  await app.openSearch('school');
  await app.enterQuery('ㅎㅂ');

  await expect(page.getByText('1곳 · 이름순 · 오프라인')).toBeVisible();
});

test.describe('with a saved school', () => {
  test.beforeEach(async () => {
    await app.launchApp();
    await app.openSearch('school');
    await app.tapControl('한빛학교 즐겨찾기', 'checkbox');
  });

  async function deleteBySwipe() {
    await app.openTab('favorites');
    await app.swipeLeft(app.getControl('한빛학교'), 120);
    await app.tapControl('한빛학교 삭제');
  }

  test('a left swipe reveals Delete, which removes the row', async ({ page }) => {
    await deleteBySwipe();

    await expect(page.getByText('아직 즐겨찾기가 없어요')).toBeVisible();
  });

  test('Undo restores a deleted row', async () => {
    await deleteBySwipe();

    await app.tapControl('되돌리기');

    await expect(app.getControl('한빛학교')).toBeVisible();
  });

  test('a publication without it marks it as no longer listed', async ({
    page,
    publishDataset,
  }) => {
    await publishDataset(OTHER_INSTITUTIONS);

    await app.enterQuery('학교');
    await app.openTab('favorites');

    await expect(page.getByText('더 이상 목록에 없어요')).toBeVisible();
  });
});
