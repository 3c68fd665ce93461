import {
  buildBoughtHold,
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { summarizeSavings, sumSavings } from './savings';

test('sums only skipped holds', () => {
  const skippedHolds = [10, 20].map(price => buildSkippedHold({ price }));

  expect(
    sumSavings([buildHold(), buildReadyHold(), buildBoughtHold(), ...skippedHolds], 'USD'),
  ).toBe(30);
});

test('counts the saved price, not the last checked price', () => {
  expect(sumSavings([buildSkippedHold({ price: 100, lastCheckedPrice: 80 })], 'USD')).toBe(100);
});

test('lists other currencies separately and unconverted', () => {
  const holds = ['EUR', 'JPY', 'EUR'].map(currency => buildSkippedHold({ price: 100, currency }));

  expect(summarizeSavings(holds, 'USD', 0)).toEqual({
    totalMinor: 0,
    monthMinor: 0,
    otherTotals: [
      { currency: 'EUR', amountMinor: 200 },
      { currency: 'JPY', amountMinor: 100 },
    ],
  });
});

test('counts a skip in the month from its first millisecond', () => {
  const holds = [
    buildSkippedHold({ price: 10, decidedAt: NOW_MS - 1 }),
    buildSkippedHold({ price: 20, decidedAt: NOW_MS }),
  ];

  expect(summarizeSavings(holds, 'USD', NOW_MS)).toMatchObject({ totalMinor: 30, monthMinor: 20 });
});
