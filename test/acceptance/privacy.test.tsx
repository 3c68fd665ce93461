import { screen } from '@testing-library/react-native';
import { createEmptyData } from '../../src/domain/appData';
import { HOUR_MS } from '../../src/domain/time/duration';
import { deleteAllData } from '../../src/store/deleteAllData';
import storedFixture from '../fixtures/storedDataV1.json';
import { renderApp, simulateEvent } from '../support/renderApp';
import { createLoadedStore } from '../support/testEnvironment';
import { buildExportContent } from '../support/transferFiles';
import { addHold, decideHold, openTab, pressButton } from '../support/userActions';

const PAGE_URL = 'https://lamps.example/desk';
const IMAGE_URL = 'https://images.example/desk.png';
const PAGE_HTML = `<meta property="og:image" content="${IMAGE_URL}">
  <script src="https://tracker.example/script.js"></script>
  <script type="application/ld+json">
    {"@type":"Product","name":"Desk lamp","offers":{"price":"39.00","priceCurrency":"USD"}}
  </script>
  <img src="https://tracker.example/pixel.gif">`;

afterEach(() => jest.restoreAllMocks());

test('a full run requests only the page and the image of a hold', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  const { controls, device } = await renderApp({
    storedEntries: {},
    device: {
      isPlusActive: true,
      pageHtmlByUrl: { [PAGE_URL]: PAGE_HTML },
      pickedFileContent: buildExportContent(),
    },
  });

  for (const name of ['Skip', 'Not now', 'Get started']) {
    await pressButton(name);
  }
  await simulateEvent(() => controls.enqueueSharePayload({ url: PAGE_URL }));
  await screen.findByRole('button', { name: 'Photo, Change' });
  await pressButton('Save');
  await simulateEvent(() => controls.advanceClock(13 * HOUR_MS));
  await simulateEvent(() => controls.emitAppStateChange('active'));
  await addHold('Chess set', '25');
  await simulateEvent(() => controls.advanceClock(60 * HOUR_MS));
  await decideHold('Desk lamp', 'Skip it');
  await pressButton('Done');
  for (const name of ['Goals', 'History', 'Analytics', 'Home']) {
    await openTab(name);
  }
  for (const name of [
    'Settings',
    'Export data',
    'Export',
    'Import data',
    'Choose a file',
    'Import',
  ]) {
    await pressButton(name);
  }

  expect(device.getState().requestedUrls).toEqual([PAGE_URL, IMAGE_URL, PAGE_URL]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

describe('delete all', () => {
  async function createPopulatedApp() {
    const { schemaVersion, ...data } = storedFixture;
    const app = await createLoadedStore({
      ...data,
      device: {
        photoUrisByPath: { 'headphones.jpg': 'hold image', 'satchel.jpg': 'draft image' },
        deliveredNotifications: [{ id: data.holds[1].notificationId, holdId: data.holds[1].id }],
        shareQueue: [{ id: 'share', receivedAt: 0, text: 'Chess set' }],
        hasBrowserData: true,
      },
    });
    await app.actions.refreshShareQueue();
    await app.actions.exportData({ includePhotos: true });
    await app.services.photoStorage.savePhoto('unreferenced image');
    return app;
  }

  test.each([
    ['photos', ({ device }) => Object.keys(device.getState().photoUrisByPath).length],
    ['scheduled notifications', ({ device }) => device.getState().scheduledNotifications.length],
    ['delivered notifications', ({ device }) => device.getState().deliveredNotifications.length],
    ['the widget snapshot', ({ device }) => device.getState().widgetSnapshot],
    ['queued shares', ({ device }) => device.getState().shareQueue.length],
    ['loaded shares', ({ store }) => store.state.getState().sharePayloads.length],
    ['exported files', ({ services }) => services.fileTransfer.temporaryFiles.size],
    ['browser data', ({ device }) => device.getState().hasBrowserData],
    ['stored text', ({ storage }) => /lamp|Lisbon|satchel/.test(JSON.stringify(storage.entries))],
  ])('removes %s', async (_, getRemainder) => {
    const app = await createPopulatedApp();
    expect(getRemainder(app)).toBeTruthy();

    await deleteAllData(app.store);

    expect(getRemainder(app)).toBeFalsy();
  });

  test('leaves the data of a fresh install, with the cached entitlement', async () => {
    const app = await createPopulatedApp();

    await deleteAllData(app.store);

    const emptyData = createEmptyData('USD');
    const { entitlementCheckedAt } = storedFixture.settings;
    expect((await app.restart()).store.getData()).toEqual({
      ...emptyData,
      settings: { ...emptyData.settings, isPlus: true, entitlementCheckedAt },
    });
  });
});
