import { getYearlySavingPercent } from './getYearlySavingPercent';

test.each([
  [2_990_000, 19_990_000, 44],
  [1_000_000, 6_000_000, 50],
  [1_000_000, 6_010_000, 49],
])('rounds the saving of %d a month against %d a year down to %d', (monthly, yearly, expected) => {
  expect(getYearlySavingPercent(monthly, yearly)).toBe(expected);
});

test.each([
  [1_000_000, 11_990_000],
  [1_000_000, 12_000_000],
  [1_000_000, 15_000_000],
  [0, 15_000_000],
  [0, 0],
])('claims no saving for %d a month and %d a year', (monthly, yearly) => {
  expect(getYearlySavingPercent(monthly, yearly)).toBeNull();
});
