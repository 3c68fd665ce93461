import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import { chooseImportFile, downloadExport } from '../support/previewFiles';
import { getField, openApp, pressButtons, pressControl } from '../support/previewPage';

const LAMP_IMAGE = readFileSync('dev/samples/images/desk-lamp.png');

async function downloadArchive(page) {
  await pressButtons(page, 'Settings');
  return readFileSync(await (await downloadExport(page)).path());
}

test('an export downloads a zip with the image files', async ({ page }) => {
  await openApp(page, 'free');

  const files = unzipSync(await downloadArchive(page));

  expect(LAMP_IMAGE.equals(files['desk-lamp.png'])).toBe(true);
});

test('export, delete all and import restore the total and the photos', async ({ page }) => {
  await openApp(page, 'plus');
  const expectedLabel = await page.getByLabel(/^Money Saved: /).getAttribute('aria-label');
  const archive = await downloadArchive(page);

  await pressButtons(page, 'Delete all data');
  await getField(page, 'Type “DELETE” to confirm').fill('DELETE');
  await pressButtons(page, 'Delete everything', 'Skip', 'Not now', 'Get started');
  await expect(page.getByLabel('Money Saved: $0.00')).toBeVisible();
  await pressButtons(page, 'Settings');
  await chooseImportFile(page, archive);
  await pressButtons(page, 'Import', 'Done');
  await page.reload();

  await expect(page.getByLabel(expectedLabel)).toBeVisible();
  await expect(page.locator(`img[src*="${LAMP_IMAGE.toString('base64')}"]`)).toBeAttached();
});

test('preferences survive a reload', async ({ page }) => {
  await openApp(page, 'plus');
  await pressButtons(page, 'Settings', /^Currency/);
  await page.getByLabel('Search currencies').fill('euro');
  await pressControl(page, 'radio', 'Euro, EUR');
  await pressButtons(page, /^Default wait/);
  await pressControl(page, 'radio', '7 days');
  await pressButtons(page, /^Hourly pay/);
  await getField(page, 'Pay per hour in EUR').fill('18,5');
  await pressButtons(page, 'Save');
  await pressControl(page, 'switch', 'When a price drops');
  await pressControl(page, 'radio', 'Dark');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.reload();
  await pressButtons(page, 'Settings');

  for (const name of ['Currency, EUR', 'Default wait, 7 days', 'Hourly pay, €18.50']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByRole('switch', { name: 'When a price drops' })).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
