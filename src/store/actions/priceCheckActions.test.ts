import { buildHoldInput, NOW_MS } from '../../../test/support/builders';
import { buildPricePage, buildWatchedHold } from '../../../test/support/priceChecks';
import {
  buildMetaTags,
  buildOffer,
  buildProductJsonLd,
  PRODUCT_URL,
} from '../../../test/support/productPages';
import { createLoadedStore, flushPromises } from '../../../test/support/testEnvironment';
import { HOUR_MS } from '../../domain/time/duration';

const launchStore = (holdOverrides = {}, settings = {}) =>
  createLoadedStore({
    holds: [buildWatchedHold({ id: 'lamp', cooldownHours: 720, ...holdOverrides })],
    settings: { isPlus: true, ...settings },
  });

/** Serves each page to one check, 12 hours apart. An undefined page is an error status. */
async function checkPages({ store, actions, controls, services }, pages) {
  const displayNotification = jest.spyOn(services.notifier, 'displayNotification');
  for (const html of pages) {
    controls.setPageHtml(PRODUCT_URL, html);
    await actions.checkPrices();
    controls.advanceClock(12 * HOUR_MS);
  }
  return {
    hold: store.getData().holds[0],
    prices: store.getData().pricePoints.map(({ price }) => price),
    alerts: displayNotification.mock.calls.map(([{ body }]) => body.split(': ')[1]),
  };
}

const checkListedPrices = (app, prices) =>
  checkPages(
    app,
    prices.map(price => buildPricePage(price)),
  );

test('a drop stores a price point and sends an alert, which both survive a relaunch', async () => {
  const app = await launchStore();

  await checkListedPrices(app, ['80.00']);

  expect((await app.restart()).store.getData()).toMatchObject({
    holds: [{ price: 10_000, lastCheckedPrice: 8000, lastCheckedAt: NOW_MS, updatedAt: NOW_MS }],
    pricePoints: [{ holdId: 'lamp', price: 8000, checkedAt: NOW_MS }],
  });
  expect(app.device.getState().deliveredNotifications).toMatchObject([
    {
      holdId: 'lamp',
      kind: 'priceDrop',
      body: 'Price dropped on Desk lamp: $100.00 → $80.00',
      isSilent: false,
    },
  ]);
});

test.each([
  [['99.00'], [9900], ['$100.00 → $99.00']],
  [['99.01'], [9901], []],
  [['100.00', '100.00'], [], []],
  [['120.00', '100.00'], [12_000, 10_000], []],
  [['99.50', '99.00'], [9950, 9900], ['$100.00 → $99.00']],
  [
    ['80', '80', '85', '80', '70'],
    [8000, 8500, 8000, 7000],
    ['$100.00 → $80.00', '$100.00 → $70.00'],
  ],
])(
  'on a hold of 100.00, the listed prices %j store %j and alert %j',
  async (listedPrices, prices, alerts) => {
    expect(await checkListedPrices(await launchStore(), listedPrices)).toMatchObject({
      prices,
      alerts,
    });
  },
);

test('raising the saved price above an unchanged listed price alerts only once', async () => {
  const app = await launchStore();
  await checkListedPrices(app, ['100.00']);
  await app.actions.editHold(
    'lamp',
    buildHoldInput({ url: PRODUCT_URL, price: 12_000, cooldownHours: 720 }),
  );

  const { alerts } = await checkListedPrices(app, ['100.00', '100.00', '100.00']);

  expect(alerts).toEqual(['$120.00 → $100.00']);
});

test.each([
  [
    'meta tags',
    buildMetaTags({ 'product:price:amount': '80.00', 'product:price:currency': 'USD' }),
  ],
  [
    'the only variant in stock',
    buildProductJsonLd({
      offers: [
        buildOffer('60.00', { availability: 'https://schema.org/OutOfStock' }),
        buildOffer('80.00', { availability: 'https://schema.org/InStock' }),
      ],
    }),
  ],
])('reads the price from %s', async (_name, html) => {
  expect(await checkPages(await launchStore(), [html])).toMatchObject({ prices: [8000] });
});

test.each([
  ['another currency', buildPricePage('80.00', { priceCurrency: 'EUR' })],
  ['a price of "0.00"', buildPricePage('0.00')],
  ['offers of 80 and 100', buildProductJsonLd({ offers: [buildOffer('80'), buildOffer('100')] })],
  ['no price', '<h1>Desk lamp</h1>'],
  ['an error status', undefined],
])('a page with %s is one silent failure', async (_name, html) => {
  expect(await checkPages(await launchStore(), [html])).toMatchObject({
    hold: {
      status: 'waiting',
      lastCheckedPrice: null,
      lastCheckedAt: NOW_MS,
      priceCheckFailureCount: 1,
    },
    prices: [],
    alerts: [],
  });
});

test('failures accumulate until a usable price resets them', async () => {
  const app = await launchStore();
  const page = buildPricePage('80.00');

  expect(await checkPages(app, [page, undefined, undefined, undefined])).toMatchObject({
    hold: { priceCheckFailureCount: 3, lastCheckedPrice: 8000 },
  });
  expect(await checkPages(app, [page])).toMatchObject({
    hold: { priceCheckFailureCount: 0 },
    prices: [8000],
    alerts: ['$100.00 → $80.00'],
  });
});

test('with notifyPriceDrop off, a drop is stored without an alert', async () => {
  const app = await launchStore({}, { notifyPriceDrop: false });

  expect(await checkListedPrices(app, ['80.00'])).toMatchObject({ prices: [8000], alerts: [] });
});

test('an alert during quiet hours is silent', async () => {
  const app = await launchStore();
  app.controls.advanceClock(13 * HOUR_MS);

  await checkListedPrices(app, ['80.00']);

  expect(app.device.getState().deliveredNotifications).toMatchObject([{ isSilent: true }]);
});

test('a drop that cannot be stored alerts only when a later check stores it', async () => {
  const app = await launchStore();

  app.device.setState({ storageFault: 'write' });
  expect(await checkListedPrices(app, ['80.00'])).toMatchObject({ prices: [], alerts: [] });

  app.device.setState({ storageFault: 'none' });
  expect((await checkListedPrices(app, ['80.00'])).alerts).toEqual(['$100.00 → $80.00']);
});

test.each([
  ['decideHold', ['skipped']],
  ['extendHold', []],
  ['deleteHold', []],
])('%s removes a delivered alert', async (name, parameters) => {
  const app = await launchStore({ cooldownHours: 1 });
  expect((await checkListedPrices(app, ['80.00'])).alerts).toHaveLength(1);

  await app.actions[name]('lamp', ...parameters);
  await flushPromises();

  expect(app.device.getState().deliveredNotifications).toEqual([]);
});

test('requests only the page of the hold, over HTTPS', async () => {
  const app = await launchStore({ url: PRODUCT_URL.replace('https:', 'http:') });

  await checkPages(app, [buildProductJsonLd({ image: 'https://cdn.example/lamp.jpg' })]);

  expect(app.device.getState().requestedUrls).toEqual([PRODUCT_URL]);
});
