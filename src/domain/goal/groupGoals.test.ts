import { buildGoal, NOW_MS } from '../../../test/support/builders';
import { groupGoals } from './groupGoals';

test('lists reached goals after the ones in progress', () => {
  const [reached, first, second] = [buildGoal({ reachedAt: NOW_MS }), buildGoal(), buildGoal()];

  expect(groupGoals([reached, first, second]).currentGoals).toEqual([first, second, reached]);
});

test('separates archived goals', () => {
  const [archived, current] = [buildGoal({ archived: true }), buildGoal()];

  expect(groupGoals([archived, current])).toEqual({
    currentGoals: [current],
    archivedGoals: [archived],
  });
});
