import { formatAxisAmount } from './formatAxisAmount';

test.each([
  [0, 'USD', 'en-US', '$0'],
  [50, 'USD', 'en-US', '$0.50'],
  [40_000, 'USD', 'en-US', '$400'],
  [100_000, 'USD', 'en-US', '$1K'],
  [150_000, 'USD', 'en-US', '$1.5K'],
  [1_000_000_000, 'USD', 'en-US', '$10M'],
  [2_000_000_000_000, 'USD', 'en-US', '$20B'],
  [150_000_000, 'EUR', 'de-DE', '1,5M\u00a0€'],
  [500, 'JPY', 'ja-JP', '￥500'],
  [5_000_000_000_000, 'JPY', 'ja-JP', '￥5T'],
  [5, 'BHD', 'en-US', 'BHD\u00a00.005'],
  [200_000, 'BDT', 'bn-BD', '২K৳'],
])('formats %i %s in %s as %s', (amountMinor, currency, locale, expectedText) => {
  expect(formatAxisAmount(amountMinor, currency, locale)).toBe(expectedText);
});
