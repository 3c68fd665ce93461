import { expect, test } from '@playwright/test';
import { openApp, pressButtons } from '../support/previewPage';

const HOME_INDICATOR_HEIGHT = 24;

test.beforeEach(({ page }) => openApp(page, 'plus'));

test('a footer has a divider only while it cuts off content', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButtons(page, 'Add a hold');
  const divider = page.getByTestId('bottom-divider').filter({ visible: true });
  await expect(divider).toHaveCount(1);

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(divider).toHaveCount(0);
});

test('a header gets a divider when the content scrolls under it', async ({ page }) => {
  await pressButtons(page, 'Settings');
  await expect(page.getByTestId('top-divider')).toBeHidden();

  await page.getByText('Version').scrollIntoViewIfNeeded();

  await expect(page.getByTestId('top-divider')).toBeVisible();
});

test('the last row of Settings scrolls clear of the home indicator', async ({ page }) => {
  await pressButtons(page, 'Settings');
  const lastRow = page.getByLabel(/^Version/);

  await lastRow.evaluate(element => element.scrollIntoView());

  const { y, height } = await lastRow.boundingBox();
  expect(y + height).toBeLessThanOrEqual(page.viewportSize().height - HOME_INDICATOR_HEIGHT);
});
