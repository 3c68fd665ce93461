import { screen } from '@testing-library/react-native';
import {
  buildBoughtHold,
  buildHold,
  buildReadyHold,
  buildSkippedHold,
} from '../../../test/support/builders';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { decideHold, openTab, pressButton, pressControl } from '../../../test/support/userActions';

async function renderAnalytics(holds, options = {}) {
  const app = await renderApp({ holds, settings: { isPlus: true }, ...options });
  await openTab(/^Analytics/);
  return app;
}

describe('on the free tier', () => {
  const FREE = { settings: { isPlus: false } };

  test('shows an example chart and none of the user’s figures', async () => {
    await renderAnalytics([buildSkippedHold()], FREE);

    expect(screen.getByRole('img', { name: /^Example of a savings chart/ })).toHaveTextContent(
      /Example/,
    );
    expect(screen.queryByText(/39/)).not.toBeOnTheScreen();
  });

  test('shows the figures after a purchase on the Paywall', async () => {
    await renderAnalytics([buildSkippedHold()], FREE);

    await pressButton('Unlock with Plus');
    await pressButton('Start free trial');
    await simulateEvent(() => jest.runOnlyPendingTimers());

    expect(screen.getByLabelText('Saved in January: $39.00')).toBeVisible();
  });
});

test('locks when Plus expires', async () => {
  const { controls } = await renderAnalytics([buildSkippedHold()]);

  await simulateEvent(() => controls.setPlusActive(false));

  expect(screen.getByRole('button', { name: 'Unlock with Plus' })).toBeVisible();
});

describe('before the first decision', () => {
  test('offers to add a hold when there is none', async () => {
    await renderAnalytics([]);

    await pressButton('Add your first item');

    expect(screen.getByLabelText('Price')).toBeOnTheScreen();
  });

  test('is empty until a hold is decided', async () => {
    await renderAnalytics([buildReadyHold()]);
    expect(screen.getByText('Nothing to show yet')).toBeVisible();

    await pressButton('See your holds');
    await decideHold('Desk lamp', 'Skip it');
    await pressButton('Done');
    await openTab('Analytics');

    expect(screen.getByLabelText('Saved in January: $39.00')).toBeVisible();
  });

  test('is empty again when the only decision is undone', async () => {
    await renderAnalytics([buildSkippedHold()]);

    await openTab('History');
    await pressButton('Undo Desk lamp');
    await openTab('Analytics');

    expect(screen.getByText('Nothing to show yet')).toBeVisible();
  });
});

describe('with skipped and bought holds', () => {
  const OUT_OF_RANGE_MS = Date.parse('2026-03-10T12:00');
  const holds = [
    buildSkippedHold({ title: 'Rain jacket', category: 'clothes', price: 14_500 }),
    buildSkippedHold({ title: 'Wool socks', category: 'clothes', price: 1500 }),
    buildSkippedHold({ title: 'Cookbook', note: '#Books', price: 2000 }),
    buildBoughtHold({ title: 'Sneakers', category: 'clothes', price: 25_000 }),
    buildSkippedHold({ title: 'Parka', category: 'clothes', decidedAt: OUT_OF_RANGE_MS }),
  ];

  test('shows the counts, the amounts, the skip rate and the average of the range', async () => {
    await renderAnalytics(holds);

    expect(screen.getByLabelText('Skip rate: 75%, 3 skipped, 1 bought')).toBeVisible();
    expect(screen.getByLabelText('Average skip: $60.00')).toBeVisible();
    expect(screen.getByLabelText('Skipped: $180.00')).toBeVisible();
    expect(screen.getByLabelText('Bought: $250.00')).toBeVisible();
  });

  test('opens the skips of a category and range in History', async () => {
    await renderAnalytics(holds);

    await pressButton('Clothes, $160.00, 2 skips');

    expect(screen.getAllByText(/Rain jacket|Wool socks/)).toHaveLength(2);
    expect(screen.queryByText(/Cookbook|Sneakers|Parka/)).not.toBeOnTheScreen();
  });

  test('names the year of an earlier range in the History filter', async () => {
    await renderAnalytics(holds);
    await pressButton('Earlier months');

    await pressButton(/^Clothes/);

    expect(screen.getByText('Clothes · Feb 2026 – Jul 2026')).toBeOnTheScreen();
  });

  test('opens the skips of a tag in History', async () => {
    await renderAnalytics(holds);

    await pressButton('#books, $20.00, 1 skip');

    expect(screen.getByRole('button', { name: /, Skipped/ })).toHaveTextContent(/Cookbook/);
  });

  test('opens the biggest skip', async () => {
    await renderAnalytics(holds);

    await pressButton('Rain jacket, $145.00, January 9');

    expect(screen.getByText('Rain jacket')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });
});

test('shows no skip figures when everything was bought', async () => {
  await renderAnalytics([buildBoughtHold()]);

  expect(screen.getByText('Nothing skipped in these months')).toBeVisible();
  expect(screen.getByLabelText('Skip rate: 0%, 0 skipped, 1 bought')).toBeVisible();
  expect(screen.queryByText(/Average skip|Most skipped|Biggest skip/)).not.toBeOnTheScreen();
});

test('points to other ranges when the current one has no decision', async () => {
  await renderAnalytics([buildSkippedHold({ decidedAt: Date.parse('2025-05-01T12:00') })]);

  expect(screen.getByText(/^No decisions in these months/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Earlier months' })).toBeEnabled();
});

describe('currencies', () => {
  const holds = [buildSkippedHold(), buildSkippedHold({ currency: 'JPY', price: 8800 })];

  test('has no currency switch for a single currency', async () => {
    await renderAnalytics([buildSkippedHold()]);

    expect(screen.queryByRole('radio', { name: 'USD' })).not.toBeOnTheScreen();
  });

  test('switches every figure to the selected currency', async () => {
    await renderAnalytics(holds);
    expect(screen.getByRole('radio', { name: 'USD' })).toBeChecked();

    await pressControl('radio', 'JPY');

    expect(screen.getByLabelText('Saved in January: ¥8,800')).toBeVisible();
    expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
  });

  test('follows a change of the display currency', async () => {
    const { store } = await renderAnalytics(holds);

    await simulateEvent(() => store.actions.updatePreferences({ currency: 'JPY' }));

    expect(screen.getByRole('radio', { name: 'JPY' })).toBeChecked();
  });
});

describe('holds by weekday and time of day', () => {
  const holds = [
    buildSkippedHold({ createdAt: Date.parse('2027-01-01T20:00') }),
    buildBoughtHold({ createdAt: Date.parse('2027-01-03T18:00') }),
    buildHold({ createdAt: Date.parse('2027-01-08T21:00') }),
  ];

  test('names the most frequent weekday and time', async () => {
    await renderAnalytics(holds);

    expect(screen.getByText('Friday evenings')).toBeVisible();
    expect(screen.getByText('You added 2 of your 3 holds then.')).toBeVisible();
  });

  test('names only the time of day when the weekdays tie', async () => {
    await renderAnalytics(holds.slice(0, 2));

    expect(screen.getByText('In the evening')).toBeVisible();
  });

  test('claims no pattern for a single hold', async () => {
    await renderAnalytics(holds.slice(0, 1));

    expect(screen.getByText('No clear pattern yet')).toBeVisible();
  });

  test.each([
    ['en-US', 'Evening: 1 on Sunday, 2 on Friday'],
    ['en-GB', 'Evening: 2 on Friday, 1 on Sunday'],
  ])('labels a row in the weekday order of %s', async (locale, expectedLabel) => {
    await renderAnalytics(holds, { appInfo: { locale } });

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });
});
