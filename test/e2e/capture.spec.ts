import { expect, test } from '@playwright/test';
import { SAMPLE_PRODUCTS, SAMPLE_SHARES } from '../../dev/samples/sampleProducts';
import { callControl, fillNewHold, getField, openApp, pressButtons } from '../support/previewPage';

const DECIMAL_PAD_HEIGHT = 216;

test.beforeEach(({ page }) => openApp(page, 'no-holds'));

test('sharing a product and pressing Save creates a hold with title, picture and price', async ({
  page,
}) => {
  await callControl(page, 'enqueueSharePayload', SAMPLE_SHARES.Product);
  await page.getByText('Price from the page').waitFor();

  await pressButtons(page, 'Save');

  const row = page.getByRole('button', { name: 'Stovetop espresso maker, 6 cups, $64.00' });
  await expect(row.locator('img')).toHaveAttribute('src', /espresso-maker/);
});

test('a draft survives a reload', async ({ page }) => {
  await fillNewHold(page, 'Garden chair', '59.90');

  await page.goto('/app');

  await expect(getField(page, 'Title')).toHaveValue('Garden chair');
  await expect(getField(page, 'Price')).toHaveValue('59.90');
});

test('the title is focused, and Next moves to the price', async ({ page }) => {
  await pressButtons(page, 'Add a hold');
  await expect(getField(page, 'Title')).toBeFocused();

  await page.keyboard.type('Garden chair\n59');

  await expect(getField(page, 'Title')).toHaveValue('Garden chair');
  await expect(getField(page, 'Price')).toHaveValue('59');
});

test('a link shows its host name until it is tapped', async ({ page }) => {
  await callControl(page, 'enqueueSharePayload', { url: SAMPLE_PRODUCTS.lamp.url });
  const hostName = page.getByText('lights.example', { exact: true });
  await expect(hostName).toBeVisible();

  await getField(page, 'Link').click();

  await expect(hostName).toBeHidden();
});

test('Save focuses the first field with an error', async ({ page }) => {
  await fillNewHold(page, 'Garden chair', '0');
  await getField(page, 'Link').fill('chair');

  await pressButtons(page, 'Save');

  await expect(getField(page, 'Link')).toBeFocused();
});

test('the price, its error and Save fit above the keyboard of a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 - DECIMAL_PAD_HEIGHT });
  await fillNewHold(page, 'Garden chair', '1.299');

  await pressButtons(page, 'Save');

  await expect(getField(page, 'Price')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
