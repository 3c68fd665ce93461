import { SAMPLE_PRODUCTS, SAMPLE_SHARES } from '../../dev/samples/sampleProducts';
import {
  callControl,
  fillNewHold,
  getField,
  pressButtons,
  setDeviceState,
} from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';
import { EDGE_CASES, FREE, FREE_LARGE_TEXT, PLUS } from './screenshotOptions';

async function sharePayload(page, payload, expectedStatus) {
  await callControl(page, 'enqueueSharePayload', payload);
  await page.getByText(expectedStatus).waitFor();
}

async function shareProduct(page) {
  await sharePayload(page, SAMPLE_SHARES.Product, 'Price from the page');
  await page.getByRole('button', { name: 'Photo, Change' }).waitFor();
}

function defineSheetScreenshot(name, options, buttonName) {
  defineScreenshot(name, options, async page => {
    await shareProduct(page);
    await pressButtons(page, buttonName);
  });
}

function defineCameraScreenshot(name, deviceState, ...buttonNames) {
  defineScreenshot(name, FREE, async page => {
    await setDeviceState(page, deviceState);
    await pressButtons(page, 'Add a hold', 'Photo, Add', 'Take a photo', ...buttonNames);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  });
}

defineScreenshot('capture-empty', FREE, page => pressButtons(page, 'Add a hold'));
defineScreenshot('capture-filled', FREE, shareProduct);
defineScreenshot('capture-large-text', FREE_LARGE_TEXT, shareProduct);
defineScreenshot('capture-uncertain', FREE, page =>
  sharePayload(page, SAMPLE_SHARES['Uncertain price'], 'Check this price'),
);
defineScreenshot('capture-no-price', FREE, page =>
  sharePayload(page, SAMPLE_SHARES['No price'], 'No price found'),
);
defineScreenshot('capture-unreadable', FREE, page =>
  sharePayload(page, { url: 'https://lights.example/gone' }, 'Couldn’t read the page'),
);
defineScreenshot('capture-duplicate', FREE, page =>
  sharePayload(page, { url: SAMPLE_PRODUCTS.satchel.url }, 'Price from the page'),
);
defineScreenshot('capture-edit', EDGE_CASES, page => pressButtons(page, /25d left/, 'Edit'));
defineScreenshot('capture-reading', FREE, async page => {
  await setDeviceState(page, { networkDelayMs: 600_000 });
  await sharePayload(page, SAMPLE_SHARES.Product, 'Reading the page');
});
defineScreenshot('capture-offline', FREE, async page => {
  await setDeviceState(page, { isOnline: false });
  await sharePayload(page, SAMPLE_SHARES.Product, 'offline');
});
defineScreenshot('capture-errors', FREE, async page => {
  await fillNewHold(page, '', '1.299');
  await getField(page, 'Link').fill('lamp');
  await pressButtons(page, 'Save');
});
defineScreenshot('capture-typing', FREE, page => fillNewHold(page, 'Garden chair', '59.9'));
defineScreenshot('capture-typing-de', { ...FREE, locale: 'de-DE' }, page =>
  fillNewHold(page, 'Gartenstuhl', '9999999,99'),
);
defineScreenshot('capture-shared-ja', { ...FREE, locale: 'ja-JP' }, page =>
  sharePayload(
    page,
    { text: 'デスクライト ¥3,900 https://akari.example/1' },
    'Price from the share',
  ),
);
defineScreenshot('capture-notices', FREE, async page => {
  await fillNewHold(page, 'Garden chair', '59');
  await pressButtons(page, 'Close', 'Keep draft', 'Add a hold');
  await sharePayload(page, SAMPLE_SHARES.Product, 'opens after this one');
});
defineScreenshot('capture-write-failure', FREE, async page => {
  await fillNewHold(page, 'Garden chair', '59');
  await setDeviceState(page, { storageFault: 'write' });
  await pressButtons(page, 'Save');
});

defineSheetScreenshot('capture-sheet-goal', PLUS, /Counts toward/);
defineSheetScreenshot('capture-sheet-cooldown', PLUS, /^Wait/);
defineSheetScreenshot('capture-sheet-currency', FREE, 'Currency: USD');
defineSheetScreenshot('capture-sheet-photo', FREE, 'Photo, Change');
defineSheetScreenshot('capture-sheet-note', FREE, 'Note, Add');
defineSheetScreenshot('capture-sheet-close', FREE, 'Close');

defineCameraScreenshot('camera', {});
defineCameraScreenshot('camera-review', {}, 'Take photo');
defineCameraScreenshot('camera-denied', { cameraPermission: 'denied' });
defineCameraScreenshot('camera-unavailable', { hasCamera: false });

defineScreenshot('browser-other-app', PLUS, page =>
  pressButtons(page, /^Wireless headphones/, 'Open link', 'Open the shop’s app'),
);
