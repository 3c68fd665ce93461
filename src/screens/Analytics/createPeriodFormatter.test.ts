import { NOW_MS } from '../../../test/support/builders';
import { createFormatter } from '../../libs/format/createFormatter';
import { createPeriodFormatter } from './createPeriodFormatter';

function buildFormatter(unit, locale = 'en-US') {
  return createPeriodFormatter(createFormatter({ locale }, NOW_MS), unit, NOW_MS);
}

function buildRange(startDate, endDate) {
  return { startMs: Date.parse(`${startDate}T00:00`), endMs: Date.parse(`${endDate}T00:00`) };
}

test.each([
  ['month', 'en-US', '2026-08-01', '2027-02-01', 'Aug 2026 – Jan 2027'],
  ['month', 'ja-JP', '2026-08-01', '2027-02-01', '2026年8月 – 2027年1月'],
  ['week', 'en-US', '2026-11-29', '2027-01-10', 'Nov 29 – Jan 9'],
  ['week', 'de-DE', '2026-10-19', '2026-11-30', '19. Okt. – 29. Nov. 2026'],
])('formats the %s range in %s from %s up to %s', (unit, locale, start, end, expectedText) => {
  expect(buildFormatter(unit, locale).formatRange(buildRange(start, end))).toBe(expectedText);
});

test('compares a past week with the week before, not with last week', () => {
  const point = { ...buildRange('2026-12-20', '2026-12-27'), changeMinor: 500 };

  expect(buildFormatter('week').formatChange(point, 'USD')).toBe('+$5.00 vs week before');
});

test('names the Gregorian month in a locale with another default calendar', () => {
  const january = buildRange('2027-01-01', '2027-02-01');

  expect(buildFormatter('month', 'en-IR').formatAxisLabel(january)).toBe('Jan');
});
