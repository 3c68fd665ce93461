import fc from 'fast-check';
import { createAmountScale, listAmountTicks } from './chartScales';
import { formatAxisAmount } from './formatAxisAmount';

test.each([
  [0, [0]],
  [1, [0, 1]],
  [41_200, [0, 20_000, 40_000]],
])('the ticks up to %i are %j', (maxAmountMinor, expectedTicks) => {
  expect(listAmountTicks([0, maxAmountMinor])).toEqual(expectedTicks);
});

test('any amount has two to five short, distinct tick labels', () => {
  const property = fc.property(fc.integer({ min: 1, max: 999 }), fc.nat(10), (digits, exponent) => {
    const ticks = listAmountTicks([digits * 10 ** exponent]);
    const labels = ticks.map(tick => formatAxisAmount(tick, 'USD', 'en-US'));

    expect(labels.join(' ')).toMatch(/^\$0( \$\S{1,4}){1,4}$/);
    expect(new Set(labels).size).toBe(labels.length);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('draws a series of zeros on the baseline', () => {
  expect(createAmountScale([0, 0], 100)(0)).toBe(createAmountScale([0, 500], 100)(0));
});
