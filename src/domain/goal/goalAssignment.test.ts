import {
  buildData,
  buildGoal,
  buildHold,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { detachUnavailableGoals, getDefaultGoalId } from './goalAssignment';

const olderGoal = buildGoal({ createdAt: NOW_MS - 2000 });
const newerGoal = buildGoal({ createdAt: NOW_MS - 1000 });
const goalId = olderGoal.id;

describe('getDefaultGoalId', () => {
  test('selects the newest goal when none has a hold', () => {
    expect(getDefaultGoalId(buildData({ goals: [newerGoal, olderGoal] }), 'USD')).toBe(
      newerGoal.id,
    );
  });

  test('selects the goal of the latest hold', () => {
    const data = buildData({ goals: [olderGoal, newerGoal], holds: [buildHold({ goalId })] });

    expect(getDefaultGoalId(data, 'USD')).toBe(goalId);
  });

  test.each([
    ['an archived goal', { goals: [buildGoal({ archived: true })] }],
    ['a goal in another currency', { goals: [buildGoal({ currency: 'EUR' })] }],
    [
      'a reached goal',
      { goals: [olderGoal], holds: [buildSkippedHold({ goalId, price: 50_000 })] },
    ],
  ])('does not select %s', (_description, overrides) => {
    expect(getDefaultGoalId(buildData(overrides), 'USD')).toBeNull();
  });
});

describe('detachUnavailableGoals', () => {
  const holds = [buildHold({ goalId }), buildSkippedHold({ goalId })];
  const listGoalIds = goals => detachUnavailableGoals(holds, goals).map(hold => hold.goalId);

  test('detaches every hold from a deleted goal', () => {
    expect(listGoalIds([])).toEqual([null, null]);
  });

  test('detaches only active holds from an archived goal', () => {
    expect(listGoalIds([{ ...olderGoal, archived: true }])).toEqual([null, goalId]);
  });

  test('returns the same array when nothing changes', () => {
    expect(detachUnavailableGoals(holds, [olderGoal])).toBe(holds);
  });
});
