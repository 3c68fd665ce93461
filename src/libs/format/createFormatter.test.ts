import { buildHold } from '../../../test/support/builders';
import { createFormatter } from './createFormatter';

const getJanuaryTime = (day, hour = 0, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();

/** Today is Saturday, January 9, 2027. */
const buildFormatter = (appInfo = {}) =>
  createFormatter({ locale: 'en-US', uses24HourClock: false, ...appInfo }, getJanuaryTime(9));

/** ICU versions differ in the kind of space before AM and PM. */
const normalizeSpaces = text => text.replace(/\s/g, ' ');

test.each([
  ['today at 11:59 PM', getJanuaryTime(9, 23, 59)],
  ['tomorrow at 12:00 AM', getJanuaryTime(10)],
  ['on Friday at 9:41 AM', getJanuaryTime(15, 9, 41)],
  ['on January 16 at 9:41 AM', getJanuaryTime(16, 9, 41)],
  ['on January 5 at 9:41 AM', getJanuaryTime(5, 9, 41)],
  ['on December 31, 2026 at 9:41 AM', getJanuaryTime(0, 9, 41)],
])('formats the deadline "%s"', (expectedText, timeMs) => {
  expect(normalizeSpaces(buildFormatter().formatDeadline(timeMs))).toBe(expectedText);
});

test('keeps a time and its AM or PM on one line', () => {
  expect(buildFormatter().formatDeadline(getJanuaryTime(9, 12, 41))).toBe('today at 12:41\u00a0PM');
});

test('follows the 24-hour setting of the phone', () => {
  const { formatDeadline } = buildFormatter({ uses24HourClock: true });

  expect(formatDeadline(getJanuaryTime(10, 0, 5))).toBe('tomorrow at 00:05');
});

test.each([
  ['Today', getJanuaryTime(9)],
  ['Yesterday', getJanuaryTime(8, 23, 59)],
  ['Wednesday, Jan 6', getJanuaryTime(6)],
  ['Thursday, Dec 31, 2026', getJanuaryTime(0)],
])('formats the day "%s"', (expectedText, timeMs) => {
  expect(buildFormatter().formatDay(timeMs)).toBe(expectedText);
});

test('formats dates, amounts and percentages in the locale', () => {
  const { formatDate, formatAmount, formatPercent } = buildFormatter({ locale: 'de-DE' });

  const texts = [formatDate(getJanuaryTime(3)), formatAmount(129_900, 'EUR'), formatPercent(24)];

  expect(texts.map(normalizeSpaces)).toEqual(['3. Januar', '1.299,00 €', '24 %']);
});

test.each([
  ['ambiguousSeparator', 'EUR', 'de-DE', 'like 1299,00.'],
  ['tooManyDecimals', 'JPY', 'en-US', 'for JPY. Write it like 1299.'],
  ['tooLarge', 'USD', 'en-US', '$9,999,999.99'],
  ['tooLarge', 'JPY', 'en-US', '¥999,999,999'],
  ['currencyMismatch', 'USD', 'en-US', 'isn’t USD'],
] as const)(
  'the %s message for %s in %s contains "%s"',
  (error, currency, locale, expectedText) => {
    expect(buildFormatter({ locale }).formatAmountError(error, currency)).toContain(expectedText);
  },
);

test.each([
  [8000, 'Now listed at $80.00'],
  [12_000, null],
])(
  'describes a checked price of %i on a hold of 100.00 as %j',
  (lastCheckedPrice, expectedText) => {
    expect(buildFormatter().formatLowerPrice(buildHold({ price: 10_000, lastCheckedPrice }))).toBe(
      expectedText,
    );
  },
);
