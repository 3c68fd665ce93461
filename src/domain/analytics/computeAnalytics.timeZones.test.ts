import fc from 'fast-check';
import { buildBoughtHold, buildSkippedHold } from '../../../test/support/builders';
import { describeInTimeZone } from '../../../test/support/timeZone';
import { filterHistory, groupHistoryByDay } from '../history/history';
import { CATEGORIES } from '../hold/hold';
import { sumSavings } from '../hold/savings';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { computeAnalytics } from './computeAnalytics';
import { PERIOD_UNITS, PERIODS_PER_RANGE } from './periods';

/** For each zone: the unit, the locale, the instant at which a period starts, and its hours. */
const PERIODS_BY_TIME_ZONE = {
  'Asia/Hong_Kong': [
    ['month', 'zh-HK', '2026-05-01T00:00+08:00', 744],
    ['month', 'zh-HK', '2028-02-01T00:00+08:00', 696],
  ],
  'America/New_York': [
    ['month', 'en-US', '2027-01-01T00:00-05:00', 744],
    ['month', 'en-US', '2026-03-01T00:00-05:00', 743],
    ['month', 'en-US', '2026-11-01T00:00-04:00', 721],
    ['week', 'en-US', '2026-03-08T00:00-05:00', 167],
    ['week', 'en-US', '2026-03-15T00:00-04:00', 168],
    ['week', 'en-US', '2026-11-01T00:00-04:00', 169],
    ['week', 'en-US', '2026-12-27T00:00-05:00', 168],
  ],
  'Europe/Berlin': [
    ['week', 'de-DE', '2026-03-23T00:00+01:00', 167],
    ['week', 'de-DE', '2026-10-26T00:00+01:00', 168],
    ['week', 'de-DE', '2026-12-28T00:00+01:00', 168],
  ],
  // The clock skips midnight here, so this week starts at 01:00.
  'America/Havana': [
    ['week', 'en-US', '2026-03-08T01:00-04:00', 167],
    ['week', 'en-US', '2026-03-15T00:00-04:00', 168],
  ],
  'Australia/Lord_Howe': [['month', 'en-AU', '2026-10-01T00:00+10:30', 743.5]],
  'Pacific/Kiritimati': [['month', 'en-KI', '2027-01-01T00:00+14:00', 744]],
};

const NOW_MS = Date.parse('2027-01-09T12:00Z');
const PROPERTY_OPTIONS = { seed: 1, numRuns: 20 };

const holdsArbitrary = fc.array(
  fc
    .record({
      buildDecidedHold: fc.constantFrom(buildSkippedHold, buildBoughtHold),
      ageMinutes: fc.nat({ max: 1_200_000 }),
      price: fc.integer({ min: 1, max: 999_999_999 }),
      category: fc.constantFrom(null, ...CATEGORIES),
      note: fc.constantFrom(null, '#Books'),
    })
    .map(({ buildDecidedHold, ageMinutes, ...fields }) =>
      buildDecidedHold({ ...fields, decidedAt: NOW_MS - ageMinutes * MINUTE_MS }),
    ),
  { minLength: 1, maxLength: 40 },
);
const unitArbitrary = fc.constantFrom(...PERIOD_UNITS);

function listAllRanges(holds, unit, anchorMs = NOW_MS) {
  const query = { unit, preferredCurrency: 'USD', locale: 'en-US', nowMs: NOW_MS, anchorMs };
  const analytics = computeAnalytics(holds, query);
  return analytics.earlierAnchorMs === undefined
    ? [analytics]
    : [...listAllRanges(holds, unit, analytics.earlierAnchorMs), analytics];
}

function sumAmounts(totals) {
  return totals.reduce((sum, total) => sum + total.amountMinor, 0);
}

for (const [timeZone, periods] of Object.entries(PERIODS_BY_TIME_ZONE)) {
  describeInTimeZone(timeZone, () => {
    describe.each(periods)('the %s in %s from %s', (unit, locale, startTime, expectedHours) => {
      const startMs = Date.parse(startTime);
      const query = { unit, locale, preferredCurrency: 'USD', nowMs: startMs };
      const holds = [
        buildSkippedHold({ decidedAt: startMs - 1, price: 100, category: 'home' }),
        buildSkippedHold({ decidedAt: startMs, price: 2000, category: 'tech' }),
        buildBoughtHold({ decidedAt: startMs }),
      ];

      test('starts at exactly that instant', () => {
        const { series } = computeAnalytics(holds, query);

        expect(series.perPeriod.map(point => point.amountMinor)).toEqual([0, 0, 0, 0, 100, 2000]);
      });

      test(`lasts ${expectedHours} hours`, () => {
        expect((computeAnalytics(holds, query).range.endMs - startMs) / HOUR_MS).toBe(
          expectedHours,
        );
      });

      test('adds nothing to the figures of the range before it', () => {
        expect(computeAnalytics(holds, { ...query, anchorMs: startMs - 1 })).toMatchObject({
          decisions: { skipPercent: 100, averageSkipMinor: 100, bought: { holdCount: 0 } },
          topCategories: [{ category: 'home' }],
          largestSkip: holds[0],
        });
      });
    });

    test('the periods of all ranges are contiguous and add up to Money Saved', () => {
      const property = fc.property(holdsArbitrary, unitArbitrary, (holds, unit) => {
        const ranges = listAllRanges(holds, unit);
        const points = ranges.flatMap(({ series }) => series.perPeriod);
        const lastTotal = ranges.at(-1).series.runningTotal[PERIODS_PER_RANGE - 1];

        expect(points.slice(1).map(point => point.startMs)).toEqual(
          points.slice(0, -1).map(point => point.endMs),
        );
        expect(sumAmounts(points)).toBe(sumSavings(holds, 'USD'));
        expect(lastTotal.amountMinor).toBe(sumSavings(holds, 'USD'));
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });
  });
}

describeInTimeZone('Asia/Hong_Kong', () => {
  test('counts a skip at 07:30 on May 1, which is April in UTC, in May', () => {
    const nowMs = Date.parse('2026-05-01T07:30+08:00');
    const query = { unit: 'month', preferredCurrency: 'USD', locale: 'en-HK', nowMs };

    const { series } = computeAnalytics([buildSkippedHold({ decidedAt: nowMs })], query);

    expect(series.perPeriod.at(-1)).toMatchObject({
      startMs: Date.parse('2026-05-01T00:00+08:00'),
      amountMinor: 3900,
    });
  });
});

test('each category total equals the entries that History shows for it', () => {
  const property = fc.property(holdsArbitrary, unitArbitrary, (holds, unit) => {
    const days = groupHistoryByDay(holds);
    for (const { topCategories, currency, range } of listAllRanges(holds, unit)) {
      for (const { category, holdCount, amountMinor } of topCategories) {
        const categoryFilter = { category, currency, ...range };
        const filter = { decision: 'skipped', query: '', categoryFilter };
        const entries = filterHistory(days, filter).flatMap(day => day.holds);

        expect([entries.length, sumSavings(entries, currency)]).toEqual([holdCount, amountMinor]);
      }
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
