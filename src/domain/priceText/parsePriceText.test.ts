import fc from 'fast-check';

import { parsePriceText } from './parsePriceText';

test.each([
  ['$1,299.00', '1299.00'],
  ['1.299,00 €', '1299.00'],
  ['1\u202f299,00 zł', '1299.00'],
  ['CHF 1’299.50', '1299.50'],
  ['₹1,29,999', '129999'],
  ['Rp1.249.000', '1249000'],
  ['KWD 12.500', '12.500'],
  ['0.125', '0.125'],
  ['￥３，９００', '3900'],
  ['١٢٩٫٥٠ د.إ', '129.50'],
  ['499,- Kč', '499'],
  ['$119. 95', '119.95'],
  ['35€99', '35.99'],
  ['$.75', '0.75'],
  ['Was $59.00 Now $39.00', '39.00'],
  ['-20% 49.90', '49.90'],
])('parses %p as %p', (text, expectedAmount) => {
  expect(parsePriceText(text)?.decimalAmount).toBe(expectedAmount);
});

test.each(['', 'Sold out', '40% off', '09.01.2027'])('finds no price in %p', text => {
  expect(parsePriceText(text)).toBeNull();
});

test('parses any amount that a locale formats as currency', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ar-EG');

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), locales, (amountMinor, locale) => {
      const amount = amountMinor / 100;
      const text = amount.toLocaleString(locale, { style: 'currency', currency: 'EUR' });

      expect(parsePriceText(text)).toEqual({
        decimalAmount: amount.toFixed(2),
        candidateCurrencies: ['EUR'],
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
