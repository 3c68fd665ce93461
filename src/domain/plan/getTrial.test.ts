import { NOW_MS } from '../../../test/support/builders';
import { getTrial } from './getTrial';

test.each([
  ['P3D', 3, 'days', [2027, 0, 12]],
  ['P7D', 7, 'days', [2027, 0, 16]],
  ['P1W', 7, 'days', [2027, 0, 16]],
  ['P4W2D', 30, 'days', [2027, 1, 8]],
  ['P31D', 31, 'days', [2027, 1, 9]],
  ['P90D', 90, 'days', [2027, 3, 9]],
  ['P1M3D', 34, 'days', [2027, 1, 12]],
  ['P1M', 1, 'months', [2027, 1, 9]],
  ['P1Y', 12, 'months', [2028, 0, 9]],
])('reads %s as %d %s', (isoPeriod, unitCount, unit, endDate) => {
  const endsAt = new Date(...endDate, 9, 41).getTime();

  expect(getTrial(isoPeriod, NOW_MS)).toEqual({ unit, unitCount, endsAt });
});

test('ends a month that starts on January 31 on the last day of February', () => {
  const trial = getTrial('P1M', new Date(2027, 0, 31).getTime());

  expect(trial.endsAt).toBe(new Date(2027, 1, 28).getTime());
});

test.each([null, '', 'P', 'P0D', '-P7D', 'PT5M', '7 days'])('returns null for %p', isoPeriod => {
  expect(getTrial(isoPeriod, NOW_MS)).toBeNull();
});
