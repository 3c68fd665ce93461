import { readFileSync } from 'node:fs';
import exportFixture from '../fixtures/exportV1.json';
import { chooseImportFile, downloadExport } from '../support/previewFiles';
import { callControl, getField, pressButtons, setDeviceState } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';

const free = { scenario: 'free' };
const plus = { scenario: 'plus' };
const largeText = { ...plus, textScale: '2' };

const newerHold = { ...exportFixture.holds[0], id: 'watched-headphones', updatedAt: 2e12 };
const EXPORT_TEXT = JSON.stringify({
  ...exportFixture,
  holds: [...exportFixture.holds, newerHold],
});

function defineSettingsScreenshot(name, options, reachState?) {
  defineScreenshot(name, options, async page => {
    await pressButtons(page, 'Settings');
    await reachState?.(page);
  });
}

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate(element => element.scrollIntoView());
}

async function showUnreadableData(page) {
  await setDeviceState(page, { storageFault: 'read' });
  await page.reload();
  await page.getByText('We can’t read your data').waitFor();
}

defineSettingsScreenshot('settings-free', free);
defineSettingsScreenshot('settings-plus', plus);
defineSettingsScreenshot('settings-large-text', largeText);
defineSettingsScreenshot('settings-de', { ...plus, locale: 'de-DE' });
defineSettingsScreenshot('settings-ja', { ...plus, locale: 'ja-JP' });
defineSettingsScreenshot('settings-data', free, async page => {
  await callControl(page, 'setNotificationPermission', 'denied');
  await downloadExport(page);
  await scrollToText(page, 'Notifications');
});
defineSettingsScreenshot('settings-end', free, async page => {
  await pressButtons(page, 'Restore purchases');
  await scrollToText(page, 'Version');
});
defineSettingsScreenshot('settings-sheet-export', free, page => pressButtons(page, 'Export data'));
defineSettingsScreenshot('settings-sheet-pay', plus, async page => {
  await pressButtons(page, /^Hourly pay/);
  await getField(page, 'Pay per hour in USD').fill('21.505');
  await pressButtons(page, 'Save');
});
defineSettingsScreenshot('settings-sheet-delete', free, async page => {
  await pressButtons(page, 'Delete all data');
  await getField(page, 'Type “DELETE” to confirm').fill('DELETE');
});

defineSettingsScreenshot('import-start', free, page => pressButtons(page, 'Import data'));
defineSettingsScreenshot('import-review', plus, page => chooseImportFile(page, EXPORT_TEXT));
defineSettingsScreenshot('import-de', { scenario: 'no-holds', locale: 'de-DE' }, page =>
  chooseImportFile(page, EXPORT_TEXT),
);
defineSettingsScreenshot('import-large-text', largeText, page =>
  chooseImportFile(page, EXPORT_TEXT),
);
defineSettingsScreenshot('import-refused', free, page =>
  chooseImportFile(page, EXPORT_TEXT.slice(0, 500)),
);
defineSettingsScreenshot('import-unchanged', free, async page => {
  const download = await downloadExport(page);
  await chooseImportFile(page, readFileSync(await download.path()));
});
defineSettingsScreenshot('import-done', free, async page => {
  await chooseImportFile(page, EXPORT_TEXT);
  await pressButtons(page, 'Import');
});

defineScreenshot('recovery-unreadable', free, showUnreadableData);
defineScreenshot('recovery-large-text', largeText, showUnreadableData);
defineScreenshot('recovery-sheet-reset', free, async page => {
  await showUnreadableData(page);
  await pressButtons(page, 'Reset the app');
});
defineScreenshot('recovery-render-error', free, async page => {
  // Without this map, the fake photo storage throws while a photo renders.
  await setDeviceState(page, { photoUrisByPath: null });
  await pressButtons(page, /^Decide on/);
  await page.getByText('Something went wrong').waitFor();
});
