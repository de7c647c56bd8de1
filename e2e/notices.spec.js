import { buildCenter } from '@baeumgil/core/test';

import { AppPage } from './AppPage.js';
import { expect, test } from './support/fixtures.js';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

test.use({ dataset: { institutions: [buildCenter()] } });

let app;
let publishOutput;

function isCenterLongPoll(request) {
  const { searchParams } = new URL(request.url());
  return (
    searchParams.get('topics')?.includes('center:e-0001') && searchParams.get('timeoutSeconds') > 0
  );
}

test.beforeEach(async ({ page, runOperator }) => {
  app = new AppPage(page);
  await app.launchApp();
  await app.openTab('settings');
  await app.tapControl('지역 소식 알림', 'switch');
  await app.tapControl('서울', 'radio');
  await app.tapControl('즐겨찾는 센터 알림', 'switch');
  await app.openTab('find');
  await app.openSearch('center');
  const subscription = page.waitForRequest(isCenterLongPoll);
  await app.tapControl('중부특수교육지원센터 즐겨찾기', 'checkbox');
  await subscription;
  await app.goBack();

  publishOutput = await runOperator([
    'notice',
    'publish',
    '--center=e-0001',
    '--title=가족 행사',
    '--body=함께 오세요.',
  ]);
});

test("check 10: an operator's center notice alerts and is listed as unread", async ({ page }) => {
  await expect(page.getByTestId('notification')).toContainText('가족 행사');

  await app.tapControl('아직 지역 소식이 없어요');

  await expect(app.getControl('가족 행사')).toHaveAccessibleName(/읽지 않음$/);
});

test('a tap on the notification opens the notice', async ({ page }) => {
  await page.getByTestId('notification').tap();

  await expect(page.getByRole('heading', { name: '가족 행사' })).toBeVisible();
});

test('a retraction removes the notification', async ({ page, runOperator }) => {
  await page.getByTestId('notification').waitFor();

  await runOperator(['notice', 'retract', publishOutput.match(UUID_PATTERN)[0]]);

  await expect(page.getByTestId('notification')).toHaveCount(0);
});
