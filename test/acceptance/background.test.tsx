import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/time/duration';
import { createPageFetcher } from '../../src/services/device/createPageFetcher';
import { buildHold, buildReadyHold, NOW_MS } from '../support/builders';
import { startLocalHttpServer } from '../support/localHttpServer';
import { buildPricePage, buildWatchedHold } from '../support/priceChecks';
import { PRODUCT_URL } from '../support/productPages';
import { renderApp, simulateEvent } from '../support/renderApp';
import { flushPromises } from '../support/testEnvironment';
import { addHold, decideHold, pressButton } from '../support/userActions';

const PRODUCT_PATH = new URL(PRODUCT_URL).pathname;
const UNREADABLE_MESSAGE = 'Can’t read price from this page';

describe('with the product page on a loopback server', () => {
  let server;

  beforeEach(async () => {
    server = await startLocalHttpServer();
  });
  afterEach(() => server.close());

  /** The hold was checked at launch time, so each check is one that the test has started. */
  async function renderWithServer() {
    const pageFetcher = createPageFetcher();
    const fetchPage = url => pageFetcher.fetchPage(server.getUrl(new URL(url).pathname));
    const app = await renderApp({
      holds: [buildWatchedHold({ lastCheckedAt: NOW_MS })],
      settings: { isPlus: true },
      services: { pageFetcher: { fetchPage } },
    });
    const checkPrices = jest.spyOn(app.store.actions, 'checkPrices');

    const reopenAfter12Hours = () =>
      simulateEvent(async () => {
        app.controls.advanceClock(12 * HOUR_MS);
        app.controls.emitAppStateChange('active');
        await flushPromises();
        await checkPrices.mock.results.at(-1).value;
      });
    return { ...app, reopenAfter12Hours };
  }

  test('9: a listed price of 80.00 on a hold of 100.00 is stored and sends an alert', async () => {
    server.setBody(PRODUCT_PATH, buildPricePage('80.00'));
    const { device, reopenAfter12Hours, restart } = await renderWithServer();

    await reopenAfter12Hours();
    const { services } = await restart();

    const { deliveredNotifications } = device.getState();
    expect(deliveredNotifications).toMatchObject([
      { body: 'Price dropped on Desk lamp: $100.00 → $80.00' },
    ]);
    expect(screen.getByText('Now listed at $80.00')).toBeOnTheScreen();
    await simulateEvent(() => services.notifier.pressNotification(deliveredNotifications[0]));
    expect(screen.getByLabelText(/^Price history: \$100\.00 on .*\$80\.00 on/)).toBeOnTheScreen();
    expect(server.requests).toMatchObject([{ path: PRODUCT_PATH }]);
  });

  test('Hold Detail reports an unreadable page only after the third failure', async () => {
    const { reopenAfter12Hours } = await renderWithServer();
    await pressButton(/^Desk lamp/);

    await reopenAfter12Hours();
    await reopenAfter12Hours();
    expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();

    await reopenAfter12Hours();
    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });
});

test('10: in airplane mode a hold is created and decided', async () => {
  const { controls } = await renderApp({ device: { isOnline: false } });

  await addHold('Desk lamp', '39.00');
  await simulateEvent(() => controls.advanceClock(72 * HOUR_MS));
  await decideHold('Desk lamp', 'Skip it');
  await pressButton('Done');

  expect(screen.getByLabelText('Money Saved: $39.00')).toBeVisible();
});

test('10: in airplane mode the price check is skipped with no error', async () => {
  const { device } = await renderApp({
    holds: [buildWatchedHold()],
    settings: { isPlus: true },
    device: { isOnline: false },
  });

  await pressButton(/^Desk lamp/);

  expect(screen.getByText(/^Not checked yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(device.getState().requestedUrls).toEqual([]);
});

describe('11: with the notification permission denied', () => {
  const options = { holds: [buildHold()], device: { notificationPermission: 'denied' } } as const;

  test('Home shows a banner that links to the system settings', async () => {
    const { device } = await renderApp(options);

    expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
    await pressButton('Turn on');

    expect(device.getState().externalDestinations).toEqual(['notificationSettings']);
  });

  test('the countdown still runs, and the hold turns ready', async () => {
    const { controls } = await renderApp(options);

    await simulateEvent(() => controls.advanceClock(10 * HOUR_MS));
    expect(screen.getByText('2d 14h left')).toBeOnTheScreen();

    await simulateEvent(() => controls.advanceClock(62 * HOUR_MS));
    expect(screen.getByRole('button', { name: 'Decide on Desk lamp' })).toBeOnTheScreen();
  });
});

test('12: the widget has the total and the next countdown on Plus, and locks on expiry', async () => {
  const nextEndsAt = NOW_MS + 5 * HOUR_MS;
  const { controls } = await renderApp({
    holds: [
      buildReadyHold(),
      buildHold({ title: 'Satchel' }),
      buildHold({ title: 'Shoes', endsAt: nextEndsAt }),
    ],
    settings: { isPlus: true },
  });

  await decideHold('Desk lamp', 'Skip it');
  expect(controls.getWidgetSnapshot()).toMatchObject({
    isPlus: true,
    savedTotalText: '$39.00',
    nextTitle: 'Shoes',
    nextEndsAt,
  });

  await simulateEvent(() => controls.setPlusActive(false));
  expect(controls.getWidgetSnapshot()).toMatchObject({ isPlus: false });
});
