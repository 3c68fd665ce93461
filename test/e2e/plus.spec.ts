import { expect, test } from '@playwright/test';
import { HOUR_MS } from '../../src/domain/time/duration';
import {
  callControl,
  fillNewHold,
  getField,
  openApp,
  openTab,
  pressButtons,
  pressControl,
} from '../support/previewPage';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const COOLDOWN_MS = 72 * HOUR_MS;

test('a goal is created, reached by a skip, and still reached after a reload', async ({ page }) => {
  await openApp(page, 'no-holds');
  await openTab(page, 'Goals');
  await pressButtons(page, 'New goal');
  await getField(page, 'Name').fill('Concert');
  await getField(page, 'Target').fill('100');
  await pressControl(page, 'radio', '🎸');
  await pressButtons(page, 'Save goal');

  await fillNewHold(page, 'Film camera', '120');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('button', { name: /^Film camera/ })).toBeVisible();
  await callControl(page, 'advanceClock', COOLDOWN_MS);
  await pressButtons(page, 'Decide on Film camera', 'Skip it');
  await expect(page.getByRole('heading', { name: 'Goal reached!' })).toBeVisible();

  await page.reload();
  await openTab(page, 'Goals');
  await expect(page.getByRole('button', { name: /^Concert, 100%.*Reached on/ })).toBeVisible();
});

test('a changed goal form is discarded after a confirmation', async ({ page }) => {
  await openApp(page, 'no-holds');
  await openTab(page, 'Goals');
  await pressButtons(page, 'New goal');
  await getField(page, 'Name').fill('Concert');

  await pressButtons(page, 'Close', 'Discard');

  await expect(page.getByRole('heading', { name: 'What would you rather have?' })).toBeVisible();
});

test('a hold over the free limit is saved after the purchase, and the ad is gone', async ({
  page,
}) => {
  await openApp(page, 'free');
  for (const title of ['Fifth item', 'Sixth item']) {
    await fillNewHold(page, title, '45');
    await pressButtons(page, 'Save');
  }

  await pressButtons(page, 'Start free trial');

  await expect(page.getByRole('button', { name: /^Sixth item, \$45.00/ })).toBeVisible();
  await expect(page.getByRole('complementary', { name: 'Advertisement' })).toHaveCount(0);
});

test('a small phone shows the prices, the button and the terms without scrolling', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openApp(page, 'free');

  await pressButtons(page, 'Remove ads');

  await expect(page.getByRole('radiogroup', { name: 'Plans' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/Renews automatically/)).toBeInViewport({ ratio: 1 });
});

test('the terms and the button are reachable on a small phone at 200% text size', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openApp(page, 'free', { textScale: '2' });
  await pressButtons(page, 'Remove ads');

  const renewalTerms = page.getByText(/Renews automatically/);
  await renewalTerms.scrollIntoViewIfNeeded();
  await expect(renewalTerms).toBeInViewport({ ratio: 1 });
  await pressButtons(page, 'Start free trial');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove ads' })).toHaveCount(0);
});
