import { openTab, pressButtons, setDeviceState } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';

const plus = { scenario: 'plus' };
const HEADPHONES = /^Wireless headphones/;

defineScreenshot('detail-price-history', plus, page => pressButtons(page, HEADPHONES));
defineScreenshot('detail-alert-off', plus, page => pressButtons(page, /^Trail running/));
defineScreenshot('detail-free', { scenario: 'free' }, page => pressButtons(page, HEADPHONES));
defineScreenshot('detail-no-photo', plus, page => pressButtons(page, /^Board game/));
defineScreenshot('detail-ready', plus, page => pressButtons(page, /^Desk lamp/));
defineScreenshot('detail-unreadable', { scenario: 'edge-cases' }, page =>
  pressButtons(page, /25d left/),
);
defineScreenshot('detail-large-text', { ...plus, textScale: '2' }, page =>
  pressButtons(page, HEADPHONES),
);
defineScreenshot('detail-skipped', plus, async page => {
  await openTab(page, 'History');
  await pressButtons(page, /^Film camera/);
});
defineScreenshot('detail-sheet-delete', plus, async page => {
  await openTab(page, 'History');
  await pressButtons(page, /^Leather satchel/, 'Delete');
});

defineScreenshot('browser', plus, page => pressButtons(page, HEADPHONES, 'Open link'));
defineScreenshot('browser-error', plus, async page => {
  await setDeviceState(page, { isOnline: false, networkDelayMs: 0 });
  await pressButtons(page, HEADPHONES, 'Open link');
});

for (const scenario of ['no-holds', 'plus', 'edge-cases', 'large-dataset']) {
  defineScreenshot(`history-${scenario}`, { scenario }, page => openTab(page, 'History'));
}
defineScreenshot('history-large-text', { ...plus, textScale: '2' }, page =>
  openTab(page, 'History'),
);
defineScreenshot('history-no-match', plus, async page => {
  await openTab(page, 'History');
  await page.getByRole('searchbox').fill('piano');
});
