import { AppPage } from './AppPage.js';
import { expect, test } from './support/fixtures.js';

test('going back restores the scroll offset of a list at national scale', async ({ page }) => {
  const app = new AppPage(page);
  await app.launchApp();
  await app.openSearch('class');
  const row = page.getByRole('button', { name: /\d학급/ }).nth(12);
  await row.scrollIntoViewIfNeeded();
  const { y: offsetBefore } = await row.boundingBox();

  await row.tap();
  await app.goBack();

  await expect.poll(async () => (await row.boundingBox()).y).toBe(offsetBefore);
});
