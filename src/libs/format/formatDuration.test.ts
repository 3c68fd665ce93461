import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/duration';
import { formatCooldown, formatCountdown, formatElapsedTime } from './formatDuration';

test.each([
  ['30d left', 30 * DAY_MS],
  ['3d left', 72 * HOUR_MS],
  ['3d left', 72 * HOUR_MS - 59 * SECOND_MS],
  ['2d 14h left', 62 * HOUR_MS + 30 * MINUTE_MS],
  ['1d left', DAY_MS + 5 * MINUTE_MS],
  ['5h 12m left', 5 * HOUR_MS + 12 * MINUTE_MS],
  ['1h left', HOUR_MS - 1],
  ['12m left', 12 * MINUTE_MS],
  ['1m left', 1],
  ['1m left', -SECOND_MS],
  ['400d left', 400 * DAY_MS],
])('formats the countdown "%s" from %i ms', (expectedText, remainingMs) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

test.each([
  ['just now', -HOUR_MS],
  ['just now', MINUTE_MS - 1],
  ['59m ago', HOUR_MS - 1],
  ['1h ago', 2 * HOUR_MS - 1],
  ['2d ago', 50 * HOUR_MS],
])('formats the elapsed time "%s" from %i ms', (expectedText, elapsedMs) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});

test.each([
  [1, '1 hour'],
  [72, '72 hours'],
  [100, '100 hours'],
  [168, '7 days'],
])('formats a cooldown of %i hours as "%s"', (cooldownHours, expectedText) => {
  expect(formatCooldown(cooldownHours)).toBe(expectedText);
});
