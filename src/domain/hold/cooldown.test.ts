import { buildHold, NOW_MS } from '../../../test/support/builders';
import { describeInTimeZone } from '../../../test/support/timeZone';
import { HOUR_MS } from '../time/duration';
import { createCooldown, getCooldownProgress } from './cooldown';

test.each([1, 72, 720])('a cooldown of %i hours ends after that elapsed time', cooldownHours => {
  expect(createCooldown('id', cooldownHours, NOW_MS).endsAt).toBe(NOW_MS + cooldownHours * HOUR_MS);
});

describeInTimeZone('America/New_York', () => {
  test('a daylight saving change does not change the duration', () => {
    const { endsAt } = createCooldown('id', 72, Date.parse('2027-03-13T09:00-05:00'));

    expect(endsAt).toBe(new Date(2027, 2, 16, 10).getTime());
  });
});

test.each([0, 721, 1.5, NaN])('rejects a cooldown of %d hours', cooldownHours => {
  expect(() => createCooldown('id', cooldownHours, NOW_MS)).toThrow(
    `cooldownHours must be an integer between 1 and 720, received ${cooldownHours}`,
  );
});

test.each([
  [-5, 0],
  [0, 0],
  [18, 0.25],
  [72, 1],
  [100, 1],
])('the progress %i hours into an extension is %d', (elapsedHours, expectedProgress) => {
  const hold = { ...buildHold(), createdAt: NOW_MS - 100 * HOUR_MS };

  expect(getCooldownProgress(hold, NOW_MS + elapsedHours * HOUR_MS)).toBe(expectedProgress);
});
