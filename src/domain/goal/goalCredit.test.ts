import {
  buildBoughtHold,
  buildGoal,
  buildHold,
  buildReadyHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import {
  getGoalPercent,
  getPotentialCredit,
  isGoalReachedBy,
  recomputeGoalCredits,
} from './goalCredit';

const goal = buildGoal({ targetMinor: 50_000 });
const goalId = goal.id;

const buildSkips = (...prices) =>
  prices.map((price, index) => buildSkippedHold({ goalId, price, decidedAt: NOW_MS + index }));
const creditGoal = holds => recomputeGoalCredits([goal], holds)[0];

describe('recomputeGoalCredits', () => {
  test('sums the skips of the goal', () => {
    expect(creditGoal(buildSkips(12_000, 3900))).toMatchObject({
      creditedMinor: 15_900,
      reachedAt: null,
    });
  });

  test.each([
    ['a waiting hold', buildHold({ goalId })],
    ['a bought hold', buildBoughtHold({ goalId })],
    ['a skip in another currency', buildSkippedHold({ goalId, currency: 'EUR' })],
    ['a skip for another goal', buildSkippedHold({ goalId: 'other' })],
  ])('ignores %s', (_description, hold) => {
    expect(creditGoal([hold]).creditedMinor).toBe(0);
  });

  test('takes reachedAt from the skip that met the target, in any stored order', () => {
    const skips = buildSkips(30_000, 20_000, 10_000, 5000);

    expect(creditGoal([...skips].reverse()).reachedAt).toBe(skips[1].decidedAt);
  });

  test('clears reachedAt when the credit falls below the target', () => {
    const skips = buildSkips(30_000, 20_000);

    expect(recomputeGoalCredits([creditGoal(skips)], skips.slice(1))[0].reachedAt).toBeNull();
  });

  test('returns the same array when nothing changes', () => {
    const skips = buildSkips(12_000);
    const goals = [creditGoal(skips)];

    expect(recomputeGoalCredits(goals, skips)).toBe(goals);
  });
});

describe('getGoalPercent', () => {
  test.each([
    [0, 0],
    [12_000, 24],
    [14_500, 29],
    [49_999, 99],
    [50_000, 100],
    [90_000, 100],
  ])('reads %d of 50000 as %d', (creditedMinor, expectedPercent) => {
    expect(getGoalPercent({ ...goal, creditedMinor })).toBe(expectedPercent);
  });

  test('previews an additional amount', () => {
    expect(getGoalPercent({ ...goal, creditedMinor: 12_000 }, 3900)).toBe(31);
  });
});

describe('isGoalReachedBy', () => {
  test.each([
    [[30_000, 19_999], false],
    [[30_000, 20_000], true],
    [[50_000, 60_000], false],
  ])('for the last of the skips %j is %s', (prices, expected) => {
    const skips = buildSkips(...prices);

    expect(isGoalReachedBy(creditGoal(skips), skips.at(-1))).toBe(expected);
  });

  test.each([{ goalId, currency: 'EUR' }, { goalId: null }])(
    'is false for a skip that was not credited: %j',
    overrides => {
      const reachedGoal = creditGoal(buildSkips(50_000));

      expect(isGoalReachedBy(reachedGoal, buildSkippedHold(overrides))).toBe(false);
    },
  );
});

test('getPotentialCredit sums the active holds that could be credited', () => {
  const holds = [
    buildHold({ goalId, price: 1000 }),
    buildReadyHold({ goalId, price: 250 }),
    buildHold({ goalId, currency: 'EUR' }),
    buildHold(),
    buildSkippedHold({ goalId }),
  ];

  expect(getPotentialCredit(goal, holds)).toEqual({ holdCount: 2, amountMinor: 1250 });
});
