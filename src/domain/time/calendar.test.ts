import { describeInTimeZone } from '../../../test/support/timeZone';
import { getDayStart, getMonthStart } from './calendar';
import { HOUR_MS } from './duration';

describeInTimeZone('Asia/Hong_Kong', () => {
  const timeMs = Date.parse('2027-05-01T07:30+08:00');

  test('07:30 on May 1 is in May, although it is April in UTC', () => {
    expect(getMonthStart(timeMs)).toBe(Date.parse('2027-05-01T00:00+08:00'));
  });

  test('a month offset crosses the year boundary', () => {
    expect(getMonthStart(timeMs, -5)).toBe(Date.parse('2026-12-01T00:00+08:00'));
  });
});

describeInTimeZone('America/New_York', () => {
  test.each([
    ['2027-03-14', 23],
    ['2027-11-07', 25],
  ])('the day %s lasts %i hours', (date, expectedHours) => {
    const timeMs = Date.parse(`${date}T17:00Z`);

    expect(getDayStart(timeMs, 1) - getDayStart(timeMs)).toBe(expectedHours * HOUR_MS);
  });
});
