import { openTab, pressButtons, setDeviceState } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';
import { EDGE_CASES, FREE, PLUS, PLUS_LARGE_TEXT } from './screenshotOptions';

const HEADPHONES = /^Wireless headphones/;

defineScreenshot('detail-price-history', PLUS, page => pressButtons(page, HEADPHONES));
defineScreenshot('detail-alert-off', PLUS, page => pressButtons(page, /^Trail running/));
defineScreenshot('detail-free', FREE, page => pressButtons(page, HEADPHONES));
defineScreenshot('detail-no-photo', PLUS, page => pressButtons(page, /^Board game/));
defineScreenshot('detail-ready', PLUS, page => pressButtons(page, /^Desk lamp/));
defineScreenshot('detail-unreadable', EDGE_CASES, page => pressButtons(page, /25d left/));
defineScreenshot('detail-large-text', PLUS_LARGE_TEXT, page => pressButtons(page, HEADPHONES));
defineScreenshot('detail-skipped', PLUS, async page => {
  await openTab(page, 'History');
  await pressButtons(page, /^Film camera/);
});
defineScreenshot('detail-sheet-delete', PLUS, async page => {
  await openTab(page, 'History');
  await pressButtons(page, /^Leather satchel/, 'Delete');
});

defineScreenshot('browser', PLUS, page => pressButtons(page, HEADPHONES, 'Open link'));
defineScreenshot('browser-error', PLUS, async page => {
  await setDeviceState(page, { isOnline: false, networkDelayMs: 0 });
  await pressButtons(page, HEADPHONES, 'Open link');
});

for (const scenario of ['no-holds', 'plus', 'edge-cases', 'large-dataset']) {
  defineScreenshot(`history-${scenario}`, { scenario }, page => openTab(page, 'History'));
}
defineScreenshot('history-large-text', PLUS_LARGE_TEXT, page => openTab(page, 'History'));
defineScreenshot('history-no-match', PLUS, async page => {
  await openTab(page, 'History');
  await page.getByRole('searchbox').fill('piano');
});
