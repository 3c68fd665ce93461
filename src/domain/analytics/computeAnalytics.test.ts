import {
  buildBoughtHold,
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { computeAnalytics } from './computeAnalytics';

const QUERY = { unit: 'month', preferredCurrency: 'USD', locale: 'en-US', nowMs: NOW_MS };

function analyzeHolds(holds, query = {}) {
  return computeAnalytics(holds, { ...QUERY, ...query });
}

function parseLocalDate(date) {
  return Date.parse(`${date}T00:00`);
}

function buildSkipOn(date, price, overrides = {}) {
  return buildSkippedHold({ decidedAt: parseLocalDate(date), price, ...overrides });
}

function listAmounts(points) {
  return points.map(point => point.amountMinor);
}

test('returns null until the first decision', () => {
  expect(analyzeHolds([buildHold(), buildReadyHold()])).toBeNull();
});

describe('series', () => {
  const holds = [
    buildSkipOn('2025-03-01', 10_000),
    buildSkipOn('2026-07-31', 500),
    buildSkipOn('2026-08-01', 2000),
    buildSkipOn('2026-12-05', 700),
    buildSkipOn('2026-12-24', 300),
    buildSkipOn('2027-01-08', 400),
    buildBoughtHold({ price: 9900 }),
    buildHold({ price: 8800 }),
  ];
  const { perPeriod, runningTotal } = analyzeHolds(holds).series;

  test('sums the skips of each month, with zero for an empty month', () => {
    expect(listAmounts(perPeriod)).toEqual([2000, 0, 0, 0, 1000, 400]);
  });

  test('compares each month with the one before, also across the start of the range', () => {
    expect(perPeriod.map(point => point.changeMinor)).toEqual([1500, -2000, 0, 0, 1000, -600]);
  });

  test('starts the running total with everything saved before the range', () => {
    expect(listAmounts(runningTotal)).toEqual([12_500, 12_500, 12_500, 12_500, 13_500, 13_900]);
  });

  test('changes the running total by the amount of each month', () => {
    expect(runningTotal.map(point => point.changeMinor)).toEqual([2000, 0, 0, 0, 1000, 400]);
  });

  test('sums the skips of each week', () => {
    const { series } = analyzeHolds(holds, { unit: 'week' });

    expect(listAmounts(series.perPeriod)).toEqual([700, 0, 0, 300, 0, 400]);
  });
});

test.each([
  ['en-US', '2027-01-03'],
  ['ja-JP', '2027-01-03'],
  ['zh-Hant-HK', '2027-01-03'],
  ['de-DE', '2027-01-04'],
  ['en-GB', '2027-01-04'],
  ['es-419', '2027-01-04'],
  ['de', '2027-01-04'],
  ['ar-EG', '2027-01-09'],
])('starts the current week in %s on %s', (locale, expectedDate) => {
  const { series } = analyzeHolds([buildSkippedHold()], { unit: 'week', locale });

  expect(series.perPeriod.at(-1).startMs).toBe(parseLocalDate(expectedDate));
});

test('limits every figure to the range', () => {
  const skipInRange = buildSkipOn('2026-05-10', 2000, { category: 'home' });
  const holds = [
    buildSkipOn('2026-01-31', 90_000, { category: 'tech' }),
    skipInRange,
    buildSkipOn('2026-08-10', 80_000, { category: 'food' }),
    buildBoughtHold(),
  ];

  expect(analyzeHolds(holds, { anchorMs: parseLocalDate('2026-07-15') })).toMatchObject({
    decisions: { skipped: { holdCount: 1 }, bought: { holdCount: 0 }, averageSkipMinor: 2000 },
    topCategories: [{ category: 'home' }],
    largestSkip: skipInRange,
    captureHistogram: { holdCount: 1 },
  });
});

describe('currencies', () => {
  const holds = [
    buildSkippedHold({ currency: 'USD', price: 3900 }),
    buildSkippedHold({ currency: 'JPY', price: 8800 }),
    buildBoughtHold({ currency: 'JPY', price: 500 }),
    buildBoughtHold({ currency: 'EUR' }),
    buildHold({ currency: 'GBP' }),
  ];

  test('lists the currencies that have a decision', () => {
    expect(analyzeHolds(holds).currencies).toEqual(['EUR', 'JPY', 'USD']);
  });

  test('never mixes currencies in a figure', () => {
    const analytics = analyzeHolds(holds);

    expect(analytics.series.runningTotal.at(-1).amountMinor).toBe(3900);
    expect(analytics).toMatchObject({
      decisions: { skipPercent: 100, averageSkipMinor: 3900 },
      topCategories: [{ amountMinor: 3900 }],
      largestSkip: { currency: 'USD' },
      captureHistogram: { holdCount: 1 },
    });
  });

  test('uses the most decided currency when the preferred one has no decision', () => {
    expect(analyzeHolds(holds, { preferredCurrency: 'GBP' }).currency).toBe('JPY');
  });
});

describe('pagination', () => {
  test('has no adjacent range when every decision is in the current one', () => {
    const { earlierAnchorMs, laterAnchorMs } = analyzeHolds([buildSkipOn('2026-08-01', 100)]);

    expect([earlierAnchorMs, laterAnchorMs]).toEqual([undefined, undefined]);
  });

  test('ends the earlier range where the current one starts', () => {
    const holds = [buildBoughtHold({ decidedAt: parseLocalDate('2020-01-01') })];

    const { range } = analyzeHolds(holds, { anchorMs: analyzeHolds(holds).earlierAnchorMs });

    expect(range).toEqual({
      startMs: parseLocalDate('2026-02-01'),
      endMs: parseLocalDate('2026-08-01'),
    });
  });

  test('starts the later range where an old one ends', () => {
    const holds = [buildSkipOn('2020-01-01', 100)];
    const { laterAnchorMs } = analyzeHolds(holds, { anchorMs: parseLocalDate('2024-06-15') });

    const { range } = analyzeHolds(holds, { anchorMs: laterAnchorMs });

    expect(range.startMs).toBe(parseLocalDate('2024-07-01'));
  });

  test('ends the later range with the current period at the latest', () => {
    const analytics = analyzeHolds([buildSkippedHold()], {
      anchorMs: parseLocalDate('2026-11-15'),
    });

    expect(analytics.laterAnchorMs).toBe(NOW_MS);
  });

  describe('after the clock was set back', () => {
    const holds = [buildSkipOn('2027-07-10', 100)];
    const laterAnalytics = analyzeHolds(holds, { anchorMs: analyzeHolds(holds).laterAnchorMs });

    test('reaches a decision in the future', () => {
      expect(laterAnalytics.largestSkip).toBe(holds[0]);
    });

    test('returns from it to the current range', () => {
      expect(laterAnalytics.earlierAnchorMs).toBe(parseLocalDate('2027-02-01') - 1);
    });
  });
});

test('sums 10,000 skips of the largest price exactly', () => {
  const holds = Array(10_000).fill(buildSkippedHold({ price: 999_999_999 }));

  expect(analyzeHolds(holds).decisions).toMatchObject({
    skipped: { amountMinor: 9_999_999_990_000 },
    averageSkipMinor: 999_999_999,
  });
});
