import { expect, test } from '@playwright/test';
import { HOUR_MS } from '../../src/domain/time/duration';
import { callControl, fillNewHold, openApp, openTab, pressButtons } from '../support/previewPage';

const VARIANTS = [
  { parameters: { locale: 'en-US' }, price: '39.00', expectedTotal: '$39.00' },
  { parameters: { textScale: '2' }, price: '39.00', expectedTotal: '$39.00' },
  { parameters: { locale: 'de-DE' }, price: '1.299,50', expectedTotal: '1.299,50 €' },
  { parameters: { locale: 'ja-JP' }, price: '３９００', expectedTotal: '￥3,900' },
];

for (const { parameters, price, expectedTotal } of VARIANTS) {
  test(`keeps a skip in Money Saved across a reload with ${JSON.stringify(parameters)}`, async ({
    page,
  }) => {
    await openApp(page, 'first-run', parameters);
    await pressButtons(page, 'Next', 'Skip', 'Turn on reminders', 'Get started');
    await fillNewHold(page, 'Desk lamp', price);
    await pressButtons(page, 'Save');
    await page.getByText('3d left').waitFor();
    await callControl(page, 'advanceClock', 72 * HOUR_MS);
    await pressButtons(page, /The wait is over for Desk lamp/, 'Skip it', 'Done');

    await page.reload();

    await expect(page.getByLabel(`Money Saved: ${expectedTotal}`)).toBeVisible();
  });
}

test('goes from a share to a decision through the control panel', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  const phone = page.frameLocator('#phone');
  await pressButtons(page, 'no-holds');
  await phone.getByText('Nothing on hold.').waitFor();

  await pressButtons(page, 'Product');
  await phone.getByText('Price from the page').waitFor();
  await pressButtons(phone, 'Save');
  await phone.getByText('3d left').waitFor();
  await pressButtons(page, '+72 h');
  await pressButtons(phone, /The wait is over/, 'Skip it');

  await expect(phone.getByRole('heading', { name: 'You kept $64.00' })).toBeVisible();
});

test('skips a hold whose card is dragged to the left', async ({ page }) => {
  await openApp(page, 'free');
  await pressButtons(page, 'Decide on Desk lamp');

  await page.getByRole('button', { name: /^Desk lamp/ }).hover();
  await page.mouse.down();
  await page.mouse.move(20, 380, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'You kept $39.00' })).toBeVisible();
});

test('logs no warning while navigating through the screens', async ({ page }) => {
  const loggedMessages = [];
  page.on('pageerror', error => loggedMessages.push(error.message));
  page.on(
    'console',
    message => ['warning', 'error'].includes(message.type()) && loggedMessages.push(message.text()),
  );
  await openApp(page, 'plus');

  await pressButtons(
    page,
    /^Wireless headphones/,
    'Open link',
    'Close',
    'Edit',
    /^Wait/,
    'Done',
    'Save',
    'Back',
  );
  await pressButtons(page, 'Decide on Desk lamp', 'Skip it', 'Done', 'Settings', 'Back');
  for (const tabName of ['Goals', 'History', 'Analytics', 'Home']) {
    await openTab(page, tabName);
  }
  await callControl(page, 'setPlusActive', false);
  await pressButtons(page, 'Remove ads', 'Close');

  expect(loggedMessages).toEqual([]);
});
