import { convertToMinorUnits, isValidAmount } from './minorUnits';

test.each([
  ['34.992001', 'USD', 3499],
  ['34.995', 'USD', 3500],
  ['1.005', 'USD', 101],
  ['0.999', 'USD', 100],
  ['39', 'USD', 3900],
  ['39.9', 'USD', 3990],
  ['3900.00', 'JPY', 3900],
  ['3900.5', 'JPY', 3901],
  ['1.2555', 'BHD', 1256],
])('converts %s %s to %i, rounding half up', (decimalAmount, currency, expectedMinor) => {
  expect(convertToMinorUnits(decimalAmount, currency)).toBe(expectedMinor);
});

test.each([
  ['USD', 999_999_999],
  ['VND', 999_999_999],
  ['BHD', 9_999_999_990],
])('accepts %s amounts from 1 to %i minor units', (currency, maxMinor) => {
  const results = [0, 1, maxMinor, maxMinor + 1].map(amount => isValidAmount(amount, currency));

  expect(results).toEqual([false, true, true, false]);
});
