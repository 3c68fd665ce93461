import { screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildSkippedHold } from '../../../test/support/builders';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { openTab, pressButton, pressControl } from '../../../test/support/userActions';
import { DAY_MS } from '../../domain/time/duration';
import { LIGHT_COLORS } from '../../libs/theme';

const HOLDS = Object.entries({
  '2025-09-15': 1000,
  '2026-07-28': 7000,
  '2026-11-10': 30_000,
  '2026-12-29': 25_400,
  '2027-01-03': 41_200,
}).map(([date, price]) => buildSkippedHold({ decidedAt: Date.parse(`${date}T12:00`), price }));

async function renderChart(options = {}) {
  const app = await renderApp({ holds: HOLDS, settings: { isPlus: true }, ...options });
  await openTab('Analytics');
  return app;
}

function dragAcrossChart(xCoordinates) {
  const events = xCoordinates.map(x => ({ x }));
  return simulateEvent(() => fireGestureHandler(getByGestureTestId('savings-chart-pan'), events));
}

test('starts with the current month and its increase', async () => {
  await renderChart();

  expect(screen.getByLabelText('Saved in January: $412.00')).toBeVisible();
  expect(screen.getByText('+$158.00 vs December')).toHaveStyle({ color: LIGHT_COLORS.success });
});

test('states every period in an accessible label', async () => {
  await renderChart();

  const periods = within(screen.getByLabelText('Savings chart')).getAllByRole('radio');

  expect(periods.map(period => period.props.accessibilityLabel)).toEqual([
    'Saved in August 2026: $0.00, −$70.00 vs July',
    'Saved in September 2026: $0.00, Same as August',
    'Saved in October 2026: $0.00, Same as September',
    'Saved in November 2026: $300.00, +$300.00 vs October',
    'Saved in December 2026: $254.00, −$46.00 vs November',
    'Saved in January: $412.00, +$158.00 vs December',
  ]);
});

describe('selection', () => {
  test('follows a press on a period', async () => {
    await renderChart();

    await pressControl('radio', /^Saved in November/);

    expect(screen.getByRole('radio', { name: /^Saved in November/ })).toBeChecked();
    expect(screen.getByLabelText('Saved in November 2026: $300.00')).toBeVisible();
  });

  test('shows a decrease in the neutral color', async () => {
    await renderChart();

    await pressControl('radio', /^Saved in December/);

    expect(screen.getByText('−$46.00 vs November')).toHaveStyle({ color: LIGHT_COLORS.textMuted });
  });

  test('stops at the first period when a drag leaves the chart', async () => {
    await renderChart();

    await dragAcrossChart([300, 100, -500]);

    expect(screen.getByLabelText('Saved in August 2026: $0.00')).toBeVisible();
  });

  test('follows a press after a drag has ended', async () => {
    await renderChart();
    await dragAcrossChart([300, 100, 0]);
    await simulateEvent(() => jest.runOnlyPendingTimers());

    await pressControl('radio', /^Saved in November/);

    expect(screen.getByRole('radio', { name: /^Saved in November/ })).toBeChecked();
  });

  test('plays one haptic for a drag within one period', async () => {
    const { device } = await renderChart();

    await dragAcrossChart([2, 4, 6, 8, 10]);

    expect(device.getState().hapticCount).toBe(1);
  });
});

describe('running total', () => {
  test('ends at Money Saved', async () => {
    await renderChart();

    await pressControl('radio', 'Running total');

    expect(screen.getByLabelText('Total saved so far: $1,046.00')).toBeVisible();
  });

  test('keeps the selected period', async () => {
    await renderChart();
    await pressControl('radio', /^Saved in November/);

    await pressControl('radio', 'Running total');

    expect(screen.getByLabelText('Total by Nov 30, 2026: $380.00')).toBeVisible();
  });
});

describe('by week', () => {
  test('shows the current week and its change', async () => {
    await renderChart();

    await openTab('By week');

    expect(screen.getByLabelText('Saved this week: $412.00')).toBeVisible();
    expect(screen.getByText('+$158.00 vs last week')).toBeVisible();
  });

  test('counts Sunday in the week before where weeks start on Monday', async () => {
    await renderChart({ appInfo: { locale: 'en-GB' } });

    await openTab('By week');

    expect(screen.getByRole('radio', { name: /^Saved 28 Dec – 3 Jan: US\$666.00/ })).toBeVisible();
  });
});

describe('earlier periods', () => {
  test('show their own chart and figures', async () => {
    await renderChart();

    await pressButton('Earlier months');

    expect(screen.getByText('Feb 2026 – Jul 2026')).toBeVisible();
    expect(screen.getByLabelText('Saved in July 2026: $70.00')).toBeVisible();
    expect(screen.getByLabelText('Average skip: $70.00')).toBeVisible();
  });

  test('end at the first decision', async () => {
    await renderChart();

    await pressButton('Earlier months');
    await pressButton('Earlier months');

    expect(screen.getByLabelText('Skipped: $10.00')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
  });

  test('keep their end date when the unit changes', async () => {
    await renderChart();
    await pressButton('Earlier months');

    await openTab('By week');

    expect(screen.getByLabelText('Saved Jul 26 – Aug 1, 2026: $70.00')).toBeVisible();
  });

  test.each(['Later months', /Back to today/])(
    'return to the current range with %s',
    async name => {
      await renderChart();
      await pressButton('Earlier months');

      await pressButton(name);

      expect(screen.getByText('Aug 2026 – Jan 2027')).toBeVisible();
      expect(screen.getByRole('button', { name: 'Later months' })).toBeDisabled();
    },
  );
});

test('moves to the new month while the screen is open, also after paging', async () => {
  const { controls } = await renderChart();
  await pressButton('Earlier months');
  await pressButton('Later months');

  await simulateEvent(() => controls.advanceClock(23 * DAY_MS));

  expect(screen.getByLabelText('Saved in February: $0.00')).toBeVisible();
});

test('shows a very large amount in full, and abbreviates it on the axis', async () => {
  await renderChart({ holds: [1, 2, 3].map(() => buildSkippedHold({ price: 999_999_999 })) });

  expect(screen.getByLabelText('Saved in January: $29,999,999.97')).toBeVisible();
  expect(screen.getByText('$20M', { includeHiddenElements: true })).toBeOnTheScreen();
});
