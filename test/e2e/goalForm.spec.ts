import { expect, test } from '@playwright/test';
import { getField, openApp, openTab, pressButtons } from '../support/previewPage';

const KEYBOARD_HEIGHT = 253;

test.beforeEach(({ page }) => openApp(page, 'no-holds'));

test('opens from Capture with the name focused, once the goal sheet is gone', async ({ page }) => {
  await pressButtons(page, 'Add a hold', /^Counts toward/, 'New goal');

  await getField(page, 'Name').waitFor();

  expect(await page.getByRole('radio', { name: 'No goal' }).count()).toBe(0);
  await expect(getField(page, 'Name')).toBeFocused();
});

test('scrolls the emoji field above the keyboard of a small phone', async ({ page }) => {
  await openTab(page, 'Goals');
  await pressButtons(page, 'New goal');
  const emojiField = getField(page, 'Or type any emoji');
  await emojiField.click();

  await page.setViewportSize({ width: 320, height: 568 - KEYBOARD_HEIGHT });

  await expect(emojiField).toBeInViewport({ ratio: 0.95 });
});
