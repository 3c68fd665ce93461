import { buildHold } from '../../../test/support/builders';
import { getLowerPrice, getUsablePrice, isPriceUnreadable } from './priceCheckResult';

test.each([
  [{}, 8000],
  [{ decimalAmount: '34.992001' }, 3499],
  [{ confidence: 'low' }, null],
  [{ currency: 'CAD' }, null],
  [{ currency: null }, null],
  [{ decimalAmount: '0.004' }, null],
  [{ decimalAmount: '10000000' }, null],
])('the usable price of an extracted price with %j is %s', (overrides, expectedPrice) => {
  const price = { decimalAmount: '80.00', currency: 'USD', confidence: 'high', ...overrides };

  expect(getUsablePrice(price, buildHold())).toBe(expectedPrice);
});

test.each([
  [{ lastCheckedPrice: 9900 }, 9900],
  [{ lastCheckedPrice: 9901 }, null],
  [{ lastCheckedPrice: 12_000 }, null],
  [{ lastCheckedPrice: null }, null],
  [{ lastCheckedPrice: 8000, priceCheckFailureCount: 2 }, 8000],
  [{ lastCheckedPrice: 8000, priceCheckFailureCount: 3 }, null],
])('the lower price of a hold of 100.00 with %j is %s', (overrides, expectedPrice) => {
  expect(getLowerPrice(buildHold({ price: 10_000, ...overrides }))).toBe(expectedPrice);
});

test('a page is unreadable from the third consecutive failure', () => {
  const holds = [2, 3, 4].map(priceCheckFailureCount => buildHold({ priceCheckFailureCount }));

  expect(holds.map(isPriceUnreadable)).toEqual([false, true, true]);
});
