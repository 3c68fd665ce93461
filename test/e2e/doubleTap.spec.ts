import { expect, test } from '@playwright/test';
import { fillNewHold, getField, openApp, openTab, pressButtons } from '../support/previewPage';

/** Clicks twice at one position, with the page's clock paused so that the interval is exact. */
async function doubleTapButton(page, name, intervalMs = 200) {
  const button = page.getByRole('button', { name, exact: true }).first();
  await button.click({ trial: true });
  await page.clock.pauseAt(Date.now() + 10_000);
  await button.click();
  await button.waitFor({ state: 'hidden' });
  await page.clock.runFor(intervalMs);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
}

test('a slow double tap on Save does not press "+" beneath it', async ({ page }) => {
  await openApp(page, 'no-holds');
  await fillNewHold(page, 'Garden chair', '59');

  await doubleTapButton(page, 'Save', 400);

  await expect(page.getByRole('button', { name: /^Garden chair/ })).toBeVisible();
  await expect(getField(page, 'Title')).toBeHidden();
});

test('a double tap on Undo in History undoes one decision', async ({ page }) => {
  await openApp(page, 'free');
  await pressButtons(page, 'Decide on Desk lamp', 'Skip it', 'Done');
  await openTab(page, 'History');
  const undoButtons = page.getByRole('button', { name: /^Undo / });
  await expect(undoButtons).toHaveCount(2);

  await doubleTapButton(page, 'Undo Desk lamp');

  await expect(undoButtons).toHaveCount(1);
});

test('a double tap on Undo in Hold Detail does not open the link', async ({ page }) => {
  await openApp(page, 'free');
  await pressButtons(page, 'Decide on Desk lamp', 'Skip it', 'Done');
  await openTab(page, 'History');
  await pressButtons(page, /^Desk lamp/);

  await doubleTapButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Decide now' })).toBeVisible();
});

for (const [buttonName, scenario, reachButton] of [
  ['Remove ads', 'free', page => openTab(page, 'Home')],
  ['Unlock with Plus', 'free', page => openTab(page, 'Analytics')],
  ['Save', 'plus-expired', page => fillNewHold(page, 'Garden chair', '59')],
] as const) {
  test(`a double tap on "${buttonName}" presses nothing on the Paywall`, async ({ page }) => {
    await openApp(page, scenario);
    await reachButton(page);

    await doubleTapButton(page, buttonName);

    await expect(page.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });
}
