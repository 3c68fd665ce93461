import { buildBoughtHold, buildSkippedHold, NOW_MS } from '../../../test/support/builders';
import { findLargestSkip, summarizeDecisions } from './decisionSummary';

describe('summarizeDecisions', () => {
  test('counts and sums skipped and bought holds separately', () => {
    const holds = [
      buildSkippedHold({ price: 1000 }),
      buildSkippedHold({ price: 2500 }),
      buildBoughtHold({ price: 9900 }),
    ];

    expect(summarizeDecisions(holds)).toMatchObject({
      skipped: { holdCount: 2, amountMinor: 3500 },
      bought: { holdCount: 1, amountMinor: 9900 },
    });
  });

  test('rounds the average skip half up to a minor unit', () => {
    const holds = [100, 101].map(price => buildSkippedHold({ price }));

    expect(summarizeDecisions([...holds, buildBoughtHold()]).averageSkipMinor).toBe(101);
  });

  test('has no average when everything was bought', () => {
    expect(summarizeDecisions([buildBoughtHold()]).averageSkipMinor).toBeNull();
  });

  test.each([
    [0, 0, null],
    [0, 3, 0],
    [3, 0, 100],
    [18, 6, 75],
    [2, 1, 67],
    [999, 1, 99],
    [1, 999, 1],
  ])('%i skipped and %i bought have a skip rate of %p', (skipCount, buyCount, expectedPercent) => {
    const holds = [
      ...Array(skipCount).fill(buildSkippedHold()),
      ...Array(buyCount).fill(buildBoughtHold()),
    ];

    expect(summarizeDecisions(holds).skipPercent).toBe(expectedPercent);
  });
});

describe('findLargestSkip', () => {
  test('returns null without a skip', () => {
    expect(findLargestSkip([])).toBeNull();
  });

  test('returns the skip with the highest price', () => {
    const holds = [900, 12_000, 3900].map(price => buildSkippedHold({ price }));

    expect(findLargestSkip(holds)).toBe(holds[1]);
  });

  test('returns the latest of equal skips', () => {
    const holds = [2, 0, 1].map(ageMs => buildSkippedHold({ decidedAt: NOW_MS - ageMs }));

    expect(findLargestSkip(holds)).toBe(holds[1]);
  });
});
