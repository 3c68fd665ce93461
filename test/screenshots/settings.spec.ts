import { readFileSync } from 'node:fs';
import exportFixture from '../fixtures/exportV1.json';
import { chooseImportFile, downloadExport } from '../support/previewFiles';
import { callControl, getField, pressButtons, setDeviceState } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';
import { scrollToText } from './pageLayout';
import { FREE, NO_HOLDS, PLUS, PLUS_LARGE_TEXT } from './screenshotOptions';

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

async function showUnreadableData(page) {
  await setDeviceState(page, { storageFault: 'read' });
  await page.reload();
  await page.getByText('We can’t read your data').waitFor();
}

defineSettingsScreenshot('settings-free', FREE);
defineSettingsScreenshot('settings-plus', PLUS);
defineSettingsScreenshot('settings-large-text', PLUS_LARGE_TEXT);
defineSettingsScreenshot('settings-de', { ...PLUS, locale: 'de-DE' });
defineSettingsScreenshot('settings-ja', { ...PLUS, locale: 'ja-JP' });
defineSettingsScreenshot('settings-data', FREE, async page => {
  await callControl(page, 'setNotificationPermission', 'denied');
  await downloadExport(page);
  await scrollToText(page, 'Notifications');
});
defineSettingsScreenshot('settings-end', FREE, async page => {
  await pressButtons(page, 'Restore purchases');
  await scrollToText(page, 'Version');
});
defineSettingsScreenshot('settings-sheet-export', FREE, page => pressButtons(page, 'Export data'));
defineSettingsScreenshot('settings-sheet-pay', PLUS, async page => {
  await pressButtons(page, /^Hourly pay/);
  await getField(page, 'Pay per hour in USD').fill('21.505');
  await pressButtons(page, 'Save');
});
defineSettingsScreenshot('settings-sheet-delete', FREE, async page => {
  await pressButtons(page, 'Delete all data');
  await getField(page, 'Type “DELETE” to confirm').fill('DELETE');
});

defineSettingsScreenshot('import-start', FREE, page => pressButtons(page, 'Import data'));
defineSettingsScreenshot('import-review', PLUS, page => chooseImportFile(page, EXPORT_TEXT));
defineSettingsScreenshot('import-de', { ...NO_HOLDS, locale: 'de-DE' }, page =>
  chooseImportFile(page, EXPORT_TEXT),
);
defineSettingsScreenshot('import-large-text', PLUS_LARGE_TEXT, page =>
  chooseImportFile(page, EXPORT_TEXT),
);
defineSettingsScreenshot('import-refused', FREE, page =>
  chooseImportFile(page, EXPORT_TEXT.slice(0, 500)),
);
defineSettingsScreenshot('import-unchanged', FREE, async page => {
  const download = await downloadExport(page);
  await chooseImportFile(page, readFileSync(await download.path()));
});
defineSettingsScreenshot('import-done', FREE, async page => {
  await chooseImportFile(page, EXPORT_TEXT);
  await pressButtons(page, 'Import');
});

defineScreenshot('recovery-unreadable', FREE, showUnreadableData);
defineScreenshot('recovery-large-text', PLUS_LARGE_TEXT, showUnreadableData);
defineScreenshot('recovery-sheet-reset', FREE, async page => {
  await showUnreadableData(page);
  await pressButtons(page, 'Reset the app');
});
defineScreenshot('recovery-render-error', FREE, async page => {
  // Without this map, the fake photo storage throws while a photo renders.
  await setDeviceState(page, { photoUrisByPath: null });
  await pressButtons(page, /^Decide on/);
  await page.getByText('Something went wrong').waitFor();
});
